import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, Text } from '@/design-system';

import { cameraColors } from './cameraColors';

export function CameraHint({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.hint}>
      <Text variant="labelSmall" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: cameraColors.scrim,
  },
});
