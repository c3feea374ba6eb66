const token = name => `rgb(var(--${name}) / <alpha-value>)`;

const SURFACES = [
  'background',
  'card',
  'foreground',
  'muted',
  'border',
  'on-solid',
];
const TONES = ['primary', 'pass', 'hold', 'fail', 'quiet'];

module.exports = {
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  // These need reanimated.
  corePlugins: {
    animation: false,
    transitionDelay: false,
    transitionDuration: false,
    transitionProperty: false,
    transitionTimingFunction: false,
  },
  theme: {
    extend: {
      colors: Object.fromEntries(
        [...SURFACES, ...TONES, ...TONES.map(tone => `${tone}-ink`)].map(
          name => [name, token(name)],
        ),
      ),
      fontFamily: { sans: ['Inter'], mono: ['JetBrains Mono'] },
    },
  },
};
