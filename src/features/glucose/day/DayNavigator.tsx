import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { isSameDay } from 'date-fns/isSameDay';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import {
  FieldRow,
  Icon,
  IconButton,
  ListCard,
  ListRow,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  spacing,
  Text,
  useAnnouncement,
} from '@/design-system';
import { formatDayHeading } from '@/domain/timeLabels';
import { useServices } from '@/providers/ServicesContext';

interface DayNavigatorProps {
  day: Date;
  now: Date;
  onChange: (day: Date) => void;
}

/** Arrows step one day. The date between them reveals a date field. */
export function DayNavigator({ day, now, onChange }: DayNavigatorProps): ReactNode {
  const { DateTimeField } = useServices();
  const [isExpanded, setIsExpanded] = useState(false);
  const heading = formatDayHeading(day, now);
  const isToday = isSameDay(day, now);
  useAnnouncement(heading, { skipsInitialMessage: true });

  function showToday(): void {
    setIsExpanded(false);
    onChange(now);
  }

  return (
    <View style={styles.navigator}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Previous day"
          onPress={() => onChange(addDays(day, -1))}
        />
        <Pressable
          role="button"
          aria-label={`${heading}, choose a day`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={({ pressed }) => [styles.heading, pressed && styles.pressed]}
        >
          <Text variant="label" align="center" style={styles.headingText}>
            {heading}
          </Text>
          <Icon name={isExpanded ? 'menu-up' : 'menu-down'} size={20} />
        </Pressable>
        <IconButton
          icon="chevron-right"
          label="Next day"
          isDisabled={isToday}
          onPress={() => onChange(addDays(day, 1))}
        />
      </View>
      {isExpanded && (
        <View style={styles.panel}>
          <ListCard>
            <FieldRow title="Day">
              <DateTimeField
                label="Day to show"
                mode="date"
                value={day}
                maximumDate={endOfDay(now)}
                onChange={onChange}
              />
            </FieldRow>
            {!isToday && (
              <ListRow
                title="Go to today"
                titleVariant="label"
                titleColor="link"
                onPress={showToday}
              />
            )}
          </ListCard>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.md,
  },
  headingText: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  panel: { padding: spacing.sm },
});
