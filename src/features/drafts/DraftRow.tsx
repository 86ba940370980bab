import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, IconTile, ListRow, spacing } from '@/design-system';
import type { Meal } from '@/domain/meal';
import { getMealTitle } from '@/domain/mealTitle';
import { getDraftRoute } from '@/features/meals/draftRoute';
import { MealTile } from '@/features/meals/MealTile';
import { useServices } from '@/providers/ServicesContext';

import { formatDraftExpiry } from './draftExpiry';
import { useDeleteDraft } from './useDeleteDraft';

export function DraftRow({ draft, now }: { draft: Meal; now: Date }): ReactNode {
  const { showDialog } = useServices();
  const deletion = useDeleteDraft(draft);
  const title = getMealTitle(draft);

  function confirmDeletion(): void {
    showDialog('Delete this draft?', 'It will not be added to your diary.', [
      { text: 'Keep', style: 'cancel' },
      { text: 'Delete', style: 'destructive', onPress: () => deletion.mutate() },
    ]);
  }

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          leading={
            draft.audioUri ? <IconTile icon="microphone-outline" /> : <MealTile meal={draft} />
          }
          title={title}
          titleVariant="label"
          subtitle={`Expires ${formatDraftExpiry(draft, now)}`}
          onPress={() => router.navigate(getDraftRoute(draft))}
        />
      </View>
      <IconButton
        icon="trash-can-outline"
        label={`Delete draft: ${title}`}
        onPress={confirmDeletion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  summary: { flex: 1, marginRight: -spacing.lg },
});
