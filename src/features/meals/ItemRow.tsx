import type { ReactNode } from 'react';

import { Badge, ListRow, Quantity } from '@/design-system';
import { getItemCarbsG } from '@/domain/carbs';
import type { MealItem } from '@/domain/meal';
import { formatNumber } from '@/domain/numbers';
import { FoodTile } from '@/features/foods/FoodTile';
import { formatCarbs, formatItemFigures } from '@/features/foods/portionLabels';

import type { Marker } from './totalMarker';

const SOURCE_LABELS: Record<MealItem['source'], string> = {
  ai: 'AI',
  product: 'Product',
  user: 'You',
};

function getItemMarker(item: MealItem): Marker | null {
  if (item.hasStatedCarbs) return { label: 'carbs stated', tone: 'neutral' };
  return item.isPortionAssumed ? { label: 'portion assumed', tone: 'warning' } : null;
}

export function ItemRow({ item, onPress }: { item: MealItem; onPress?: () => void }): ReactNode {
  const carbsG = getItemCarbsG(item);
  const figures = formatItemFigures(item);
  const marker = getItemMarker(item);
  const labelParts = [
    item.name,
    formatCarbs(carbsG),
    figures,
    marker?.label,
    `source: ${SOURCE_LABELS[item.source]}`,
  ];
  return (
    <ListRow
      leading={<FoodTile emoji={item.emoji} />}
      title={item.name}
      titleVariant="label"
      titleBadge={<Badge label={SOURCE_LABELS[item.source]} />}
      subtitle={figures}
      badges={marker && <Badge {...marker} />}
      trailing={<Quantity value={formatNumber(carbsG)} unit="g" />}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}
