// Jest loads this module for global.css. NativeWind registers no components when NODE_ENV is test.
const { readFileSync } = require('node:fs');
const path = require('node:path');

require('react-native-css-interop/dist/runtime/components');
const { injectData } = require('react-native-css-interop/dist/runtime/native/styles');

injectData(JSON.parse(readFileSync(path.join(__dirname, '../../dist/native-styles.json'), 'utf8')));
