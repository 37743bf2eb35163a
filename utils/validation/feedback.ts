import { object, string } from 'yup';

import { INTEREST_LEVELS, PRICE_OPINIONS } from '@/constants/feedback';
import { t } from '@/locales';

import { longTextSchema } from './fields';
import { FOLLOW_UP_CHOICES } from '../followUps';

export const followUpSchema = string().oneOf(FOLLOW_UP_CHOICES).nullable().defined();

export const feedbackSchema = object({
  person_id: string().nullable().defined(),
  interest: string().oneOf(INTEREST_LEVELS).required(t('feedback.form.interestRequired')),
  price_opinion: string().oneOf(PRICE_OPINIONS).nullable().defined(),
  vendor_comment: longTextSchema,
  private_note: longTextSchema,
  followUp: followUpSchema,
});
