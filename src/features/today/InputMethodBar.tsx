import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system';
import { useHaptics } from '@/hooks/useHaptics';

import { InputMethodButton } from './InputMethodButton';

const INPUT_METHODS = [
  { label: 'Photo', icon: 'camera-outline', route: '/photo' },
  { label: 'Scan', icon: 'barcode-scan', route: '/scan' },
  { label: 'Voice', icon: 'microphone-outline', route: '/voice' },
  { label: 'Manual', icon: 'pencil-outline', route: '/manual' },
] as const;

export function InputMethodBar(): ReactNode {
  const playHaptic = useHaptics();
  return (
    <View style={styles.bar}>
      {INPUT_METHODS.map(({ label, icon, route }, index) => (
        <InputMethodButton
          key={route}
          label={label}
          icon={icon}
          isPrimary={index === 0}
          onPress={() => {
            playHaptic('impact');
            router.navigate(route);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', gap: spacing.sm } });
