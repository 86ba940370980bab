import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile, Introduction, ListCard, ListRow } from '@/design-system';

import { ImportBatchList } from './ImportBatchList';
import { InterruptedImportNotice } from './InterruptedImportNotice';

export function ImportStart(): ReactNode {
  return (
    <>
      <InterruptedImportNotice />
      <Introduction>Add the readings from your sensor or meter.</Introduction>
      <ListCard>
        <ListRow
          leading={<IconTile icon="tray-arrow-down" tone="glucose" />}
          titleVariant="label"
          title="Export a CSV file"
          subtitle="See how for Dexcom, Libre, CareLink and more."
          hasChevron
          onPress={() => router.navigate('/sheets/import-help')}
        />
        <ListRow
          leading={<IconTile icon="table-eye" tone="glucose" />}
          titleVariant="label"
          title="Check the preview"
          subtitle="Farro fills in the columns, and asks if anything is unclear."
        />
        <ListRow
          leading={<IconTile icon="shield-check-outline" tone="glucose" />}
          titleVariant="label"
          title="Import the readings"
          subtitle="They stay on this phone. Duplicates are skipped, and you can undo it."
        />
      </ListCard>
      <ImportBatchList />
    </>
  );
}
