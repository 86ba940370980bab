import { createContext, use } from 'react';

import { type Colors, darkColors, lightColors } from '../tokens/colors';

export const ColorSchemeContext = createContext<'light' | 'dark'>('light');

export function useColors(): Colors {
  return use(ColorSchemeContext) === 'dark' ? darkColors : lightColors;
}
