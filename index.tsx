// The production entry point.

import { registerRootComponent } from 'expo';

import { App } from './app/App';
import { createDeviceServices } from './services/device';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
