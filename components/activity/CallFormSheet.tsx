import { useTranslation } from 'react-i18next';

import { FollowUpField } from '@/components/form/FollowUpField';
import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { TextField } from '@/components/form/TextField';
import { TileField } from '@/components/form/TileField';
import { useDeleteActions } from '@/components/form/useDeleteActions';
import { CALL_OUTCOME_EMBLEMS, CALL_OUTCOMES } from '@/constants/activities';
import type { CallSubject } from '@/hooks/useContactActions';
import { useRecordQuery } from '@/hooks/useLocalQuery';
import { logCall, updateCall } from '@/services/activities.service';
import type { Activity } from '@/types/records';
import { formatAddressLine, formatPersonName, joinDetails } from '@/utils/labels';
import { callSchema } from '@/utils/validation/activity';

interface CallFormSheetProps {
  subject: CallSubject;
  /** The logged call to edit. */
  call?: Activity;
}

export function CallFormSheet({ subject, call }: CallFormSheetProps) {
  const { t } = useTranslation();
  const links = {
    person_id: subject.personId,
    property_id: subject.propertyId ?? null,
    deal_id: subject.dealId ?? null,
  };
  const person = useRecordQuery('people', links.person_id).data;
  const property = useRecordQuery('properties', links.property_id).data;
  const deleteActions = useDeleteActions('activities', call, t('activity.call.deleted'));

  return (
    <RecordFormSheet
      table="activities"
      record={call ?? null}
      title={call ? t('activity.call.editTitle') : t('activity.call.newTitle')}
      subtitle={joinDetails(
        person && formatPersonName(person),
        property && formatAddressLine(property),
      )}
      submitLabel={t('activity.call.save')}
      dismissLabel={call ? undefined : t('activity.call.skip')}
      secondaryActions={deleteActions}
      schema={callSchema}
      buildValues={(record) => ({
        call_outcome: record?.call_outcome ?? null,
        body: record?.body ?? '',
        followUp: null,
      })}
      saveValues={(writer, values, loaded) =>
        loaded ? updateCall(writer, loaded, values) : logCall(writer, links, values)
      }
      feedback={{
        message: call ? t('activity.call.updated') : t('activity.call.saved'),
        canUndo: true,
      }}
    >
      <TileField
        name="call_outcome"
        label={t('activity.call.outcomeLabel')}
        options={CALL_OUTCOMES.map((value) => ({
          value,
          label: t(`activity.call.outcome.${value}`),
          ...CALL_OUTCOME_EMBLEMS[value],
        }))}
      />
      <TextField
        name="body"
        label={t('activity.call.body')}
        placeholder={t('activity.call.bodyPlaceholder')}
        autoCapitalize="sentences"
        multiline
      />
      {!call && <FollowUpField name="followUp" />}
    </RecordFormSheet>
  );
}
