import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, TextButton } from '@/design-system';

export function ForgotPasswordLink({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <View style={styles.link}>
      <TextButton label="Forgot password?" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch area is taller than the text, so it takes up part of the gap above.
  link: { alignItems: 'flex-start', marginTop: -spacing.md },
});
