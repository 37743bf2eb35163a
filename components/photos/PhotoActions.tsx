import { useTranslation } from 'react-i18next';

import { ActionRow, type HeaderAction } from '@/components/detail/ActionRow';
import { goBack } from '@/components/header/NavigationBar';
import { MAX_PHOTOS_PER_PROPERTY } from '@/constants/limits';
import { showToast } from '@/hooks/toast';
import { useWrite } from '@/hooks/useWrite';
import {
  deletePhoto,
  movePhoto,
  type PropertyPhoto,
  restorePhoto,
  setCoverPhoto,
} from '@/services/photos.service';

interface PhotoActionsProps {
  photo: PropertyPhoto;
  isFirst: boolean;
  isLast: boolean;
}

export function PhotoActions({ photo, isFirst, isLast }: PhotoActionsProps) {
  const { t } = useTranslation();
  const runWrite = useWrite();

  async function undoDelete(): Promise<void> {
    const write = await runWrite((writer) => restorePhoto(writer, photo));
    if (write?.value === false) {
      showToast({ tone: 'warning', message: t('photos.limit', { max: MAX_PHOTOS_PER_PROPERTY }) });
    }
  }

  async function handleDelete(): Promise<void> {
    // The generic Undo reverses only synced changes, and a queued photo has none.
    const write = await runWrite((writer) => deletePhoto(writer, photo), {
      message: t('common.recordDeleted', { name: t('records.table.photos') }),
      action: { label: t('common.undo'), onPress: undoDelete },
    });
    if (write && isFirst && isLast) {
      goBack();
    }
  }

  const actions: HeaderAction[] = [
    {
      label: t('photos.setCover'),
      icon: 'star',
      hue: 'amber',
      isDisabled: isFirst,
      onPress: () => runWrite((writer) => setCoverPhoto(writer, photo)),
    },
    {
      label: t('photos.moveEarlier'),
      icon: 'arrow-back-circle',
      hue: 'blue',
      isDisabled: isFirst,
      onPress: () => runWrite((writer) => movePhoto(writer, photo, -1)),
    },
    {
      label: t('photos.moveLater'),
      icon: 'arrow-forward-circle',
      hue: 'blue',
      isDisabled: isLast,
      onPress: () => runWrite((writer) => movePhoto(writer, photo, 1)),
    },
    { label: t('common.delete'), icon: 'trash', hue: 'red', onPress: handleDelete },
  ];
  return <ActionRow actions={actions} />;
}
