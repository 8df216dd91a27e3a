const { darkPalette, fontFamilies, photoColors, radii } = require('./src/theme/tokens');

const paletteColors = Object.keys(darkPalette).map((name) => [name, `var(--${name})`]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.tsx', './dev/preview/*/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(paletteColors), ...photoColors },
    fontFamily: fontFamilies,
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, px]) => [name, `${px}px`]),
      ),
    },
  },
};
