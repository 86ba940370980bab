import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { getMealPage, type MealFilter } from '@/db/historyRepository';
import type { Meal } from '@/domain/meal';
import { useDiary } from '@/providers/DiaryProvider';

export interface MealPages {
  /** The meals of the pages loaded so far, newest first. */
  meals: Meal[];
  /** Undefined until the first page has loaded. */
  totalCount: number | undefined;
  loadNextPage: () => void;
}

/** While a new `filter` loads, the previous result stays, so that the list does not flash. */
export function useMealPages(filter: MealFilter): MealPages {
  const { database } = useDiary();
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['mealPages', filter],
    queryFn: ({ pageParam }) => getMealPage(database, filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage) => lastPage.nextOffset,
    placeholderData: keepPreviousData,
  });
  return {
    meals: data?.pages.flatMap((page) => page.meals) ?? [],
    totalCount: data?.pages[0]?.totalCount,
    loadNextPage() {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
  };
}
