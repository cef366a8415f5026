import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDevServices } from './createDevServices';
import './suppressLibraryMessages';
import { App } from '../src/App';

const services = createDevServices();

registerRootComponent(() => createElement(App, { services }));
