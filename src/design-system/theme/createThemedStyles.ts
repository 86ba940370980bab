import { use } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { type Colors, darkColors, lightColors } from '../tokens/colors';
import { ColorSchemeContext } from './ColorSchemeContext';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Builds the styles once for each color scheme, and returns a hook that selects the active set. */
export function createThemedStyles<const Styles extends NamedStyles>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = { light: buildStyles(lightColors), dark: buildStyles(darkColors) };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
