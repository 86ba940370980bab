import { type ReactNode, useState } from 'react';

import type { PortionUnit } from '@/domain/meal';
import { convertToCarbsPer100G } from '@/features/scan/productFields';

import { NumberFieldRow } from './NumberFieldRow';

interface ServingConverterProps {
  unit: PortionUnit;
  onChange: (carbsPer100G: string) => void;
}

/** Converts a figure per serving, which is all that a US or Canadian label gives, to one per 100 g. */
export function ServingConverter({ unit, onChange }: ServingConverterProps): ReactNode {
  const [serving, setServing] = useState({ size: '', carbs: '' });

  function changeServing(newServing: typeof serving): void {
    setServing(newServing);
    onChange(convertToCarbsPer100G(newServing.carbs, newServing.size));
  }

  return (
    <NumberFieldRow
      fields={[
        {
          label: 'Serving size',
          unit,
          value: serving.size,
          onChangeText: (size) => changeServing({ ...serving, size }),
        },
        {
          label: 'Carbs per serving',
          unit: 'g',
          value: serving.carbs,
          onChangeText: (carbs) => changeServing({ ...serving, carbs }),
        },
      ]}
    />
  );
}
