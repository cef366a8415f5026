import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { createDevServices } from './createDevServices';
import './suppressLibraryMessages';
import { App } from '../src/App';

// Detaches inactive screens in the browser too, as on a phone.
enableScreens();

const services = createDevServices();

registerRootComponent(() => createElement(App, { services }));
