import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { PRESSED_OPACITY, radius, spacing } from '@/design-system';
import { cameraColors } from '@/features/camera/cameraColors';

interface ShutterButtonProps {
  isDisabled: boolean;
  isLoading: boolean;
  onPress: () => void;
}

export function ShutterButton({ isDisabled, isLoading, onPress }: ShutterButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label="Take photo"
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.ring, isDisabled && styles.disabled]}
    >
      {({ pressed }) => (
        <View style={[styles.disc, pressed && styles.pressed]}>
          {isLoading && <ActivityIndicator color={cameraColors.background} />}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 80,
    height: 80,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: cameraColors.foreground,
    backgroundColor: cameraColors.scrim,
  },
  disabled: { opacity: PRESSED_OPACITY },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: cameraColors.foreground,
  },
  pressed: { transform: [{ scale: 0.9 }] },
});
