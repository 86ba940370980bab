import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type DiaryCounts, getDiaryCounts } from '@/db/diaryRepository';
import { Card, Quantity, Section, Text } from '@/design-system';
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
      <Card style={styles.card}>
        {COUNT_LABELS.map(([name, label]) => (
          <View key={name} accessible style={styles.column}>
            <Text variant="bodySmall" color="textSecondary">
              {label}
            </Text>
            <Quantity value={counts ? formatNumber(counts[name]) : null} />
          </View>
        ))}
      </Card>
    </Section>
  );
}

/** The counts of the open diary, with the date of its last export. */
export function StoredCountsCard(): ReactNode {
  const counts = useDiaryQuery(['diaryCounts'], getDiaryCounts);
  return <DiaryCountsCard title="On this phone" detail={useLastExportLabel()} counts={counts} />;
}

// Columns are sized by content, because a six-digit count overflows a third of a small screen.
const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1 },
});
