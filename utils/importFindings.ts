import groupBy from 'lodash/groupBy';

import { t } from '@/locales';
import type { ImportReport } from '@/types/imports';

import {
  formatColumnName,
  formatNumberRanges,
  formatRowNumber,
  shortenCellText,
} from './importLabels';
import { joinDetails } from './labels';

/** The rows of a report that have one cause in common. */
export interface ImportFinding {
  kind: 'skipped' | 'warning' | 'duplicate';
  title: string;
  explanation: string;
  count: number;
  lines: string[];
}

function listSkipFindings(report: ImportReport): ImportFinding[] {
  return Object.values(groupBy(report.skipped_rows, 'code')).map((rows) => ({
    kind: 'skipped',
    title: t(`dataTransfer.skip.${rows[0].code}.title`),
    explanation: t(`dataTransfer.skip.${rows[0].code}.explanation`),
    count: rows.length,
    lines: rows.map((row) =>
      joinDetails(formatRowNumber(row.row_number), shortenCellText(row.value)),
    ),
  }));
}

function formatWarningLine(warning: ImportReport['warnings'][number]): string {
  const columnName = formatColumnName({ heading: warning.column, index: warning.column_index });
  return joinDetails(
    formatRowNumber(warning.row_number),
    `${columnName}: ${shortenCellText(warning.value)}`,
  );
}

function listWarningFindings(report: ImportReport): ImportFinding[] {
  return Object.values(groupBy(report.warnings, 'code')).map((warnings) => ({
    kind: 'warning',
    title: t(`dataTransfer.warning.${warnings[0].code}.title`),
    explanation: t(`dataTransfer.warning.${warnings[0].code}.explanation`),
    count: warnings.length,
    lines: warnings.map(formatWarningLine),
  }));
}

function listDuplicateFindings(report: ImportReport): ImportFinding[] {
  const rowNumbers = report.duplicate_row_numbers;
  if (rowNumbers.length === 0) {
    return [];
  }
  return [
    {
      kind: 'duplicate',
      title: t('dataTransfer.duplicate.title'),
      explanation: t('dataTransfer.duplicate.explanation'),
      count: report.duplicate_count,
      lines: [
        t('dataTransfer.duplicate.rows', {
          count: rowNumbers.length,
          ranges: formatNumberRanges(rowNumbers),
        }),
      ],
    },
  ];
}

export function listFindings(report: ImportReport): ImportFinding[] {
  return [
    ...listSkipFindings(report),
    ...listWarningFindings(report),
    ...listDuplicateFindings(report),
  ];
}

/** The server lists only the first 1,000 items of each kind. */
export function hasUnlistedRows(report: ImportReport): boolean {
  return (
    report.skipped_count > report.skipped_rows.length ||
    report.warning_count > report.warnings.length ||
    report.duplicate_count > report.duplicate_row_numbers.length
  );
}

export function formatFindingsText(findings: ImportFinding[]): string {
  return findings
    .map(({ title, explanation, lines }) => [title, explanation, ...lines].join('\n'))
    .join('\n\n');
}
