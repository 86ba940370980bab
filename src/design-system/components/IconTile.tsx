import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/ColorSchemeContext';
import { radius } from '../tokens/layout';
import { type Tone, tones } from '../tokens/tones';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone = 'brand' }: { icon: IconName; tone?: Tone }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon name={icon} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
