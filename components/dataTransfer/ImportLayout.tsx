import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { DetailLayout } from '@/components/detail/DetailLayout';
import type { ImportDraft } from '@/types/imports';
import { joinDetails } from '@/utils/labels';
import { formatCount } from '@/utils/money';

interface ImportLayoutProps extends Pick<
  ComponentProps<typeof DetailLayout>,
  'tabs' | 'selectedTab' | 'footer' | 'children'
> {
  draft: ImportDraft;
  heading: string;
  rowCount?: number;
}

export function ImportLayout({ draft, heading, rowCount, ...layoutProps }: ImportLayoutProps) {
  const { t } = useTranslation();
  const fileDetails = joinDetails(
    draft.file.name,
    rowCount !== undefined &&
      t('dataTransfer.rowCount', { count: rowCount, total: formatCount(rowCount) }),
  );

  return (
    <Screen>
      <DetailLayout
        title={t(`dataTransfer.import.action.${draft.table}`)}
        header={
          <View aria-live="polite">
            <Text role="heading" variant="title" color="headerText" isCompact>
              {heading}
            </Text>
            <Text variant="secondary" color="headerSecondaryText" isCompact>
              {fileDetails}
            </Text>
          </View>
        }
        {...layoutProps}
      />
    </Screen>
  );
}
