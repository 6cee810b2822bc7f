import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '~/App';

import { createBrowserServices } from './browser/browserServices';
import { createDevServices } from './devServices';
import { createSampleStore } from './sampleData';

const services = Platform.OS === 'web' ? createBrowserServices() : createDevServices();

if (process.env.EXPO_PUBLIC_SAMPLE_DATA === '1') services.keyValueStore = createSampleStore();

registerRootComponent(() => createElement(App, { services }));
