import { object, string } from 'yup';

import { INTEREST_LEVELS, PRICE_OPINIONS } from '@/constants/feedback';
import { t } from '@/locales';

import { followUpSchema, longTextSchema } from './fields';

export const feedbackSchema = object({
  person_id: string().nullable().defined(),
  interest: string().oneOf(INTEREST_LEVELS).required(t('feedback.form.interestRequired')),
  price_opinion: string().oneOf(PRICE_OPINIONS).nullable().defined(),
  vendor_comment: longTextSchema,
  private_note: longTextSchema,
  followUp: followUpSchema,
});
