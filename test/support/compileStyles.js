const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

/** Jest's global setup. It compiles global.css for a phone, as metro.config.js has Metro do. */
module.exports = function compileStyles({ rootDir }) {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      cwd: rootDir,
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      stdio: 'pipe',
    },
  );
  const outputDirectory = path.join(rootDir, 'dist');
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(
    path.join(outputDirectory, 'native-styles.json'),
    JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 })),
  );
};
