import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, type IconName, radius } from '@/design-system';

import { cameraColors } from './cameraColors';

interface CameraButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isActive?: boolean;
}

/** An icon button that stays legible over any picture. */
export function CameraButton({ isActive, ...buttonProps }: CameraButtonProps): ReactNode {
  return (
    <View style={styles.scrim}>
      <IconButton {...buttonProps} color={isActive ? 'onWarningTint' : 'text'} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { borderRadius: radius.pill, backgroundColor: cameraColors.scrim },
});
