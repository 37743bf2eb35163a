import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAgencySession } from '@/context/SessionContext';
import { showToast } from '@/hooks/toast';
import { addSelection } from '@/hooks/useAddPhotos';
import { t } from '@/locales';
import { startPhotoUploads } from '@/services/sync/startPhotoUploads';

function showRefusalToast(refusedCount: number): void {
  showToast({
    tone: 'error',
    message: t('photos.failed.summary', { count: refusedCount }),
    action: { label: t('photos.failed.review'), onPress: () => router.navigate('/sync') },
  });
}

/** Runs the upload queue while a member is signed in. */
export function PhotoUploadCoordinator() {
  const session = useAgencySession();

  useEffect(() => startPhotoUploads(session, showRefusalToast), [session]);

  useEffect(() => {
    const { photoDevice, reportError } = session.dependencies;
    photoDevice
      .recoverSelection()
      .then((selection) => selection && addSelection(session, selection))
      .catch(reportError);
  }, [session]);

  return null;
}
