import { object, string } from 'yup';

import { t } from '@/locales';

import { followUpSchema, longTextSchema, poundsSchema, shortTextSchema } from './fields';
import { parsePounds } from '../money';

export const LOSS_REASONS = ['otherAgent', 'fee', 'price', 'notProceeding', 'other'] as const;

export type LossReason = (typeof LOSS_REASONS)[number];

export const valuationResultSchema = object({
  suggested_price: poundsSchema,
  notes: longTextSchema,
  followUp: followUpSchema,
});

export const instructionSchema = object({
  property_id: string().required(t('valuations.instruction.propertyRequired')),
  price: poundsSchema.test(
    'positive',
    t('valuations.instruction.priceRequired'),
    (text) => text !== '' && parsePounds(text) !== 0,
  ),
});

export const lossSchema = object({
  reason: string().oneOf(LOSS_REASONS).required(t('valuations.loss.reasonRequired')),
  lost_reason: shortTextSchema.when('reason', {
    is: 'other',
    then: (schema) => schema.required(t('valuations.loss.otherReasonRequired')),
    // The field is hidden, so an error in it could not be seen or corrected.
    otherwise: () => string(),
  }),
});
