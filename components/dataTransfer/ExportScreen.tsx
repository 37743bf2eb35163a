import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { TABLE_EMBLEMS } from '@/constants/records';
import { useExporter } from '@/hooks/useExporter';
import { ARCHIVE_TARGET, getTableTarget } from '@/services/exports.service';
import type { TableName } from '@/types/records';

import { ExportRow } from './ExportRow';
import { TransferPage } from './TransferPage';

const EXPORTED_TABLES: TableName[] = [
  'people',
  'properties',
  'appointments',
  'deals',
  'offers',
  'tasks',
  'activities',
  'viewing_feedback',
  'stage_changes',
  'photos',
  'members',
];

export function ExportScreen() {
  const { t } = useTranslation();
  const exporter = useExporter();

  return (
    <TransferPage direction="export" isBusy={exporter.activeTarget !== undefined}>
      <Notice
        hue="blue"
        icon="shield-checkmark-outline"
        message={t('dataTransfer.export.notice')}
      />
      <RowCard>
        <ExportRow
          icon="archive"
          hue="indigo"
          title={t('dataTransfer.export.archive')}
          subtitle={t('dataTransfer.export.archiveHint')}
          aria-label={t('dataTransfer.export.action', { name: t('dataTransfer.export.archive') })}
          target={ARCHIVE_TARGET}
          exporter={exporter}
        />
      </RowCard>
      <Section
        title={t('dataTransfer.export.spreadsheets')}
        note={t('dataTransfer.export.spreadsheetsNote')}
      >
        <RowCard>
          {EXPORTED_TABLES.map((table) => {
            const name = t(`dataTransfer.table.${table}`);
            return (
              <ExportRow
                key={table}
                {...TABLE_EMBLEMS[table]}
                title={name}
                aria-label={t('dataTransfer.export.action', { name })}
                target={getTableTarget(table)}
                exporter={exporter}
              />
            );
          })}
        </RowCard>
      </Section>
    </TransferPage>
  );
}
