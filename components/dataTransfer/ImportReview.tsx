import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { DetailTabs } from '@/components/detail/DetailTabs';
import { useImportPreviewQuery } from '@/hooks/useImports';
import { useSyncStatus } from '@/hooks/useSync';
import type { ImportDraft, ImportOptions } from '@/types/imports';
import { formatRecordCount } from '@/utils/importLabels';

import { ColumnsSection } from './ColumnsSection';
import { FindingsSection } from './FindingsSection';
import { ImportCounts } from './ImportCounts';
import { getImportErrorMessage } from './importErrors';
import { ImportLayout } from './ImportLayout';
import { ImportOptionsCard } from './ImportOptionsCard';
import { PreviewSection } from './PreviewSection';
import { ReviewFallback } from './ReviewFallback';

const REVIEW_TABS = ['columns', 'preview', 'findings'] as const;

interface ImportReviewProps {
  draft: ImportDraft;
  /** Why the previous attempt failed. */
  importError: Error | null;
  onChangeOptions: (changes: Partial<ImportOptions>) => void;
  onImport: () => void;
  onClose: () => void;
}

export function ImportReview({
  draft,
  importError,
  onChangeOptions,
  onImport,
  onClose,
}: ImportReviewProps) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof REVIEW_TABS)[number]>('columns');
  const isOffline = useSyncStatus((status) => status.isOffline);
  const { data: report, error, isFetching, refetch } = useImportPreviewQuery(draft);
  const errorNotice = importError && (
    <Notice hue="red" icon="alert-circle-outline" message={getImportErrorMessage(importError)} />
  );

  function getButtonLabel(addedCount: number): string {
    if (isOffline) {
      return t('settings.signalRequired');
    }
    if (isFetching) {
      return t('dataTransfer.review.checking');
    }
    return addedCount === 0
      ? t('dataTransfer.review.nothingNew')
      : t('dataTransfer.review.start', { records: formatRecordCount(draft.table, addedCount) });
  }

  if (!report) {
    return (
      <ImportLayout draft={draft} heading={t('dataTransfer.review.heading')}>
        {errorNotice}
        <ReviewFallback error={error} onRetry={refetch} onClose={onClose} />
      </ImportLayout>
    );
  }
  return (
    <ImportLayout
      draft={draft}
      heading={t('dataTransfer.review.heading')}
      rowCount={report.row_count}
      selectedTab={tab}
      tabs={
        <DetailTabs
          options={REVIEW_TABS.map((value) => ({ value, label: t(`dataTransfer.${value}.tab`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      footer={
        <Button
          label={getButtonLabel(report.added_count)}
          isBusy={isFetching}
          isDisabled={isOffline || report.added_count === 0}
          onPress={onImport}
        />
      }
    >
      {errorNotice}
      {report.has_required_column ? (
        <ImportCounts report={report} />
      ) : (
        <Notice message={t(`dataTransfer.review.columnMissing.${draft.table}`)} />
      )}
      {tab === 'columns' && (
        <>
          <ImportOptionsCard draft={draft} report={report} onChange={onChangeOptions} />
          <ColumnsSection
            report={report}
            mapping={draft.options.mapping}
            onChange={(mapping) => onChangeOptions({ mapping })}
          />
        </>
      )}
      {tab === 'preview' && <PreviewSection report={report} />}
      {tab === 'findings' && <FindingsSection report={report} />}
    </ImportLayout>
  );
}
