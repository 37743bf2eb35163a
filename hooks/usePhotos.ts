import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAgencySession } from '@/context/SessionContext';
import { loadPhotoUri } from '@/services/photoFiles.service';
import { listPropertyPhotos, PHOTO_TABLES, type PropertyPhoto } from '@/services/photos.service';
import {
  listUploadGroups,
  type UploadGroup,
  type UploadState,
} from '@/services/photoUploads.service';
import { uploadProgress } from '@/services/sync/uploadPhotos';
import type { PhotoSize } from '@/types/device/photos';

import { useLocalQuery } from './useLocalQuery';
import { useSyncStatus } from './useSync';

/** A failed download is tried again after the next successful sync. */
export function usePhotoUriQuery(photoId: string, size: PhotoSize): UseQueryResult<string> {
  const session = useAgencySession();
  const query = useLocalQuery({
    key: ['photos', 'uri', photoId, size],
    tables: ['photo_uploads'],
    read: () => loadPhotoUri(session, photoId, size),
  });

  const { isError, refetch } = query;
  useEffect(
    () => (isError ? session.events.syncCompleted.subscribe(() => void refetch()) : undefined),
    [session, isError, refetch],
  );
  return query;
}

export function usePropertyPhotosQuery(propertyId: string): UseQueryResult<PropertyPhoto[]> {
  return useLocalQuery({
    key: ['photos', 'property', propertyId],
    tables: PHOTO_TABLES,
    read: (reader) => listPropertyPhotos(reader, propertyId),
  });
}

export function useUploadGroups(state: UploadState): UploadGroup[] {
  const query = useLocalQuery({
    key: ['photos', 'uploadGroups', state],
    tables: ['photo_uploads', 'properties'],
    read: (reader) => listUploadGroups(reader, state),
  });
  return query.data ?? [];
}

/** Returns the progress, from 0 to 1, of whichever of `photoIds` is being sent, or null. */
export function useUploadFraction(photoIds: string[]): number | null {
  const isOffline = useSyncStatus((status) => status.isOffline);
  return useStore(uploadProgress, ({ photoId, fraction }) =>
    !isOffline && photoId !== null && photoIds.includes(photoId) ? fraction : null,
  );
}
