import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/header/TabHeader';
import { QuickAddButton } from '@/components/quickAdd/QuickAddButton';

export function PipelineScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.pipeline')} subtitle={t('common.today')} />
      <QuickAddButton />
    </Screen>
  );
}
