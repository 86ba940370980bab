import type { ReactNode } from 'react';

import { Icon, ListCard, ListRow, Section } from '@/design-system';
import { formatNumber } from '@/domain/numbers';

import { describeSkippedRows } from './importMessages';
import { countSkippedRows } from './reader/skippedRows';
import type { SkippedRows } from './reader/types';

export function SkippedRowList({ skippedRows }: { skippedRows: SkippedRows }): ReactNode {
  const descriptions = describeSkippedRows(skippedRows);
  if (descriptions.length === 0) return null;

  return (
    <Section title="Skipped rows" detail={formatNumber(countSkippedRows(skippedRows))}>
      <ListCard>
        {descriptions.map(({ reason, label, hint, count, needsAttention }) => (
          <ListRow
            key={reason}
            title={label}
            titleBadge={needsAttention && <Icon name="alert-outline" size={16} color="warning" />}
            subtitle={hint}
            value={formatNumber(count)}
            accessibilityLabel={`${label}: ${formatNumber(count)}. ${hint ?? ''}`}
          />
        ))}
      </ListCard>
    </Section>
  );
}
