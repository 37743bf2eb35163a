import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { TileButton } from '@/components/common/TileButton';
import { MAX_IMPORT_BYTES } from '@/constants/limits';
import { TABLE_EMBLEMS } from '@/constants/records';
import { SIZES } from '@/constants/theme';
import { useAgencySession } from '@/context/SessionContext';
import { showErrorToast } from '@/hooks/toast';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import type { ImportDraft, ImportOptions, ImportTable } from '@/types/imports';
import { formatFileSize } from '@/utils/fileSizes';

const IMPORT_TABLES: ImportTable[] = ['people', 'properties'];
const TIP_KEYS = ['review', 'duplicates', 'order'] as const;
const DEFAULT_OPTIONS: ImportOptions = {
  mapping: {},
  default_kind: 'sale',
  default_status: 'draft',
};

export function FileChooser({ onPick }: { onPick: (draft: ImportDraft) => void }) {
  const { t } = useTranslation();
  const { fileTransfer } = useAgencySession().dependencies;
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);

  async function pickFile(table: ImportTable): Promise<void> {
    setRefusalMessage(null);
    const file = await fileTransfer.pickSpreadsheet();
    if (file?.byteCount && file.byteCount > MAX_IMPORT_BYTES) {
      setRefusalMessage(
        t('dataTransfer.import.fileTooLarge', {
          size: formatFileSize(file.byteCount),
          limit: formatFileSize(MAX_IMPORT_BYTES),
        }),
      );
    } else if (file) {
      onPick({ table, file, options: DEFAULT_OPTIONS });
    }
  }

  const picking = useExclusiveMutation({
    mutationFn: pickFile,
    onError: (error) => showErrorToast(error),
  });

  return (
    <Card isPadded style={styles.card}>
      <View style={styles.introduction}>
        <Text role="heading" variant="price">
          {t('dataTransfer.import.heading')}
        </Text>
        <Text variant="secondary">{t('dataTransfer.import.formats')}</Text>
      </View>
      <View style={styles.row}>
        {IMPORT_TABLES.map((table) => (
          <TileButton
            key={table}
            {...TABLE_EMBLEMS[table]}
            label={t(`dataTransfer.import.action.${table}`)}
            onPress={() => picking.runMutation(table)}
          />
        ))}
      </View>
      {refusalMessage && <Notice hue="red" icon="alert-circle-outline" message={refusalMessage} />}
      <View style={styles.tips}>
        {TIP_KEYS.map((tipKey) => (
          <View key={tipKey} style={styles.row}>
            <Icon name="checkmark-circle" hue="green" size={17} isInline />
            <Text variant="secondary" style={styles.tip}>
              {t(`dataTransfer.import.tips.${tipKey}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SIZES.gutter },
  introduction: { gap: 3 },
  row: { flexDirection: 'row', gap: SIZES.cardGap },
  tips: { gap: 6 },
  tip: { flex: 1 },
});
