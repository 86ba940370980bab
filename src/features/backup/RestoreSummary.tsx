import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Screen, StatusMessage } from '@/design-system';
import { formatCount } from '@/domain/numbers';

import { DiaryCountsCard } from './DiaryCountsCard';
import type { RestoreResult } from './restoreDiary';

export function RestoreSummary({ result }: { result: RestoreResult }): ReactNode {
  const { expiredDraftCount, ...counts } = result;
  const hasAdditions = Object.values(counts).some((count) => count > 0);
  const draftClause =
    expiredDraftCount > 0 ? `, except ${formatCount(expiredDraftCount, 'expired draft')}` : '';
  return (
    <Screen title="Restore" footer={<Button label="Done" onPress={() => router.dismissTo('/')} />}>
      <StatusMessage
        icon="check"
        tone="success"
        title={hasAdditions ? 'Diary restored' : 'Nothing new to add'}
        message={`Your diary has everything in this export${draftClause}.`}
      />
      {hasAdditions && <DiaryCountsCard title="Added or updated" counts={counts} />}
    </Screen>
  );
}
