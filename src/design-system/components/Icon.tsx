import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { useColors } from '../theme/ColorSchemeContext';
import type { ColorName } from '../tokens/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'textSecondary' }: IconProps): ReactNode {
  const colors = useColors();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
