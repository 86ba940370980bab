import { type ReactNode, useMemo } from 'react';

import { listOwnFoods } from '@/db/foodHistoryRepository';
import { Badge, ListCard, ListRow } from '@/design-system';
import { formatGrams } from '@/domain/numbers';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useProfile } from '@/hooks/useProfile';

import type { FoodOption } from './foodOption';
import { createFoodSuggester } from './foodSuggester';
import { FoodTile } from './FoodTile';

interface FoodSuggestionsProps {
  query: string;
  onSelect: (option: FoodOption) => void;
}

/** Mount this when the name field gets focus, so that the index is ready for the first keystroke. */
export function FoodSuggestions({ query, onSelect }: FoodSuggestionsProps): ReactNode {
  const { subtractsFiber } = useProfile();
  const ownFoods = useDiaryQuery(['ownFoods'], listOwnFoods);
  const suggestFoods = useMemo(
    () => ownFoods && createFoodSuggester(ownFoods, subtractsFiber),
    [ownFoods, subtractsFiber],
  );
  const suggestions = suggestFoods?.(query) ?? [];
  if (suggestions.length === 0) return null;

  return (
    <ListCard>
      {suggestions.map((suggestion, index) => {
        const figure = `${formatGrams(suggestion.carbsPer100G)} carbs per 100 ${suggestion.portionUnit}`;
        return (
          <ListRow
            key={index}
            leading={<FoodTile emoji={suggestion.emoji} size={36} />}
            title={suggestion.name}
            subtitle={figure}
            badges={suggestion.isOwn && <Badge label="Yours" tone="brand" />}
            accessibilityLabel={`Use ${suggestion.isOwn ? 'your ' : ''}${suggestion.name}, ${figure}`}
            onPress={() => onSelect(suggestion)}
          />
        );
      })}
    </ListCard>
  );
}
