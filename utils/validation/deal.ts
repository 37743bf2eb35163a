import { object, type Schema, string } from 'yup';

import { DEAL_STAGES, PROPERTY_STATUSES } from '@/constants/records';
import { t } from '@/locales';
import type { PropertyStatus } from '@/types/records';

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

export const dealPriceSchema = dealSchema.pick(['value']);

export function createCloseDealSchema(options: {
  requiresReason: boolean;
  requiresPropertyStatus: boolean;
}): Schema<{ reason: string; propertyStatus: PropertyStatus | null }> {
  const statusSchema = string().oneOf(PROPERTY_STATUSES).defined().nullable();
  return object({
    reason: options.requiresReason
      ? shortTextSchema.required(t('deals.close.reasonRequired'))
      : shortTextSchema,
    propertyStatus: options.requiresPropertyStatus
      ? statusSchema.required(t('deals.close.propertyStatusRequired'))
      : statusSchema,
  });
}
