import { useState } from 'react';

import { MAX_PHOTOS_PER_PROPERTY } from '@/constants/limits';
import { useAgencySession } from '@/context/SessionContext';
import { t } from '@/locales';
import { playSuccessHaptic } from '@/services/device/haptics';
import { importImages } from '@/services/photoImport.service';
import type { AgencySession } from '@/services/session/types';
import type { ImageSelection, PickerRequest } from '@/types/device/photos';

import { requestConfirmation } from './dialogStore';
import { showErrorToast, showToast } from './toast';

const WARNING_DURATION_MS = 8_000;

/** Queues the images, and shows how many were added and why any were not. */
export async function addSelection(
  session: AgencySession,
  selection: ImageSelection,
): Promise<void> {
  const { addedCount, overLimitCount, failedCount } = await importImages(session, selection);
  const skippedCount = overLimitCount + failedCount;

  if (skippedCount > 0) {
    showToast({
      tone: 'warning',
      message: t('photos.notAdded', { count: skippedCount }),
      detail:
        overLimitCount > 0
          ? t('photos.limit', { max: MAX_PHOTOS_PER_PROPERTY })
          : t('photos.unreadable'),
      durationMs: WARNING_DURATION_MS,
    });
  } else if (addedCount > 0) {
    playSuccessHaptic();
    showToast({ message: t('photos.added', { count: addedCount }) });
  }
}

async function explainCameraPermission({ dependencies }: AgencySession): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t('photos.permission.title'),
    message: t('photos.permission.message'),
    confirmLabel: t('photos.permission.openSettings'),
    cancelLabel: t('photos.permission.notNow'),
  });
  if (isConfirmed) {
    await dependencies.systemLinks.openAppSettings();
  }
}

interface AddPhotos {
  /** Opens the camera or the gallery. It shows its own errors. */
  addPhotos: (request: PickerRequest) => Promise<void>;
  /** True while the picked images are resized. */
  isAdding: boolean;
}

export function useAddPhotos(): AddPhotos {
  const session = useAgencySession();
  const [isAdding, setIsAdding] = useState(false);

  async function addPhotos(request: PickerRequest): Promise<void> {
    const { photoDevice, reportError } = session.dependencies;
    try {
      if (request.source === 'camera' && !(await photoDevice.requestCameraPermission())) {
        await explainCameraPermission(session);
        return;
      }
      const selection = await photoDevice.pickImages(request);
      setIsAdding(true);
      await addSelection(session, selection);
    } catch (error) {
      reportError(error);
      showErrorToast(error);
    } finally {
      setIsAdding(false);
    }
  }

  return { addPhotos, isAdding };
}
