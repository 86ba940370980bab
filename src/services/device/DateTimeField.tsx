import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, use } from 'react';
import { Platform, View } from 'react-native';

import { ColorSchemeContext, spacing, TextButton, useColors } from '@/design-system';
import { formatRelativeDay, formatTime } from '@/domain/dates';

import type { DateTimeFieldProps } from './types';

function IosDateTimeField({ label, onChange, ...pickerProps }: DateTimeFieldProps): ReactNode {
  const colors = useColors();
  return (
    <DateTimePicker
      {...pickerProps}
      aria-label={label}
      display="compact"
      accentColor={colors.link}
      themeVariant={use(ColorSchemeContext)}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has one dialog for the date and another for the time. */
function AndroidDateTimeField({
  label,
  mode,
  onChange,
  ...pickerProps
}: DateTimeFieldProps): ReactNode {
  const day = formatRelativeDay(pickerProps.value, new Date());
  const time = formatTime(pickerProps.value);

  function openDialog(dialogMode: 'date' | 'time'): void {
    DateTimePickerAndroid.open({
      ...pickerProps,
      mode: dialogMode,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm }}>
      <TextButton
        label={day}
        accessibilityLabel={`${label}, ${day}`}
        onPress={() => openDialog('date')}
      />
      {mode === 'datetime' && (
        <TextButton
          label={time}
          accessibilityLabel={`${label}, ${time}`}
          onPress={() => openDialog('time')}
        />
      )}
    </View>
  );
}

export const DateTimeField = Platform.OS === 'ios' ? IosDateTimeField : AndroidDateTimeField;
