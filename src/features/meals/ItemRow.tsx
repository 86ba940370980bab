import type { ReactNode } from 'react';

import { Badge, ListRow, Quantity } from '@/design-system';
import { getItemCarbsG } from '@/domain/carbs';
import type { MealItem } from '@/domain/meal';
import { formatNumber } from '@/domain/numbers';
import { FoodTile } from '@/features/foods/FoodTile';
import { formatCarbs, formatItemFigures } from '@/features/foods/portionLabels';

const SOURCE_LABELS: Record<MealItem['source'], string> = {
  ai: 'AI',
  product: 'Product',
  user: 'You',
};
const ASSUMED_LABEL = 'portion assumed';

export function ItemRow({ item, onPress }: { item: MealItem; onPress?: () => void }): ReactNode {
  const carbsG = getItemCarbsG(item);
  const figures = formatItemFigures(item);
  const spokenParts = [
    item.name,
    formatCarbs(carbsG),
    figures,
    item.isPortionAssumed && ASSUMED_LABEL,
    `source: ${SOURCE_LABELS[item.source]}`,
  ];
  return (
    <ListRow
      leading={<FoodTile emoji={item.emoji} />}
      title={item.name}
      titleVariant="label"
      titleBadge={<Badge label={SOURCE_LABELS[item.source]} />}
      subtitle={figures}
      badges={item.isPortionAssumed && <Badge label={ASSUMED_LABEL} tone="warning" />}
      trailing={<Quantity value={formatNumber(carbsG)} unit="g" />}
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}
