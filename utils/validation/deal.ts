import { object, string } from 'yup';

import { DEAL_STAGES } from '@/constants/records';
import { t } from '@/locales';

import { poundsSchema, shortTextSchema } from './fields';

export const applicantIdSchema = string().required(t('deals.form.applicantRequired'));

export const dealSchema = object({
  property_id: string().required(t('deals.form.propertyRequired')),
  applicant_id: applicantIdSchema,
  value: poundsSchema,
  stage: string().required().oneOf(DEAL_STAGES),
  assignee_id: string().required(),
  fall_through_reason: shortTextSchema,
});
