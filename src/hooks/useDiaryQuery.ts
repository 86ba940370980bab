import { type QueryKey, useQuery } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { useDiary } from '@/providers/DiaryProvider';

/**
 * Returns the result of `read`, or undefined while it loads. It is read again after every write.
 * `queryKey` must contain every value that `read` depends on.
 */
export function useDiaryQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Promise<Data>,
): Data | undefined {
  const { database } = useDiary();
  return useQuery({ queryKey, queryFn: () => read(database) }).data;
}
