import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { ExportRow } from '@/components/dataTransfer/ExportRow';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { useToday } from '@/hooks/useClock';
import { useExporter } from '@/hooks/useExporter';
import { useCurrentMember } from '@/hooks/useMembers';
import { useSyncStatus } from '@/hooks/useSync';
import { getPersonTarget } from '@/services/exports.service';
import type { Person } from '@/types/records';
import { formatDayAndTime } from '@/utils/dates';

import { ConsentRow } from './ConsentRow';
import { EraseRow } from './EraseRow';

interface PersonPrivacySectionProps {
  person: Person;
}

function ErasureCard({ erasedAt }: { erasedAt: string }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <RowCard>
      <SettingsRow
        icon="shield-checkmark"
        hue="slate"
        title={t('privacy.erasedTitle')}
        subtitle={formatDayAndTime(erasedAt, today)}
      />
    </RowCard>
  );
}

function PrivacyActions({ person }: PersonPrivacySectionProps) {
  const { t } = useTranslation();
  const exporter = useExporter();
  const isAdmin = useCurrentMember().role === 'admin';
  const isOffline = useSyncStatus((status) => status.isOffline);

  return (
    <RowCard>
      <ConsentRow person={person} />
      {isAdmin && (
        <ExportRow
          icon="document-text"
          hue="indigo"
          title={t('privacy.export.title')}
          subtitle={t(isOffline ? 'settings.signalRequired' : 'privacy.export.hint')}
          aria-label={t('privacy.export.title')}
          target={getPersonTarget(person.id)}
          exporter={exporter}
        />
      )}
      {isAdmin && <EraseRow person={person} isOffline={isOffline} />}
    </RowCard>
  );
}

export function PersonPrivacySection({ person }: PersonPrivacySectionProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('privacy.title')}>
      {person.erased_at ? (
        <ErasureCard erasedAt={person.erased_at} />
      ) : (
        <PrivacyActions person={person} />
      )}
    </Section>
  );
}
