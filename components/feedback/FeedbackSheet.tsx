import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';

import { AttendanceUndoListener } from '@/components/appointments/AttendanceUndoListener';
import { ChipField } from '@/components/form/ChipField';
import { CollapsedTextField } from '@/components/form/CollapsedTextField';
import { FollowUpField } from '@/components/form/FollowUpField';
import { RecordFormSheet } from '@/components/form/RecordFormSheet';
import { TextField } from '@/components/form/TextField';
import { TileField } from '@/components/form/TileField';
import { useDeleteActions } from '@/components/form/useDeleteActions';
import { INTEREST_EMBLEMS, INTEREST_LEVELS, PRICE_OPINIONS } from '@/constants/feedback';
import { saveFeedback } from '@/services/feedback.service';
import { createFollowUpTask } from '@/services/followUps.service';
import type { PersonSummary } from '@/services/people.service';
import type { PropertySummary } from '@/services/properties.service';
import type { RecordWriter } from '@/services/records/RecordWriter';
import type { Appointment, ViewingFeedback } from '@/types/records';
import { formatFollowUpTitle } from '@/utils/appointments';
import { formatPersonName, joinDetails } from '@/utils/labels';
import { feedbackSchema } from '@/utils/validation/feedback';

interface FeedbackSheetProps {
  viewing: Appointment;
  property: PropertySummary | null;
  /** The people whom the feedback can be from. */
  viewers: PersonSummary[];
  feedback?: ViewingFeedback;
}

export function FeedbackSheet({ viewing, property, viewers, feedback }: FeedbackSheetProps) {
  const { t } = useTranslation();
  const deleteActions = useDeleteActions('viewing_feedback', feedback, t('feedback.form.deleted'));
  const kind = property?.kind ?? 'sale';

  async function saveValues(
    writer: RecordWriter,
    { followUp, ...values }: InferType<typeof feedbackSchema>,
    loaded: ViewingFeedback | null,
  ): Promise<void> {
    await saveFeedback(writer, viewing, loaded, {
      ...values,
      vendor_comment: values.vendor_comment || null,
      private_note: values.private_note || null,
    });
    await createFollowUpTask(writer, {
      choice: followUp,
      title: formatFollowUpTitle('viewing', property),
      link: { type: 'appointment', id: viewing.id },
    });
  }

  return (
    <RecordFormSheet
      table="viewing_feedback"
      record={feedback ?? null}
      title={feedback ? t('feedback.edit') : t('feedback.form.title')}
      subtitle={joinDetails(
        viewers.length === 1 && formatPersonName(viewers[0]),
        property?.address_line,
      )}
      submitLabel={t('feedback.form.save')}
      dismissLabel={feedback ? undefined : t('appointments.form.skip')}
      secondaryActions={deleteActions}
      schema={feedbackSchema}
      buildValues={(record) => ({
        person_id: record?.person_id ?? viewers.at(0)?.id ?? null,
        interest: record?.interest ?? null,
        price_opinion: record?.price_opinion ?? null,
        vendor_comment: record?.vendor_comment ?? '',
        private_note: record?.private_note ?? '',
        followUp: null,
      })}
      saveValues={saveValues}
      feedback={{ message: t('feedback.form.saved') }}
    >
      <AttendanceUndoListener appointmentId={viewing.id} />
      {viewers.length > 1 && (
        <ChipField
          name="person_id"
          label={t('feedback.form.viewer')}
          options={viewers.map((viewer) => ({ value: viewer.id, label: formatPersonName(viewer) }))}
        />
      )}
      <TileField
        name="interest"
        label={t('feedback.form.interest')}
        options={INTEREST_LEVELS.map((value) => ({
          value,
          label: t(`feedback.interest.${value}`),
          ...INTEREST_EMBLEMS[value],
        }))}
      />
      <ChipField
        name="price_opinion"
        label={t(`feedback.form.priceOpinion.${kind}`)}
        options={PRICE_OPINIONS.map((value) => ({
          value,
          label: t(`feedback.priceOpinion.${value}`),
        }))}
        isOptional
      />
      <TextField name="vendor_comment" label={t(`feedback.form.comment.${kind}`)} multiline />
      <CollapsedTextField
        name="private_note"
        label={t('feedback.form.privateNote')}
        hint={t('feedback.form.privateNoteHint')}
        expandLabel={t('feedback.form.addPrivateNote')}
      />
      <FollowUpField name="followUp" />
    </RecordFormSheet>
  );
}
