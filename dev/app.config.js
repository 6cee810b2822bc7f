const { expo } = require('../app.json');

// Config plugins and icons affect only native builds, which use the project root.
module.exports = {
  ...expo,
  icon: undefined,
  android: { package: expo.android.package },
};
