import type { ReactNode } from 'react';

import { type DiaryCounts, getDiaryCounts } from '@/db/diaryRepository';
import { Card, Section, StatisticRow } from '@/design-system';
import { formatNumber } from '@/domain/numbers';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';

import { useLastExportLabel } from './useLastExportLabel';

const COUNT_LABELS = [
  ['mealCount', 'Meals'],
  ['photoCount', 'Photos'],
  ['readingCount', 'Readings'],
] as const;

interface DiaryCountsCardProps {
  title: string;
  detail?: string;
  /** Undefined while loading. */
  counts: DiaryCounts | undefined;
}

export function DiaryCountsCard({ title, detail, counts }: DiaryCountsCardProps): ReactNode {
  return (
    <Section title={title} detail={detail}>
      <Card>
        <StatisticRow
          statistics={COUNT_LABELS.map(([name, label]) => ({
            label,
            value: counts ? formatNumber(counts[name]) : null,
          }))}
        />
      </Card>
    </Section>
  );
}

/** The counts of the open diary, with the date of its last export. */
export function StoredCountsCard(): ReactNode {
  const counts = useDiaryQuery(['diaryCounts'], getDiaryCounts);
  return <DiaryCountsCard title="On this phone" detail={useLastExportLabel()} counts={counts} />;
}
