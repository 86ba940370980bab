import { type ReactNode, useState } from 'react';

import { Button, Introduction, ListCard, RadioRow, Sheet } from '@/design-system';
import { useHaptics } from '@/hooks/useHaptics';

import type { ChoiceOption } from './choiceOptions';

interface OptionFormProps<Value> {
  title: string;
  hint: string;
  options: ChoiceOption<Value>[];
  initialValue: Value | undefined;
  onDone: (value: Value) => void;
  /** Shown above the hint. */
  searchField?: ReactNode;
}

export function OptionForm<Value extends string>({
  title,
  hint,
  options,
  initialValue,
  onDone,
  searchField,
}: OptionFormProps<Value>): ReactNode {
  const [selectedValue, setSelectedValue] = useState(initialValue);
  const playHaptic = useHaptics();

  function selectValue(value: Value): void {
    playHaptic('selection');
    setSelectedValue(value);
  }

  return (
    <Sheet
      title={title}
      footer={
        <Button
          label="Done"
          isDisabled={!selectedValue}
          onPress={() => selectedValue && onDone(selectedValue)}
        />
      }
    >
      {searchField}
      {hint !== '' && <Introduction>{hint}</Introduction>}
      <ListCard>
        {options.map(({ value, ...labels }) => (
          <RadioRow
            key={value}
            {...labels}
            isSelected={value === selectedValue}
            onSelect={() => selectValue(value)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
