import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, Text } from '@/design-system';
import { formatDayAndTime, formatRelativeDay } from '@/domain/dates';
import type { DateTimeFieldProps } from '@/services/device/types';

const MODES = {
  date: { inputType: 'date', pattern: 'yyyy-MM-dd', formatLabel: formatRelativeDay },
  datetime: {
    inputType: 'datetime-local',
    pattern: "yyyy-MM-dd'T'HH:mm",
    formatLabel: formatDayAndTime,
  },
};

/** Shows the value as text, under an invisible browser input that opens the picker. */
export function BrowserDateTimeField({
  label,
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
}: DateTimeFieldProps): ReactNode {
  const { inputType, pattern, formatLabel } = MODES[mode];
  return (
    <View style={{ minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' }}>
      <Text variant="label" color="link" align="right">
        {formatLabel(value, new Date())}
      </Text>
      <input
        aria-label={label}
        type={inputType}
        value={format(value, pattern)}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) =>
          event.target.value && onChange(parse(event.target.value, pattern, value))
        }
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          boxSizing: 'border-box',
          opacity: 0,
        }}
      />
    </View>
  );
}
