import { useTranslation } from 'react-i18next';

import { Card, RowCard } from '@/components/common/Card';
import { QueryResult } from '@/components/common/QueryResult';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { Spinner } from '@/components/settings/Spinner';
import type { Emblem } from '@/constants/records';
import { useToday } from '@/hooks/useClock';
import { useImportProgress, useRecentImportsQuery } from '@/hooks/useImports';
import { useMemberNames } from '@/hooks/useMembers';
import type { ImportSummary } from '@/types/imports';
import { formatDayAndTime } from '@/utils/dates';
import { formatImportOutcome } from '@/utils/importLabels';
import { joinDetails } from '@/utils/labels';

import { useUndoImport } from './useUndoImport';

const STATUS_EMBLEMS: Record<ImportSummary['status'], Emblem> = {
  running: { icon: 'cloud-upload', hue: 'blue' },
  completed: { icon: 'checkmark-circle', hue: 'green' },
  interrupted: { icon: 'warning', hue: 'amber' },
  undone: { icon: 'arrow-undo', hue: 'slate' },
};

function RecentImportRow({ listedSummary }: { listedSummary: ImportSummary }) {
  const { t } = useTranslation();
  const today = useToday();
  const getMemberName = useMemberNames();
  const summary =
    useImportProgress(listedSummary.id, listedSummary.status === 'running') ?? listedSummary;
  const { isUndoing, requestUndo } = useUndoImport(summary.table_name);

  const remainingCount = summary.added_count - summary.removed_count;
  const isBusy = isUndoing || summary.status === 'running';
  const authorship = joinDetails(
    formatDayAndTime(summary.created_at, today),
    getMemberName(summary.created_by_id),
  );

  return (
    <SettingsRow
      {...STATUS_EMBLEMS[summary.status]}
      title={summary.file_name}
      subtitle={`${formatImportOutcome(summary)}\n${authorship}`}
      trailing={isBusy && <Spinner />}
      control={
        !isBusy &&
        remainingCount > 0 && (
          <TextLink
            label={t('common.undo')}
            aria-label={t('dataTransfer.undo.action', { name: summary.file_name })}
            isCompact
            onPress={() => requestUndo(summary.id, remainingCount)}
          />
        )
      }
    />
  );
}

export function RecentImportsSection() {
  const { t } = useTranslation();
  const query = useRecentImportsQuery();

  return (
    <Section title={t('dataTransfer.recent.title')}>
      <QueryResult query={query} skeletonRowCount={1}>
        {(summaries) =>
          summaries.length === 0 ? (
            <Card isPadded>
              <Text variant="secondary">{t('dataTransfer.recent.empty')}</Text>
            </Card>
          ) : (
            <RowCard>
              {summaries.map((summary) => (
                <RecentImportRow key={summary.id} listedSummary={summary} />
              ))}
            </RowCard>
          )
        }
      </QueryResult>
    </Section>
  );
}
