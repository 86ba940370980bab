import { type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';

import { Button, Icon, Introduction, ListCard, ListRow, Sheet, useColors } from '@/design-system';
import { useHaptics } from '@/hooks/useHaptics';

import { formatColumnLabel } from '../choiceLabels';
import type { Column } from '../reader/types';
import { formatExampleCells } from './exampleCells';

interface ColumnRowProps {
  column: Column;
  isChecked: boolean;
  onToggle: () => void;
}

function ColumnRow({ column, isChecked, onToggle }: ColumnRowProps): ReactNode {
  const colors = useColors();
  const label = formatColumnLabel(column);
  const examples = formatExampleCells([column]);
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={examples}
      onPress={onToggle}
      style={({ pressed }) => pressed && { backgroundColor: colors.surfacePressed }}
    >
      <ListRow
        title={label}
        subtitle={examples}
        trailing={
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isChecked ? 'link' : 'outline'}
          />
        }
      />
    </Pressable>
  );
}

interface ColumnFormProps {
  title: string;
  hint: string;
  columns: Column[];
  initialColumns: Column[];
  onDone: (columnIndexes: number[]) => void;
}

export function ColumnForm({
  title,
  hint,
  columns,
  initialColumns,
  onDone,
}: ColumnFormProps): ReactNode {
  const [indexes, setIndexes] = useState(initialColumns.map((column) => column.index));
  const playHaptic = useHaptics();
  const otherColumns = columns.filter(
    (column) =>
      !initialColumns.includes(column) && (column.label || column.leadingCells.some(Boolean)),
  );

  function toggleColumn({ index }: Column): void {
    playHaptic('selection');
    setIndexes(
      indexes.includes(index) ? indexes.filter((other) => other !== index) : [...indexes, index],
    );
  }

  return (
    <Sheet
      title={title}
      footer={
        <Button label="Done" isDisabled={indexes.length === 0} onPress={() => onDone(indexes)} />
      }
    >
      <Introduction>{hint}</Introduction>
      <ListCard>
        {[...initialColumns, ...otherColumns].map((column) => (
          <ColumnRow
            key={column.index}
            column={column}
            isChecked={indexes.includes(column.index)}
            onToggle={() => toggleColumn(column)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
