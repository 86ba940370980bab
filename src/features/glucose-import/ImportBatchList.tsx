import { type ReactNode, useState } from 'react';

import {
  deleteImportBatch,
  type ImportBatchListing,
  listImportBatches,
} from '@/db/importBatchRepository';
import { Button, ListCard, ListRow, Section, TextButton } from '@/design-system';
import { formatDayAndTime } from '@/domain/dates';
import { formatCount } from '@/domain/numbers';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useServices } from '@/providers/ServicesContext';

const PAGE_SIZE = 20;

function ImportBatchRow({ batch, now }: { batch: ImportBatchListing; now: Date }): ReactNode {
  const { showDialog } = useServices();
  const deletion = useDiaryMutation({
    write: ({ database }) => deleteImportBatch(database, batch.id),
    failureTitle: 'Could not undo the import',
  });
  const countText = formatCount(batch.readingCount, 'reading');

  function confirmUndo(): void {
    showDialog(
      'Undo this import?',
      `This removes the ${countText} added from “${batch.fileName}”. You can import the file again later.`,
      [
        { text: 'Keep', style: 'cancel' },
        { text: 'Undo import', style: 'destructive', onPress: () => deletion.mutate() },
      ],
    );
  }

  return (
    <ListRow
      titleVariant="label"
      title={batch.fileName}
      subtitle={`${countText} · ${formatDayAndTime(batch.importedAt, now)}`}
      value={deletion.isPending ? 'Removing…' : undefined}
      trailing={
        !deletion.isPending && (
          <TextButton
            label="Undo"
            accessibilityLabel={`Undo import of ${batch.fileName}`}
            onPress={confirmUndo}
          />
        )
      }
    />
  );
}

export function ImportBatchList(): ReactNode {
  const batches = useDiaryQuery(['importBatches'], listImportBatches) ?? [];
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const now = useCurrentTime();
  if (batches.length === 0) return null;

  return (
    <Section title="Earlier imports">
      <ListCard>
        {batches.slice(0, visibleCount).map((batch) => (
          <ImportBatchRow key={batch.id} batch={batch} now={now} />
        ))}
      </ListCard>
      {batches.length > visibleCount && (
        <Button
          variant="text"
          label="Show older imports"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
