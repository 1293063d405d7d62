const { PALETTES } = require('./utils/ui/palette');

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
);

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { extend: { colors, fontFamily: { regular: ['Pretendard-Regular'], strong: ['Pretendard-Bold'] } } },
};
