import type { ReactNode } from 'react';

import { Section } from '@/design-system';
import { formatCount } from '@/domain/numbers';

import { countLoggedDays, countMeals, listLowTreatments } from './carbFigures';
import type { CarbSection, GlucoseSection, IncludedSections, Report } from './report';
import { OptionCard } from './OptionCard';

const LOADING_SUBTITLE = 'Counting…';

function describeMeals({ meals, days }: CarbSection): string {
  if (meals.length === 0) return 'No meals';
  const treatmentCount = listLowTreatments(meals).length;
  const treatments =
    treatmentCount > 0 ? ` and ${formatCount(treatmentCount, 'low treatment')}` : '';
  return `${formatCount(countMeals(meals), 'meal')}${treatments} on ${formatCount(countLoggedDays(days), 'day')}`;
}

function describeReadings({ samples }: GlucoseSection): string {
  return samples.length === 0 ? 'No readings' : formatCount(samples.length, 'reading');
}

interface SectionOptionsProps {
  /** Has every section. Undefined while it loads. */
  fullReport: Report | undefined;
  included: IncludedSections;
  onChange: (included: IncludedSections) => void;
}

export function SectionOptions({ fullReport, included, onChange }: SectionOptionsProps): ReactNode {
  return (
    <Section title="Include">
      <OptionCard
        icon="silverware"
        title="Meals"
        subtitle={fullReport?.carbs ? describeMeals(fullReport.carbs) : LOADING_SUBTITLE}
        isChecked={included.carbs}
        onChange={(carbs) => onChange({ ...included, carbs })}
      />
      <OptionCard
        icon="water-outline"
        title="Glucose"
        subtitle={fullReport?.glucose ? describeReadings(fullReport.glucose) : LOADING_SUBTITLE}
        isChecked={included.glucose}
        onChange={(glucose) => onChange({ ...included, glucose })}
      />
    </Section>
  );
}
