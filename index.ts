import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { ProPromotionBanner } from './src/components/pro/ProPromotionBanner';
import { createStoreBilling } from './src/services/createStoreBilling';
import { expoNetwork } from './src/services/expoNetwork';
import { expoPdfExporter } from './src/services/expoPdfExporter';
import type { Services } from './src/services/Services';

const services: Services = {
  storage: AsyncStorage,
  billing: createStoreBilling(),
  network: expoNetwork,
  pdfExporter: expoPdfExporter,
  AdBanner: ProPromotionBanner,
};

registerRootComponent(() => createElement(App, { services }));
