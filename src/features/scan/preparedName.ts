import { MAX_NAME_LENGTH } from '@/domain/limits';
import { truncateText } from '@/domain/text';

/** Keeps a prepared figure labeled in Review, the diary, reports and the user's own products. */
const PREPARED_SUFFIX = ' (prepared)';

export function hasPreparedSuffix(name: string): boolean {
  return name.endsWith(PREPARED_SUFFIX);
}

export function addPreparedSuffix(name: string): string {
  if (hasPreparedSuffix(name)) return name;
  return `${truncateText(name, MAX_NAME_LENGTH - PREPARED_SUFFIX.length)}${PREPARED_SUFFIX}`;
}
