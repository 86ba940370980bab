import { endOfDay } from 'date-fns/endOfDay';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipScroller, ListCard, ListRow, spacing } from '@/design-system';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/providers/ServicesContext';

import { getEarliestDay, getLastDay, type Period, PRESET_DAY_COUNTS } from './period';
import type { PeriodSelection } from './usePeriod';

/** Preset chips, and two date fields for a custom period. Moving one date past the other moves both. */
export function PeriodPicker({ period, setPeriod, range, now }: PeriodSelection): ReactNode {
  const { DateTimeField } = useServices();
  const playHaptic = useHaptics();
  const firstDay = range.start;
  const lastDay = getLastDay(range);
  const limits = { minimumDate: getEarliestDay(now), maximumDate: endOfDay(now) };

  function selectPeriod(selectedPeriod: Period): void {
    playHaptic('selection');
    setPeriod(selectedPeriod);
  }

  return (
    <View style={{ gap: spacing.sm }}>
      <ChipScroller>
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={`${dayCount} days`}
            isSelected={period.kind === 'preset' && period.dayCount === dayCount}
            onPress={() => selectPeriod({ kind: 'preset', dayCount })}
          />
        ))}
        <Chip
          label="Custom"
          isSelected={period.kind === 'custom'}
          onPress={() => selectPeriod({ kind: 'custom', firstDay, lastDay })}
        />
      </ChipScroller>
      {period.kind === 'custom' && (
        <ListCard>
          <ListRow
            title="From"
            trailing={
              <DateTimeField
                {...limits}
                label="First day"
                mode="date"
                value={firstDay}
                onChange={(day) =>
                  setPeriod({ kind: 'custom', firstDay: day, lastDay: max([day, lastDay]) })
                }
              />
            }
          />
          <ListRow
            title="To"
            trailing={
              <DateTimeField
                {...limits}
                label="Last day"
                mode="date"
                value={lastDay}
                onChange={(day) =>
                  setPeriod({ kind: 'custom', firstDay: min([day, firstDay]), lastDay: day })
                }
              />
            }
          />
        </ListCard>
      )}
    </View>
  );
}
