import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { type MenuItem, MenuSheet } from '@/components/sheet/MenuSheet';
import { MAX_PHOTOS_PER_PROPERTY } from '@/constants/limits';
import type { PickerRequest } from '@/types/device/photos';
import { getPhotoViewerPath } from '@/utils/photos';

interface AddPhotoSheetProps {
  propertyId: string;
  photoCount: number;
  onSelect: (request: PickerRequest) => void;
}

export function AddPhotoSheet({ propertyId, photoCount, onSelect }: AddPhotoSheetProps) {
  const { t } = useTranslation();
  const selectionLimit = MAX_PHOTOS_PER_PROPERTY - photoCount;

  if (selectionLimit <= 0) {
    const manageItem: MenuItem = {
      label: t('photos.manage'),
      description: t('photos.makeRoom'),
      icon: 'images',
      onPress: () => router.push(getPhotoViewerPath(propertyId)),
    };
    return (
      <MenuSheet
        title={t('photos.addTitle')}
        subtitle={t('photos.limit', { max: MAX_PHOTOS_PER_PROPERTY })}
        items={[manageItem]}
      />
    );
  }

  const items: MenuItem[] = [
    {
      label: t('photos.camera'),
      icon: 'camera',
      onPress: () => onSelect({ propertyId, selectionLimit, source: 'camera' }),
    },
    {
      label: t('photos.gallery'),
      icon: 'images',
      onPress: () => onSelect({ propertyId, selectionLimit, source: 'gallery' }),
    },
  ];
  return (
    <MenuSheet
      title={t('photos.addTitle')}
      subtitle={t('photos.remaining', { count: selectionLimit })}
      items={items}
    />
  );
}
