import type { ReactNode } from 'react';

import { Badge, ListCard, ListRow, Section } from '@/design-system';

import {
  CHOICE_TITLES,
  DATE_ORDER_LABELS,
  DEVICE_KIND_LABELS,
  formatColumnList,
  formatTimeZoneCity,
} from './choiceLabels';
import type { ImportDraft } from './importDraft';
import type { ImportChoices } from './reader/types';
import { openChoiceSheet } from './sheets/openChoiceSheet';

interface ChoiceRow {
  choice: keyof ImportChoices;
  /** Empty if the choice is undecided or does not apply to the file. */
  value: string;
  isFixed?: boolean;
}

function listChoiceRows({ result, choices }: ImportDraft): ChoiceRow[] {
  const { dateOrder, dateOrderOptions, units, samples } = result;
  const deviceLabels = Object.entries(DEVICE_KIND_LABELS)
    .filter(([kind]) => samples.some((sample) => sample.deviceKind === kind))
    .map(([, label]) => label);
  return [
    { choice: 'timeColumns', value: formatColumnList(result.timeColumns) },
    { choice: 'valueColumns', value: formatColumnList(result.valueColumns) },
    { choice: 'unit', value: units.join(', '), isFixed: units.length > 1 && !choices.unit },
    {
      choice: 'dateOrder',
      value: dateOrder && dateOrderOptions.length > 0 ? DATE_ORDER_LABELS[dateOrder] : '',
      isFixed: dateOrderOptions.length === 1,
    },
    { choice: 'timeZone', value: result.usesTimeZone ? formatTimeZoneCity(choices.timeZone) : '' },
    { choice: 'deviceKind', value: deviceLabels.join(', '), isFixed: deviceLabels.length > 1 },
  ];
}

export function ChoiceList({ draft }: { draft: ImportDraft }): ReactNode {
  const requiredChoices: string[] = draft.result.requiredChoices;
  const rows = listChoiceRows(draft).filter(
    ({ choice, value }) => value !== '' || requiredChoices.includes(choice),
  );

  return (
    <Section title="Columns">
      <ListCard>
        {rows.map(({ choice, value, isFixed }) => (
          <ListRow
            key={choice}
            title={CHOICE_TITLES[choice]}
            value={value || undefined}
            trailing={value === '' && <Badge tone="warning" label="Choose" />}
            accessibilityLabel={`${CHOICE_TITLES[choice]}, ${value || 'Choose'}`}
            hasChevron={!isFixed}
            onPress={isFixed ? undefined : () => openChoiceSheet(choice)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
