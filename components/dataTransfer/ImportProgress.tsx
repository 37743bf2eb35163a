import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { Spinner } from '@/components/settings/Spinner';
import { useImportProgress } from '@/hooks/useImports';
import type { ImportDraft } from '@/types/imports';
import { formatRowProgress } from '@/utils/importLabels';

import { ImportLayout } from './ImportLayout';

/** The part of the progress bar that the upload fills. The rows fill the rest. */
const UPLOAD_WEIGHT = 0.2;

interface ImportProgressProps {
  draft: ImportDraft;
  importId: string;
  uploadFraction: number;
}

export function ImportProgress({ draft, importId, uploadFraction }: ImportProgressProps) {
  const { t } = useTranslation();
  const summary = useImportProgress(importId);
  const heading = t('dataTransfer.progress.heading');
  const uploadText = t(`dataTransfer.progress.${uploadFraction < 1 ? 'sending' : 'reading'}`);
  const fraction = summary
    ? UPLOAD_WEIGHT + (1 - UPLOAD_WEIGHT) * (summary.processed_count / summary.row_count)
    : UPLOAD_WEIGHT * uploadFraction;

  return (
    <ImportLayout draft={draft} heading={heading}>
      <Card isPadded style={styles.card}>
        <View style={styles.status}>
          <Text variant="cardTitle" style={styles.statusText}>
            {summary ? formatRowProgress(summary) : uploadText}
          </Text>
          <Spinner />
        </View>
        <ProgressBar label={heading} fraction={fraction} />
        <Text variant="secondary">{t('dataTransfer.progress.hint')}</Text>
      </Card>
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  statusText: { flex: 1 },
});
