import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { storeMeal } from '@/db/mealRepository';
import { buildMeal } from '@/domain/mealDefaults';
import { getDraftRoute } from '@/features/meals/draftRoute';
import { PermissionRefusedScreen } from '@/features/permissions/PermissionRefusedScreen';
import { usePermission } from '@/features/permissions/usePermission';
import { useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServices } from '@/providers/ServicesContext';

import { PhotoCamera } from './PhotoCamera';
import { PhotoPreview } from './PhotoPreview';
import { type CapturedPhoto, usePhotoCapture } from './usePhotoCapture';

export function PhotoScreen(): ReactNode {
  const { photos, persistentFiles } = useServices();
  const permission = usePermission('camera');
  const { photo, isCapturing, capturePhoto, discardPhoto } = usePhotoCapture();
  const [note, setNote] = useState('');

  const disableGuard = useDiscardGuard({
    hasChanges: photo !== null || note.trim() !== '',
    title: photo ? 'Discard this photo?' : 'Discard your note?',
    message: 'It has not been saved.',
  });
  const draftCreation = useDiaryMutation({
    failureTitle: 'Could not save this photo',
    async write({ database, userId }, { mealId, path, capturedAt }: CapturedPhoto) {
      const draft = buildMeal(mealId, capturedAt, {
        userId,
        inputMethod: 'photo',
        photoUri: path,
        transcript: note.trim() || null,
        pendingAnalysis: 'image',
      });
      await storeMeal(database, draft);
      return draft;
    },
    onSuccess(draft) {
      disableGuard();
      router.replace(getDraftRoute(draft));
    },
  });

  if (photo) {
    return (
      <PhotoPreview
        uri={persistentFiles.getUri(photo.path)}
        note={note}
        onChangeNote={setNote}
        onRetake={discardPhoto}
        onSend={() => draftCreation.mutate(photo)}
      />
    );
  }
  if (permission === 'refused') {
    return (
      <PermissionRefusedScreen
        title="Photo"
        permission="camera"
        message="Farro needs the camera to photograph your meal. Allow it in Settings, or choose a photo you already have."
        alternative={{
          label: 'Choose from library',
          isLoading: isCapturing,
          onPress: () => capturePhoto(photos.pickPhoto),
        }}
      />
    );
  }
  return (
    <PhotoCamera
      hasPermission={permission === 'granted'}
      isCapturing={isCapturing}
      onCapture={capturePhoto}
    />
  );
}
