import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, IconTile, spacing, Text } from '@/design-system';

import { formatFileKind, formatSampleSpan } from './choiceLabels';
import type { ImportDraft } from './importDraft';
import { useImportActions } from './useImportActions';

export function FileCard({ draft }: { draft: ImportDraft }): ReactNode {
  const { chooseFile } = useImportActions();
  const dateSpan = formatSampleSpan(draft.result.samples);

  return (
    <Card style={styles.card}>
      <IconTile icon="file-check-outline" />
      <View accessible style={styles.details}>
        <Text variant="label">{formatFileKind(draft.table.format)}</Text>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {draft.fileName}
        </Text>
        {dateSpan !== undefined && (
          <Text variant="bodySmall" color="textSecondary">
            {dateSpan}
          </Text>
        )}
      </View>
      <IconButton icon="folder-open-outline" label="Choose another file" onPress={chooseFile} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
  },
  details: { flex: 1 },
});
