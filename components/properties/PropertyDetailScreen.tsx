import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Timeline } from '@/components/activity/Timeline';
import { DeletedNotice } from '@/components/detail/DeletedNotice';
import { RecordScreen } from '@/components/detail/RecordScreen';
import { useDeleteMenuItem } from '@/components/detail/useDeleteMenuItem';
import { PropertyMatches } from '@/components/matching/PropertyMatches';
import { AddPhotoSheet } from '@/components/photos/AddPhotoSheet';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { QuickAddButton } from '@/components/quickAdd/QuickAddButton';
import type { MenuItem } from '@/components/sheet/MenuSheet';
import { openSheet } from '@/hooks/sheetStore';
import { useAddPhotos } from '@/hooks/useAddPhotos';
import { copyText } from '@/hooks/useContactActions';
import { usePropertyMatchCount } from '@/hooks/useMatches';
import { usePropertyPhotosQuery } from '@/hooks/usePhotos';
import type { Property } from '@/types/records';
import { type DetailTab, listDetailTabs } from '@/utils/detailTabs';
import { formatPostalAddress } from '@/utils/labels';
import { getPhotoViewerPath } from '@/utils/photos';
import { buildPropertyPrefill } from '@/utils/properties';

import { GalleryLayout } from './GalleryLayout';
import { PropertyFormSheet } from './PropertyFormSheet';
import { PropertyHeader } from './PropertyHeader';
import { PropertyOverview } from './PropertyOverview';
import { PropertyStatusSheet } from './PropertyStatusSheet';

function usePropertyMenuItems(property: Property, hasPhotos: boolean): MenuItem[] {
  const { t } = useTranslation();
  const deleteItem = useDeleteMenuItem('properties', property);
  const photosItem: MenuItem = {
    label: t('photos.manage'),
    icon: 'images',
    onPress: () => router.push(getPhotoViewerPath(property.id)),
  };

  return [
    {
      label: t('properties.detail.changeStatus'),
      icon: 'flag',
      onPress: () => openSheet(<PropertyStatusSheet property={property} />),
    },
    {
      label: t('properties.detail.copyAddress'),
      icon: 'copy',
      onPress: () => copyText(formatPostalAddress(property), t('properties.detail.addressCopied')),
    },
    ...(hasPhotos ? [photosItem] : []),
    deleteItem,
  ];
}

function PropertyDetail({ property }: { property: Property }) {
  const [tab, setTab] = useState<DetailTab>('overview');
  const tabOptions = listDetailTabs(usePropertyMatchCount(property));
  const photos = usePropertyPhotosQuery(property.id).data;
  const photoCount = photos?.length ?? 0;
  const menuItems = usePropertyMenuItems(property, photoCount > 0);
  const { addPhotos, isAdding } = useAddPhotos();

  function openAddPhotoSheet(): void {
    openSheet(
      <AddPhotoSheet propertyId={property.id} photoCount={photoCount} onSelect={addPhotos} />,
    );
  }

  const editingProps = {
    menuItems,
    onEdit: () => openSheet(<PropertyFormSheet property={property} />),
  };
  return (
    <>
      <GalleryLayout
        title={property.address_line}
        {...(!property.deleted && editingProps)}
        gallery={
          photos && (
            <PhotoGallery
              photos={photos}
              isAdding={isAdding}
              onAdd={property.deleted ? undefined : openAddPhotoSheet}
            />
          )
        }
        header={<PropertyHeader property={property} onAddPhoto={openAddPhotoSheet} />}
        tabOptions={tabOptions}
        tab={tab}
        onTabChange={setTab}
      >
        <DeletedNotice table="properties" record={property} />
        {tab === 'overview' && <PropertyOverview property={property} />}
        {tab === 'activity' && <Timeline link={{ type: 'property', id: property.id }} />}
        {tab === 'matches' && <PropertyMatches property={property} />}
      </GalleryLayout>
      {!property.deleted && (
        <QuickAddButton prefill={buildPropertyPrefill(property)} isAboveBar={false} />
      )}
    </>
  );
}

export function PropertyDetailScreen() {
  return (
    <RecordScreen type="property">
      {(property) => <PropertyDetail property={property} />}
    </RecordScreen>
  );
}
