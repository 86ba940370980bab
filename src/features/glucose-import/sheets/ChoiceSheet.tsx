import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useCloseSheet } from '@/hooks/useCloseSheet';

import type { ImportDraft } from '../importDraft';
import { useImportStore } from '../importStore';
import type { ImportChoices } from '../reader/types';
import { useImportActions } from '../useImportActions';
import { DEVICE_KIND_OPTIONS, listDateOptions, UNIT_OPTIONS } from './choiceOptions';
import { ColumnForm } from './ColumnForm';
import { formatExampleCells } from './exampleCells';
import { OptionForm } from './OptionForm';
import { TimeZoneForm } from './TimeZoneForm';

function ChoiceForm({ draft }: { draft: ImportDraft }): ReactNode {
  const { choice } = useLocalSearchParams<{ choice: keyof ImportChoices }>();
  const { changeChoices } = useImportActions();
  const closeSheet = useCloseSheet(false);
  const { table, result } = draft;

  function applyChanges(changes: Partial<ImportChoices>): void {
    closeSheet(() => changeChoices(changes));
  }

  // An answer about the unit or the date order does not carry over to other columns.
  switch (choice) {
    case 'timeColumns':
      return (
        <ColumnForm
          title="Time columns"
          hint="Choose one column with the date and time, or one column for each."
          columns={table.columns}
          initialColumns={result.timeColumns}
          onDone={(timeColumns) => applyChanges({ timeColumns, dateOrder: undefined })}
        />
      );
    case 'valueColumns':
      return (
        <ColumnForm
          title="Value columns"
          hint="Choose every column that holds glucose readings."
          columns={table.columns.filter((column) => !result.timeColumns.includes(column))}
          initialColumns={result.valueColumns}
          onDone={(valueColumns) => applyChanges({ valueColumns, unit: undefined })}
        />
      );
    case 'unit':
      return (
        <OptionForm
          title="Unit in the file"
          hint={`Values in the file: ${formatExampleCells(result.valueColumns)}`}
          options={UNIT_OPTIONS}
          initialValue={result.units[0]}
          onDone={(unit) => applyChanges({ unit })}
        />
      );
    case 'dateOrder':
      return (
        <OptionForm
          title="Date order"
          hint={`When were these readings taken? The file says ${formatExampleCells(result.timeColumns, 1)}.`}
          options={listDateOptions(result.dateOrderOptions)}
          initialValue={result.dateOrder ?? undefined}
          onDone={(dateOrder) => applyChanges({ dateOrder })}
        />
      );
    case 'deviceKind':
      return (
        <OptionForm
          title="Measured by"
          hint="Reports work out time in range from sensor readings only."
          options={DEVICE_KIND_OPTIONS}
          initialValue={result.samples[0]?.deviceKind}
          onDone={(deviceKind) => applyChanges({ deviceKind })}
        />
      );
    case 'timeZone':
      return (
        <TimeZoneForm
          initialTimeZone={draft.choices.timeZone}
          onDone={(timeZone) => applyChanges({ timeZone })}
        />
      );
  }
}

export function ChoiceSheet(): ReactNode {
  // Read once, so that the form does not change during the sheet's exit transition.
  const [step] = useState(() => useImportStore.getState().step);
  return 'draft' in step ? <ChoiceForm draft={step.draft} /> : <Redirect href="/" />;
}
