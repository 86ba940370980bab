import { type ReactNode, useMemo } from 'react';

import { listOwnFoods } from '@/db/foodHistoryRepository';
import { Badge, ListCard, ListRow } from '@/design-system';
import { formatGrams } from '@/domain/numbers';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useProfile } from '@/hooks/useProfile';

import { convertCatalogFoodToOption, type FoodOption } from './foodOption';
import { createFoodSearch, getCatalogSearch } from './foodSearch';
import { FoodTile } from './FoodTile';

const MAX_SUGGESTION_COUNT = 5;
const MAX_OWN_SUGGESTION_COUNT = 3;

interface FoodSuggestionsProps {
  query: string;
  onSelect: (option: FoodOption) => void;
}

/** Lists the user's own foods that match `query`, then the catalog's. */
export function FoodSuggestions({ query, onSelect }: FoodSuggestionsProps): ReactNode {
  const { subtractsFiber } = useProfile();
  const ownFoods = useDiaryQuery(['ownFoods'], listOwnFoods);
  const searchOwnFoods = useMemo(() => createFoodSearch<FoodOption>(ownFoods ?? []), [ownFoods]);
  const searchCatalog = getCatalogSearch();
  // Rendering the catalog's rows first would move them under the user's finger.
  if (!ownFoods) return null;

  const ownOptions = searchOwnFoods(query, MAX_OWN_SUGGESTION_COUNT);
  const catalogOptions = searchCatalog(query, MAX_SUGGESTION_COUNT)
    .map((food) => convertCatalogFoodToOption(food, subtractsFiber))
    .filter(
      (option) =>
        !ownOptions.some(
          (own) => own.name === option.name && own.carbsPer100G === option.carbsPer100G,
        ),
    );
  const options = [...ownOptions, ...catalogOptions].slice(0, MAX_SUGGESTION_COUNT);
  if (options.length === 0) return null;

  return (
    <ListCard>
      {options.map((option, index) => {
        const figure = `${formatGrams(option.carbsPer100G)} carbs per 100 ${option.portionUnit}`;
        const isOwn = index < ownOptions.length;
        return (
          <ListRow
            key={index}
            leading={<FoodTile emoji={option.emoji} size={36} />}
            title={option.name}
            subtitle={figure}
            badges={isOwn && <Badge label="Yours" tone="brand" />}
            accessibilityLabel={`Use ${isOwn ? 'your ' : ''}${option.name}, ${figure}`}
            onPress={() => onSelect(option)}
          />
        );
      })}
    </ListCard>
  );
}
