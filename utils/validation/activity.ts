import { type InferType, object, string } from 'yup';

import { CALL_OUTCOMES } from '@/constants/activities';
import { t } from '@/locales';
import type { FormPrefill } from '@/types/quickAdd';
import type { Activity } from '@/types/records';

import { followUpSchema, longTextSchema } from './fields';

const optionalIdSchema = string().defined().nullable();

export const noteSchema = object({
  body: longTextSchema.required(t('activity.note.bodyRequired')),
  person_id: optionalIdSchema.test(
    'subject',
    t('activity.note.subjectRequired'),
    (personId, { parent }) => Boolean(personId ?? parent.property_id ?? parent.deal_id),
  ),
  property_id: optionalIdSchema,
  deal_id: optionalIdSchema,
});

export const callSchema = object({
  call_outcome: string().required(t('activity.call.outcomeRequired')).oneOf(CALL_OUTCOMES),
  body: longTextSchema,
  followUp: followUpSchema,
});

export type NoteValues = InferType<typeof noteSchema>;
export type CallValues = InferType<typeof callSchema>;

export function buildNoteValues(note: Activity | null, prefill: FormPrefill): NoteValues {
  if (note) {
    const { person_id, property_id, deal_id } = note;
    return { body: note.body ?? '', person_id, property_id, deal_id };
  }
  if (prefill.source?.type === 'deal') {
    return { body: '', person_id: null, property_id: null, deal_id: prefill.source.id };
  }
  return {
    body: '',
    person_id: prefill.personId ?? null,
    property_id: prefill.propertyId ?? null,
    deal_id: null,
  };
}
