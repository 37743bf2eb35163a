import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { LINK_TABLES } from '@/constants/records';
import { SIZES } from '@/constants/theme';
import { openSheet } from '@/hooks/sheetStore';
import { useRecordQuery } from '@/hooks/useLocalQuery';
import type { FormPrefill } from '@/types/quickAdd';
import type { RecordLink } from '@/types/records';

import { CallFormSheet } from './CallFormSheet';
import { NoteFormSheet } from './NoteFormSheet';

/** Renders nothing for a deleted record, an erased person or an erased applicant's deal. */
export function TimelineActions({ link }: { link: RecordLink }) {
  const { t } = useTranslation();
  const table = LINK_TABLES[link.type];
  const record = useRecordQuery(table, link.id).data;
  const personId = link.type === 'person' ? link.id : null;
  const subjectId = record && 'applicant_id' in record ? record.applicant_id : personId;
  const subject = useRecordQuery('people', subjectId).data;

  if (!record || record.deleted || subject?.erased_at) {
    return null;
  }
  const prefill: FormPrefill = {
    source: { ...link, name: t(`records.table.${table}`) },
    personId,
    propertyId: link.type === 'property' ? link.id : null,
  };

  return (
    <View style={styles.row}>
      <Button
        label={t('activity.timeline.addNote')}
        icon="create-outline"
        variant="secondary"
        style={styles.button}
        onPress={() => openSheet(<NoteFormSheet prefill={prefill} />)}
      />
      {personId !== null && (
        <Button
          label={t('activity.timeline.logCall')}
          icon="call-outline"
          variant="secondary"
          style={styles.button}
          onPress={() => openSheet(<CallFormSheet subject={{ personId }} />)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SIZES.cardGap },
  button: { flexGrow: 1, minHeight: SIZES.touchTarget },
});
