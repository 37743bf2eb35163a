import truncate from 'lodash/truncate';

import { t } from '@/locales';
import type { ImportColumn, ImportSummary, ImportTable, PreviewRow } from '@/types/imports';

import { formatBedrooms, formatLocality, formatPersonName, joinDetails } from './labels';
import { formatCount, formatPriceOrRent } from './money';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const MAX_CELL_TEXT_LENGTH = 60;
const MAX_JOINED_SAMPLES_LENGTH = 36;

/** "1 person" or "1,284 properties". */
export function formatRecordCount(table: ImportTable, count: number): string {
  return t(`dataTransfer.recordCount.${table}`, { count, total: formatCount(count) });
}

export function formatRowNumber(rowNumber: number): string {
  return t('dataTransfer.rowNumber', { number: rowNumber });
}

/** "2–5, 9, 12–13". `numbers` is in ascending order. */
export function formatNumberRanges(numbers: number[]): string {
  const starts = numbers.filter((number, index) => numbers[index - 1] !== number - 1);
  const ends = numbers.filter((number, index) => numbers[index + 1] !== number + 1);
  return starts
    .map((start, index) => (start === ends[index] ? String(start) : `${start}–${ends[index]}`))
    .join(', ');
}

function getColumnLetters(index: number): string {
  return index < 0
    ? ''
    : getColumnLetters(Math.floor(index / ALPHABET.length) - 1) + ALPHABET[index % ALPHABET.length];
}

/** The heading, or the spreadsheet's own name for a column without one: "Column AB". */
export function formatColumnName({
  heading,
  index,
}: Pick<ImportColumn, 'heading' | 'index'>): string {
  return heading || t('dataTransfer.columns.unnamed', { letters: getColumnLetters(index) });
}

export function shortenCellText(text: string): string {
  return truncate(text.replace(/\s+/g, ' '), { length: MAX_CELL_TEXT_LENGTH, omission: '…' });
}

/** Returns all of `sampleValues` if they fit one line, and otherwise the first. */
export function formatSampleValues(sampleValues: string[]): string {
  const joinedText = joinDetails(...sampleValues);
  return shortenCellText(
    joinedText.length <= MAX_JOINED_SAMPLES_LENGTH ? joinedText : sampleValues[0],
  );
}

export function describePreviewRow({ person, property, row_number: rowNumber }: PreviewRow): {
  title: string;
  subtitle?: string;
} {
  if (person) {
    const { roles = [], phones = [], emails = [], postcode } = person;
    const roleLabels = roles.map((role) => t(`records.personRole.${role}`));
    return {
      title: formatPersonName(person),
      subtitle: joinDetails(...roleLabels, ...phones, ...emails, postcode),
    };
  }
  if (property) {
    return {
      title: property.address_line,
      subtitle: joinDetails(
        formatLocality(property),
        t(`records.propertyKind.${property.kind}`),
        formatPriceOrRent(property.price, property.kind),
        formatBedrooms(property.bedrooms),
      ),
    };
  }
  return { title: formatRowNumber(rowNumber) };
}

export function formatRowProgress(summary: ImportSummary): string {
  return t('dataTransfer.progress.rows', {
    processed: formatCount(summary.processed_count),
    total: formatCount(summary.row_count),
  });
}

export function formatImportOutcome(summary: ImportSummary): string {
  return t(`dataTransfer.recent.status.${summary.status}`, {
    progress: formatRowProgress(summary),
    records: formatRecordCount(summary.table_name, summary.added_count),
    removed: formatCount(summary.removed_count),
  });
}
