import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { useDiary } from '@/providers/DiaryProvider';

/**
 * Returns the result of `read`, or undefined while it loads. It is read again after every write.
 * `queryKey` must contain every value that `read` depends on. With `keepsPreviousData`, the result
 * of the previous key is returned while a new key loads.
 */
export function useDiaryQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Promise<Data>,
  { keepsPreviousData = false } = {},
): Data | undefined {
  const { database } = useDiary();
  return useQuery<Data>({
    queryKey,
    queryFn: () => read(database),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  }).data;
}
