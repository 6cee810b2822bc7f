const { PALETTES } = require('./src/theme/colors');

// Each token resolves to a CSS variable that ThemeScope sets for the active color scheme.
const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: { extend: { colors } },
};
