import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAgencySession } from '@/context/SessionContext';
import { loadPhotoUri } from '@/services/photoFiles.service';
import type { PhotoSize } from '@/types/device/photos';

import { useLocalQuery } from './useLocalQuery';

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
