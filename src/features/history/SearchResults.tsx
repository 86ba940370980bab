import type { ReactNode } from 'react';

import { Footnote, StatusMessage, useAnnouncement } from '@/design-system';
import { formatCount } from '@/domain/numbers';

import { MealsByDayList } from './MealsByDayList';
import { useMealPages } from './useMealPages';

/** The matching meals of the whole diary. Days have no totals, as only some of their meals show. */
export function SearchResults({ searchText, now }: { searchText: string; now: Date }): ReactNode {
  const pages = useMealPages({ searchText });
  const countText = pages.totalCount
    ? `${formatCount(pages.totalCount, 'meal')} in your whole diary`
    : '';
  useAnnouncement(countText);
  return (
    <MealsByDayList
      pages={pages}
      now={now}
      scrollResetKey={searchText}
      header={<Footnote>{countText}</Footnote>}
      emptyState={
        <StatusMessage
          icon="magnify"
          tone="neutral"
          title="No meals found"
          message={`Nothing in your diary matches “${searchText}”. Try a shorter name.`}
        />
      }
    />
  );
}
