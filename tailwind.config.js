const palettes = require('./src/shared/theme/palettes.json');

// ThemeProvider sets one variable for each of these names.
const colorNames = [
  ...Object.keys(palettes.light),
  'brand',
  'on-brand',
  'brand-border',
  'brand-text',
  'brand-soft',
  'header',
  'on-header',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  important: 'html',
  theme: {
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      ...Object.fromEntries(
        colorNames.map(name => [
          name,
          `rgb(var(--color-${name}) / <alpha-value>)`,
        ]),
      ),
    },
    fontSize: {
      xs: ['13px', '17px'],
      sm: ['14px', '19px'],
      base: ['16px', '22px'],
      lg: ['17px', '23px'],
      xl: ['20px', '26px'],
      '2xl': ['22px', '29px'],
      '3xl': ['24px', '30px'],
      '4xl': ['28px', '34px'],
      '5xl': ['32px', '38px'],
    },
    borderRadius: {
      none: '0px',
      sm: '8px',
      md: '12px',
      lg: '16px',
      xl: '18px',
      '2xl': '24px',
      '3xl': '28px',
      full: '999px',
    },
  },
};
