import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, spacing, StatusMessage } from '@/design-system';
import { ProgressBar } from '@/design-system/components/ProgressBar';

import { abortImportTask, useImportStore } from './importStore';

/** Cancel is not in the footer, where the second tap of a double tap on Import would hit it. */
export function ImportProgress({ title, message }: { title: string; message: string }): ReactNode {
  const percent = useImportStore((state) => state.progressPercent);
  return (
    <View style={styles.container}>
      <View>
        <StatusMessage icon="spinner" title={title} message={message} />
      </View>
      <View style={styles.controls}>
        <ProgressBar label={title} percent={percent} />
        <Button variant="text" label="Cancel" onPress={abortImportTask} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  controls: { gap: spacing.lg, paddingHorizontal: spacing.xxxl },
});
