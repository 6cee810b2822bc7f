import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '~/App';

import { createBrowserServices } from './browser/browserServices';
import { createDevServices } from './devServices';
import { writeSampleData } from './sampleData';

const services = Platform.OS === 'web' ? createBrowserServices() : createDevServices();

// The write queue runs this before the app loads its stores.
if (process.env.EXPO_PUBLIC_SAMPLE_DATA === '1') void writeSampleData();

registerRootComponent(() => createElement(App, { services }));
