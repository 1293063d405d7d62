const { PALETTES } = require('./utils/ui/palette');

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
);

/** The app uses none of these, yet each would put its variables on every element, which a browser is slow to style. */
const UNUSED = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
];

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  corePlugins: Object.fromEntries(UNUSED.map((plugin) => [plugin, false])),
  darkMode: 'class',
  theme: { extend: { colors, fontFamily: { regular: ['Pretendard-Regular'], strong: ['Pretendard-Bold'] } } },
};
