import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, IconButton, Screen, StatusMessage } from '@/design-system';

import { getAnalysisFailure } from './analysisFailures';
import { useDraftAnalysis } from './useDraftAnalysis';

export function AnalysisScreen(): ReactNode {
  const { mealId = '' } = useLocalSearchParams<{ mealId?: string }>();
  const params = { mealId };
  const { errorCode, retryAnalysis } = useDraftAnalysis(mealId, () =>
    router.replace({ pathname: '/review', params }),
  );

  const actions = {
    retry: { label: 'Retry', onPress: retryAnalysis },
    enterManually: {
      label: 'Enter manually',
      onPress: () => router.replace({ pathname: '/manual', params }),
    },
    signIn: { label: 'Sign in again', onPress: () => router.navigate('/reauthenticate') },
  };
  const closeButton = (
    <IconButton
      icon="close"
      label="Back to Today"
      color="text"
      onPress={() => router.dismissTo('/')}
    />
  );

  if (errorCode === null) {
    return (
      <Screen
        title="Analysing"
        headerLeft={closeButton}
        footer={
          <Button variant="secondary" label="Cancel" onPress={actions.enterManually.onPress} />
        }
      >
        <StatusMessage
          icon="spinner"
          title="Finding the foods"
          message="You will check every figure before it is saved."
        />
      </Screen>
    );
  }

  const { primaryAction, ...status } = getAnalysisFailure(errorCode);
  return (
    <Screen
      title="Analysing"
      headerLeft={closeButton}
      footer={
        <>
          <Button {...actions[primaryAction]} />
          <Button
            variant="text"
            {...(primaryAction === 'enterManually' ? actions.retry : actions.enterManually)}
          />
        </>
      }
    >
      <StatusMessage {...status} />
    </Screen>
  );
}
