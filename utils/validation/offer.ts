import { object, string } from 'yup';

import { RIVAL_DECISIONS } from '@/constants/deals';
import { BUYER_POSITIONS } from '@/constants/records';
import { t } from '@/locales';

import { applicantIdSchema } from './deal';
import { longTextSchema, poundsSchema } from './fields';
import { parsePounds } from '../money';

export const offerSchema = object({
  applicant_id: applicantIdSchema,
  amount: poundsSchema
    .required(t('offers.form.amountRequired'))
    .test('positive', t('offers.form.amountRequired'), (text) => parsePounds(text) !== 0),
  buyer_position: string().oneOf(BUYER_POSITIONS).defined().nullable(),
  conditions: longTextSchema,
});

const rivalDecisionSchema = string()
  .oneOf(RIVAL_DECISIONS)
  .required(t('offers.accept.decisionRequired'));

/** Requires a decision under each of `rivalDealIds`. */
export function createRivalDecisionsSchema(rivalDealIds: string[]) {
  return object(Object.fromEntries(rivalDealIds.map((id) => [id, rivalDecisionSchema])));
}
