import { useEffect, useState } from 'react';

import { findMeal } from '@/db/mealRepository';
import { getMediaPath } from '@/features/meals/mediaFiles';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesContext';

export interface CapturedPhoto {
  mealId: string;
  /** The downscaled photo in `persistentFiles`. */
  path: string;
  capturedAt: Date;
}

/** Resolves to the URI of a temporary file, or to null when the user cancels. */
export type PhotoSource = () => Promise<string | null>;

interface PhotoCapture {
  photo: CapturedPhoto | null;
  isCapturing: boolean;
  capturePhoto: (source: PhotoSource) => void;
  discardPhoto: () => void;
}

/** Holds one downscaled photo. Its file is deleted afterwards, unless a draft was stored with it. */
export function usePhotoCapture(): PhotoCapture {
  const { photos, persistentFiles, deleteTemporaryFile, createId, showDialog } = useServices();
  const { database, userId } = useDiary();
  const [photo, setPhoto] = useState<CapturedPhoto | null>(null);

  useEffect(() => {
    if (!photo) return;
    return () => {
      findMeal(database, photo.mealId)
        .then((draft) => (draft ? undefined : persistentFiles.deleteFile(photo.path)))
        // The file is then an orphan, which the next launch deletes.
        .catch(() => undefined);
    };
  }, [photo, database, persistentFiles]);

  async function storePhoto(originalUri: string): Promise<CapturedPhoto> {
    const mealId = createId();
    const path = getMediaPath(userId, mealId, 'jpg');
    try {
      await persistentFiles.moveFile(await photos.downscalePhoto(originalUri), path);
    } finally {
      deleteTemporaryFile(originalUri);
    }
    return { mealId, path, capturedAt: new Date() };
  }

  const capture = useExclusiveMutation({
    async mutationFn(source: PhotoSource) {
      const originalUri = await source();
      if (originalUri !== null) setPhoto(await storePhoto(originalUri));
    },
    onError: () =>
      showDialog(
        'Could not use this photo',
        'Check that your phone has free space, then try again or choose another photo.',
      ),
  });

  return {
    photo,
    isCapturing: capture.isPending,
    capturePhoto: capture.mutate,
    discardPhoto: () => setPhoto(null),
  };
}
