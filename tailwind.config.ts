import type {Config} from 'tailwindcss';
import {fixedColors, schemeColors} from './src/constants/theme';

// ThemeProvider defines one CSS variable per scheme colour, so no class needs a `dark:` variant.
const variableColors = Object.fromEntries(
  Object.keys(schemeColors.light).map(name => [name, `var(--${name})`]),
);

export default {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {transparent: 'transparent', ...fixedColors, ...variableColors},
    extend: {borderRadius: {'4xl': '32px'}},
  },
} satisfies Config;
