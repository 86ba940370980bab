import { endOfDay } from 'date-fns/endOfDay';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Chip, ChipGroup, FieldRow, ListCard, SegmentedControl, spacing } from '@/design-system';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/providers/ServicesContext';

import { getEarliestDay, getLastDay, PRESET_DAY_COUNTS } from './period';
import type { PeriodSelection } from './usePeriod';

const CUSTOM = 'custom';
const OPTIONS = [
  ...PRESET_DAY_COUNTS.map((dayCount) => ({ value: String(dayCount), label: `${dayCount} days` })),
  { value: CUSTOM, label: 'Custom' },
];
/** The window width in which the options fit on one line at the default text size. */
const SINGLE_LINE_WIDTH = 340;

interface PeriodOptionsProps {
  value: string;
  onChange: (value: string) => void;
}

/** Shows every option at once: as segments, or as wrapping chips when the text is large. */
function PeriodOptions({ value, onChange }: PeriodOptionsProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  if (width >= SINGLE_LINE_WIDTH * fontScale) {
    return <SegmentedControl label="Period" options={OPTIONS} value={value} onChange={onChange} />;
  }
  return (
    <ChipGroup>
      {OPTIONS.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}

/** Presets, and two date fields for a custom period. Moving one date past the other moves both. */
export function PeriodPicker({ period, setPeriod, range, now }: PeriodSelection): ReactNode {
  const { DateTimeField } = useServices();
  const playHaptic = useHaptics();
  const firstDay = range.start;
  const lastDay = getLastDay(range);
  const limits = { minimumDate: getEarliestDay(now), maximumDate: endOfDay(now) };

  function selectOption(value: string): void {
    playHaptic('selection');
    setPeriod(
      value === CUSTOM
        ? { kind: 'custom', firstDay, lastDay }
        : { kind: 'preset', dayCount: Number(value) },
    );
  }

  return (
    <View style={{ gap: spacing.sm }}>
      <PeriodOptions
        value={period.kind === 'preset' ? String(period.dayCount) : CUSTOM}
        onChange={selectOption}
      />
      {period.kind === 'custom' && (
        <ListCard>
          <FieldRow title="From">
            <DateTimeField
              {...limits}
              label="First day"
              mode="date"
              value={firstDay}
              onChange={(day) =>
                setPeriod({ kind: 'custom', firstDay: day, lastDay: max([day, lastDay]) })
              }
            />
          </FieldRow>
          <FieldRow title="To">
            <DateTimeField
              {...limits}
              label="Last day"
              mode="date"
              value={lastDay}
              onChange={(day) =>
                setPeriod({ kind: 'custom', firstDay: min([day, firstDay]), lastDay: day })
              }
            />
          </FieldRow>
        </ListCard>
      )}
    </View>
  );
}
