import {createContext, useContext} from 'react';
import {fixedColors, schemeColors, type ColorName} from '../constants/theme';

type Theme = {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  isRtl: boolean;
};

export function createTheme(scheme: Theme['scheme'], isRtl: boolean): Theme {
  return {scheme, isRtl, colors: {...fixedColors, ...schemeColors[scheme]}};
}

export const ThemeContext = createContext(createTheme('light', false));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
