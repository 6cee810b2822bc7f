import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '~/App';
import { DeviceDatePicker } from '~/components/forms/DeviceDatePicker';
import { createDeviceServices } from '~/services/deviceServices';

const services = { ...createDeviceServices(), DatePicker: DeviceDatePicker };

registerRootComponent(() => createElement(App, { services }));
