import { t } from '@/locales';

import { formatDate } from './dates';
import { formatPoundsInput } from './money';

const MONEY_FIELD_PATTERN = /^(value|amount)$|price$/;

const CHOICE_LABEL_KEYS = {
  type: ['records.appointmentType', 'sync.values.activityType'],
  status: ['records.propertyStatus', 'records.appointmentStatus', 'offers.status'],
  stage: ['records.stage'],
  kind: ['records.propertyKind'],
  roles: ['records.personRole'],
  buyer_position: ['records.buyerPosition'],
  requirement_kind: ['matching.requirements.kind'],
  marketing_consent: ['privacy.consent.label'],
  valuation_outcome: ['valuations.outcome'],
  call_outcome: ['activity.call.outcome'],
  interest: ['feedback.interest'],
  price_opinion: ['feedback.priceOpinion'],
} as const;

function isChoiceField(field: string): field is keyof typeof CHOICE_LABEL_KEYS {
  return field in CHOICE_LABEL_KEYS;
}

/** Returns a stored value in the user's words, or "" if it is blank. */
export function formatFieldValue(
  field: string,
  value: unknown,
  referenceNames: Record<string, string>,
): string {
  if (Array.isArray(value)) {
    return value.map((item) => formatFieldValue(field, item, referenceNames)).join(', ');
  }
  if (typeof value === 'boolean') {
    return value ? t('sync.values.yes') : t('sync.values.no');
  }
  if (typeof value === 'number') {
    return MONEY_FIELD_PATTERN.test(field) ? `£${formatPoundsInput(value) || 0}` : String(value);
  }
  if (typeof value !== 'string') {
    return '';
  }
  if (field.endsWith('_at')) {
    return formatDate(value, 'ddd D MMM YYYY, HH:mm');
  }
  if (/_ids?$/.test(field)) {
    return referenceNames[value] || t('sync.values.missingRecord');
  }
  return isChoiceField(field) ? getChoiceLabel(field, value) : value;
}

/** A newer server can send a choice that this version has no label for. */
function getChoiceLabel(field: keyof typeof CHOICE_LABEL_KEYS, choice: string): string {
  const keys = CHOICE_LABEL_KEYS[field].map((key): string => `${key}.${choice}`);
  return t(keys, { defaultValue: choice });
}
