import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ProgressBar, Quantity, Screen, spacing, Text } from '@/design-system';

import type { CancelableTask } from './useCancelableTask';

interface ProgressScreenProps {
  title: string;
  label: string;
  task: CancelableTask<unknown>;
}

export function ProgressScreen({ title, label, task }: ProgressScreenProps): ReactNode {
  return (
    <Screen
      title={title}
      footer={<Button variant="secondary" label="Cancel" onPress={task.cancel} />}
    >
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text role="heading" variant="titleSmall" align="center">
            {label}
          </Text>
          <Quantity size="hero" value={String(task.percent)} unit="%" />
        </View>
        <ProgressBar label={label} percent={task.percent} />
        <Text color="textSecondary" align="center">
          Keep Farro open until this finishes.
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
  heading: { alignItems: 'center', gap: spacing.sm },
});
