const mapValues = require('lodash/mapValues');
const { FONTS, PALETTES } = require('./src/theme/tokens');

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
const variables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, channels(hex)]));

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: {
    // Each weight is its own font file, so `font-bold` picks a family.
    fontWeight: false,
    // These set a variable wherever a colour is used. `bg-card/20` works without them.
    backgroundOpacity: false,
    borderOpacity: false,
    textOpacity: false,
  },
  // Otherwise a browser works out fifty variables for every element.
  experimental: { optimizeUniversalDefaults: (process.env.NATIVEWIND_OS ?? 'web') === 'web' },
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's reset gives empty inputs this grey, whose stock value has too little contrast.
      gray: { 400: 'rgb(var(--muted))' },
      ...mapValues(PALETTES.light, (_, name) => `rgb(var(--${name}) / <alpha-value>)`),
    },
    extend: { fontFamily: mapValues(FONTS, (family) => [family, 'system-ui', 'sans-serif']) },
  },
  plugins: [
    ({ addBase }) => addBase({ ':root': variables(PALETTES.light), '.dark:root': variables(PALETTES.dark) }),
  ],
};
