import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StatusMessage } from '@/design-system';
import { MealLoader } from '@/features/meals/MealLoader';
import { MealPhoto } from '@/features/meals/MealPhoto';

import { analyzeDraft } from './analyzeDraft';
import { DraftRequestScreen } from './DraftRequestScreen';
import type { DraftRequest } from './useDraftRequest';

const TITLE = 'Analysing';

const analysisRequest: DraftRequest = {
  send: analyzeDraft,
  onSuccess: (mealId) => router.replace({ pathname: '/review', params: { mealId } }),
};

export function AnalysisScreen(): ReactNode {
  return (
    <MealLoader title={TITLE}>
      {(draft) => (
        <DraftRequestScreen
          title={TITLE}
          draft={draft}
          subject={draft.pendingAnalysis === 'image' ? 'photo' : 'description'}
          request={analysisRequest}
        >
          <MealPhoto meal={draft} />
          <StatusMessage
            icon="spinner"
            title="Finding the foods"
            message="You will check every figure before it is saved."
          />
        </DraftRequestScreen>
      )}
    </MealLoader>
  );
}
