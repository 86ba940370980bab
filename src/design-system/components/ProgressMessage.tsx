import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../tokens/layout';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Quantity } from './Quantity';
import { Text } from './Text';

interface ProgressMessageProps {
  title: string;
  message: string;
  /** A whole number from 0 to 100. */
  percent: number;
  onCancel: () => void;
}

/**
 * A long task, centered in the free space. Cancel is not in the footer, where a double tap on the
 * button that started the task would hit it.
 */
export function ProgressMessage({
  title,
  message,
  percent,
  onCancel,
}: ProgressMessageProps): ReactNode {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <Text role="heading" variant="titleSmall" align="center">
          {title}
        </Text>
        <Quantity size="hero" value={String(percent)} unit="%" />
      </View>
      <ProgressBar label={title} percent={percent} />
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      <Button variant="text" label="Cancel" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
  heading: { alignItems: 'center', gap: spacing.sm },
});
