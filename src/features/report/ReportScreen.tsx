import { startOfDay } from 'date-fns/startOfDay';
import { type ReactNode, useState } from 'react';

import { Notice, Screen, Section } from '@/design-system';
import { formatPeriodRange } from '@/features/period/period';
import { PeriodPicker } from '@/features/period/PeriodPicker';
import { usePeriod } from '@/features/period/usePeriod';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useProfile } from '@/hooks/useProfile';

import {
  type IncludedSections,
  isReportEmpty,
  loadReport,
  MAX_REPORT_DAY_COUNT,
  selectSections,
} from './report';
import { ReportActions } from './ReportActions';
import { countDays } from './reportHeading';
import { ReportPreview } from './ReportPreview';
import { SectionOptions } from './SectionOptions';

export function ReportScreen(): ReactNode {
  const selection = usePeriod();
  const { range, now } = selection;
  const { glucoseUnit: unit } = useProfile();
  const [included, setIncluded] = useState<IncludedSections>({ carbs: true, glucose: true });

  // Null when the period is too long.
  const fullReport = useDiaryQuery(['report', range, unit, startOfDay(now)], async (database) =>
    countDays(range) > MAX_REPORT_DAY_COUNT ? null : loadReport(database, { range, unit, now }),
  );
  const report = fullReport ? selectSections(fullReport, included) : undefined;

  return (
    <Screen
      title="Share report"
      footer={<ReportActions report={report && !isReportEmpty(report) ? report : null} />}
    >
      <Section title={`Period · ${formatPeriodRange(range)}`}>
        <PeriodPicker {...selection} />
      </Section>
      {fullReport === null ? (
        <Notice
          tone="warning"
          message={`A report covers at most ${MAX_REPORT_DAY_COUNT} days. Choose a shorter period.`}
        />
      ) : (
        <>
          <SectionOptions fullReport={fullReport} included={included} onChange={setIncluded} />
          <ReportPreview report={report} />
        </>
      )}
    </Screen>
  );
}
