import { addHours } from 'date-fns/addHours';

import { DRAFT_LIFETIME_HOURS } from '@/domain/limits';
import type { Meal } from '@/domain/meal';

export function getDraftExpiry(draft: Meal): Date {
  return addHours(draft.createdAt, DRAFT_LIFETIME_HOURS);
}
