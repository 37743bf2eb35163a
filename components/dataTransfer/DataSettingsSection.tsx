import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { SettingsRow } from '@/components/settings/SettingsRow';

export function DataSettingsSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('dataTransfer.title')}>
      <RowCard>
        <SettingsRow
          icon="cloud-upload"
          hue="green"
          title={t('dataTransfer.import.title')}
          subtitle={t('dataTransfer.import.hint')}
          onPress={() => router.navigate('/settings/import')}
        />
        <SettingsRow
          icon="cloud-download"
          hue="indigo"
          title={t('dataTransfer.export.title')}
          subtitle={t('dataTransfer.export.hint')}
          onPress={() => router.navigate('/settings/export')}
        />
      </RowCard>
    </Section>
  );
}
