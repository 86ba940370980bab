import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  Card,
  Footnote,
  Section,
  spacing,
  type Statistic,
  StatisticRow,
  Text,
  useAnnouncement,
  useColors,
} from '@/design-system';
import { formatGlucoseValue } from '@/domain/glucose';
import { formatPercent } from '@/domain/glucoseStatistics';

import { getDailyAverageFigure } from './carbFigures';
import { RangeBar } from './RangeBar';
import { isReportEmpty, type Report } from './report';

function listPreviewFigures({ carbs, glucose, unit, now }: Report): Statistic[] {
  const carbFigures = carbs?.meals.length ? [getDailyAverageFigure(carbs, now)] : [];
  if (!glucose?.statistics) return carbFigures;
  const { meanMgDl, bandPercents, basis } = glucose.statistics;
  return [
    ...carbFigures,
    { label: 'Mean', value: formatGlucoseValue(meanMgDl, unit), caption: unit },
    { label: 'In range', value: formatPercent(bandPercents.inRange), caption: `of ${basis}` },
  ];
}

function getEmptyMessage({ carbs, glucose }: Report): string {
  const nouns = [carbs && 'meals', glucose && 'readings'].filter(Boolean);
  return nouns.length > 0
    ? `There are no ${nouns.join(' or ')} in this period. Choose other dates.`
    : 'Choose meals, glucose or both.';
}

function PreviewCard({ report }: { report: Report | undefined }): ReactNode {
  const colors = useColors();
  useAnnouncement(report && isReportEmpty(report) ? getEmptyMessage(report) : undefined);
  if (!report) {
    return (
      <Card style={styles.statusCard}>
        <ActivityIndicator aria-label="Loading the preview" color={colors.primary} />
      </Card>
    );
  }
  if (isReportEmpty(report)) {
    return (
      <Card style={styles.statusCard}>
        <Text variant="label" align="center">
          Nothing to report
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {getEmptyMessage(report)}
        </Text>
      </Card>
    );
  }
  const statistics = report.glucose?.statistics;
  return (
    <Card>
      <StatisticRow statistics={listPreviewFigures(report)} />
      {statistics && <RangeBar statistics={statistics} unit={report.unit} />}
    </Card>
  );
}

/** `report` is undefined while it loads. */
export function ReportPreview({ report }: { report: Report | undefined }): ReactNode {
  return (
    <Section title="Preview">
      <PreviewCard report={report} />
      <Footnote>
        Attaches a PDF, a text summary and a CSV file. None holds your account details.
        {report?.carbs && ' Meal notes are included.'}
      </Footnote>
    </Section>
  );
}

const styles = StyleSheet.create({
  statusCard: { minHeight: 154, justifyContent: 'center', gap: spacing.xs },
});
