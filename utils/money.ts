import { t } from '@/locales';
import type { PropertyKind } from '@/types/records';

const PENCE_PER_POUND = 100;
const POUNDS_PATTERN = /^£?(\d{1,3}(?:,\d{3})+|\d+)(\.\d*)?([km])?(?:pcm)?$/;
const MULTIPLIERS: Record<string, number> = { k: 1_000, m: 1_000_000 };

/** "1,284" */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "£450,000", rounded to whole pounds. */
export function formatPounds(pence: number): string {
  return `£${formatCount(Math.round(pence / PENCE_PER_POUND))}`;
}

/** "£450,000", "£1,250 pcm" or "Price not set". */
export function formatPriceOrRent(pence: number, kind: PropertyKind): string {
  if (pence === 0) {
    return t('records.priceNotSet');
  }
  return kind === 'let'
    ? `${formatPounds(pence)} ${t('records.monthlySuffix')}`
    : formatPounds(pence);
}

/** Returns the text of a money field. It keeps any pence, so saving it changes nothing. */
export function formatPoundsInput(pence: number | null): string {
  if (!pence) {
    return '';
  }
  const pounds = formatCount(Math.floor(pence / PENCE_PER_POUND));
  const remainder = pence % PENCE_PER_POUND;
  return remainder === 0 ? pounds : `${pounds}.${String(remainder).padStart(2, '0')}`;
}

/** Reads "450000", "£450,000", "450k" or "1.2m" as pence. Returns null for anything else. */
export function parsePounds(text: string): number | null {
  const match = POUNDS_PATTERN.exec(text.toLowerCase().replace(/\s/g, ''));
  if (!match) {
    return null;
  }
  const [, wholePart, fraction = '', suffix] = match;
  // "450.000" is ambiguous: the dot may be a thousands separator.
  if (!suffix && fraction.length > '.00'.length) {
    return null;
  }
  const amount = Number(wholePart.replace(/,/g, '') + fraction);
  return Math.round(amount * (MULTIPLIERS[suffix] ?? 1) * PENCE_PER_POUND);
}
