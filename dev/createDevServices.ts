import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createFakeServices } from './createFakeServices';
import { browserPdfExporter } from './fakePdfExporters';
import { expoNetwork } from '../src/services/expoNetwork';
import { expoPdfExporter } from '../src/services/expoPdfExporter';
import type { Services } from '../src/services/Services';
import { readLaunchState } from '../src/storage/readLaunchState';

const DEFAULT_SCENARIO = 'free';
const isBrowser = Platform.OS === 'web';

function readScenario(): string {
  const queryScenario = isBrowser
    ? new URLSearchParams(window.location.search).get('scenario')
    : null;
  return queryScenario || process.env.EXPO_PUBLIC_SCENARIO || DEFAULT_SCENARIO;
}

export function createDevServices(): Services {
  const scenario = readScenario();
  const services = createFakeServices(scenario, isBrowser ? browserPdfExporter : expoPdfExporter);

  // The `offline` scenario ends only when the real connection drops and returns.
  let isFollowingDevice = scenario !== 'offline';
  expoNetwork.subscribe((isOnline) => {
    if (!isOnline) isFollowingDevice = true;
    if (isFollowingDevice) services.network.setIsOnline(isOnline);
  });

  if (scenario !== DEFAULT_SCENARIO) return services;

  // A purchase survives a reload, as it does in a real store account.
  void readLaunchState(AsyncStorage).then(({ entitlement }) => {
    services.billing.isOwned = entitlement.pro;
  });
  return { ...services, storage: AsyncStorage };
}
