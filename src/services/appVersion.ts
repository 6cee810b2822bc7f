import appJson from '../../app.json';

export const APP_VERSION = appJson.expo.version;
