import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryResult } from '@/components/common/QueryResult';
import { Screen } from '@/components/common/Screen';
import { goBack } from '@/components/header/NavigationBar';
import { StackHeader } from '@/components/header/StackHeader';
import { usePropertyPhotosQuery } from '@/hooks/usePhotos';

import { PhotoViewer } from './PhotoViewer';

export function PhotoViewerScreen() {
  const { t } = useTranslation();
  const { propertyId = '', photoId } = useLocalSearchParams<{
    propertyId?: string;
    photoId?: string;
  }>();
  const query = usePropertyPhotosQuery(propertyId);

  if (query.data?.length) {
    return <PhotoViewer photos={query.data} initialPhotoId={photoId} />;
  }
  return (
    <Screen>
      <StackHeader title={t('photos.title')} />
      <QueryResult query={query}>
        {() => (
          <EmptyState
            icon="images-outline"
            title={t('photos.emptyTitle')}
            message={t('photos.emptyMessage')}
            action={{ label: t('common.goBack'), onPress: goBack }}
          />
        )}
      </QueryResult>
    </Screen>
  );
}
