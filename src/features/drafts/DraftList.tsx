import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { listDrafts } from '@/db/mealRepository';
import { ListCard, ListRow, Section } from '@/design-system';
import { formatDayAndTime } from '@/domain/dates';
import { getMealTitle } from '@/domain/mealTitle';
import { getDraftRoute } from '@/features/meals/draftRoute';
import { MealTile } from '@/features/meals/MealTile';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';

import { getDraftExpiry } from './draftExpiry';

export function DraftList(): ReactNode {
  const now = useCurrentTime();
  const drafts = useDiaryQuery(['drafts'], listDrafts);
  if (!drafts?.length) return null;

  return (
    <Section title="Drafts" detail="Not in the total">
      <ListCard>
        {drafts.map((draft) => (
          <ListRow
            key={draft.id}
            leading={<MealTile meal={draft} />}
            title={getMealTitle(draft)}
            titleVariant="label"
            subtitle={`Expires: ${formatDayAndTime(getDraftExpiry(draft), now)}`}
            hasChevron
            onPress={() => router.navigate(getDraftRoute(draft))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
