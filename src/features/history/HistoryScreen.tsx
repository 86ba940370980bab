import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton, Screen, SearchField, spacing } from '@/design-system';
import { serializePeriod } from '@/features/period/period';
import { usePeriod } from '@/features/period/usePeriod';

import { PeriodMeals } from './PeriodMeals';
import { SearchResults } from './SearchResults';

export function HistoryScreen(): ReactNode {
  const selection = usePeriod();
  const [fieldText, setFieldText] = useState('');
  const searchText = fieldText.trim();

  return (
    <Screen
      title="History"
      isScrollable={false}
      headerRight={
        <IconButton
          icon="export-variant"
          label="Share report"
          onPress={() =>
            router.navigate({ pathname: '/report', params: serializePeriod(selection.period) })
          }
        />
      }
    >
      <View style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.sm }}>
        <SearchField label="Search by food" value={fieldText} onChangeText={setFieldText} />
      </View>
      {searchText === '' ? (
        <PeriodMeals selection={selection} />
      ) : (
        <SearchResults searchText={searchText} now={selection.now} />
      )}
    </Screen>
  );
}
