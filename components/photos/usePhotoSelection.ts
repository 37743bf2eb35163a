import { useState } from 'react';

import type { PropertyPhoto } from '@/services/photos.service';

interface Selection {
  photoId: string;
  index: number;
  /** The photo that was selected until it was deleted. Undo selects it again. */
  deletedPhotoId?: string;
}

/** The selection follows its photo when it moves, and keeps its index when the photo is deleted. */
function updateSelection(selection: Selection, photoIds: string[]): Selection {
  const { photoId, deletedPhotoId } = selection;
  if (deletedPhotoId && photoIds.includes(deletedPhotoId)) {
    return { photoId: deletedPhotoId, index: photoIds.indexOf(deletedPhotoId) };
  }
  if (!photoIds.includes(photoId)) {
    const index = Math.min(selection.index, photoIds.length - 1);
    return { photoId: photoIds[index], index, deletedPhotoId: photoId };
  }
  const index = photoIds.indexOf(photoId);
  return index === selection.index ? selection : { ...selection, index };
}

/** Returns the selected index in `photos`, which must not be empty, and its setter. */
export function usePhotoSelection(
  photos: PropertyPhoto[],
  initialPhotoId?: string,
): [number, (index: number) => void] {
  const photoIds = photos.map((photo) => photo.id);
  const [storedSelection, setSelection] = useState<Selection>({
    photoId: initialPhotoId || photoIds[0],
    index: 0,
  });

  const selection = updateSelection(storedSelection, photoIds);
  if (selection !== storedSelection) {
    setSelection(selection);
  }
  return [selection.index, (index) => setSelection({ photoId: photoIds[index], index })];
}
