import type { ReactNode } from 'react';
import { View } from 'react-native';

import { updateProfile, type UserProfile } from '@/db/profileRepository';
import { Footnote, ListCard, RadioRow, Section, SegmentedControl } from '@/design-system';
import { GLUCOSE_UNITS } from '@/domain/glucose';
import { useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useHaptics } from '@/hooks/useHaptics';
import { useProfile } from '@/hooks/useProfile';

const UNIT_OPTIONS = GLUCOSE_UNITS.map((unit) => ({ value: unit, label: unit }));

const FIBER_OPTIONS = [
  { subtractsFiber: true, title: 'Leave fibre out', subtitle: 'Like UK, EU and Australian labels' },
  { subtractsFiber: false, title: 'Count fibre as carbs', subtitle: 'Like US and Canadian labels' },
];

/** The settings that belong to the account's diary. */
export function DiarySettings(): ReactNode {
  const profile = useProfile();
  const playHaptic = useHaptics();
  const update = useDiaryMutation({
    write: ({ database }, changes: Partial<UserProfile>) => updateProfile(database, changes),
    failureTitle: 'Could not save your choice',
    onSuccess: () => playHaptic('selection'),
  });

  return (
    <>
      <Section title="Glucose unit">
        <SegmentedControl
          label="Glucose unit"
          options={UNIT_OPTIONS}
          value={profile.glucoseUnit}
          onChange={(glucoseUnit) => update.mutate({ glucoseUnit, isGlucoseUnitConfirmed: true })}
        />
      </Section>
      <Section title="Fibre">
        <View role="radiogroup" aria-label="Fibre">
          <ListCard>
            {FIBER_OPTIONS.map(({ subtractsFiber, ...labels }) => (
              <RadioRow
                key={labels.title}
                {...labels}
                isSelected={subtractsFiber === profile.subtractsFiber}
                onSelect={() => update.mutate({ subtractsFiber, isFiberSettingConfirmed: true })}
              />
            ))}
          </ListCard>
        </View>
        <Footnote>
          Choose the way your food labels count carbs, so that new estimates match them. Scanned
          products, figures you type and saved meals never change.
        </Footnote>
      </Section>
    </>
  );
}
