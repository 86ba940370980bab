import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, spacing } from '@/design-system';
import type { Meal } from '@/domain/meal';

import { getConfidenceMarker, getTotalMarker } from './totalMarker';

export function TotalBadges({ meal }: { meal: Meal }): ReactNode {
  const markers = [getConfidenceMarker(meal), getTotalMarker(meal)].filter(
    (marker) => marker !== null,
  );
  return (
    <View style={styles.row}>
      {markers.map((marker) => (
        <Badge key={marker.label} {...marker} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
