import { router } from 'expo-router';

import type { ImportChoices } from '../reader/types';

export function openChoiceSheet(choice: keyof ImportChoices): void {
  router.navigate({ pathname: '/sheets/import-choice', params: { choice } });
}
