import dataTransfer from '@/locales/en/dataTransfer.json';
import openApi from '@/server/openapi.json';
import { buildImportReport } from '@/testing/imports';

import { formatFindingsText, hasUnlistedRows, listFindings } from '../importFindings';

const PHONE_WARNING = { code: 'invalid_phone', column_index: 1, column: 'Mobile' } as const;

describe('listFindings', () => {
  it('groups warnings by cause, each with its row, column and value', () => {
    const warnings = [
      { ...PHONE_WARNING, row_number: 3, value: 'tbc' },
      { ...PHONE_WARNING, row_number: 4, value: '4.47701E+11', code: 'rounded_phone' as const },
      { ...PHONE_WARNING, row_number: 9, value: 'ask Tom' },
    ];

    expect(listFindings(buildImportReport({ warnings }))).toMatchObject([
      { title: 'Not a phone number', lines: ['Row 3 · Mobile: tbc', 'Row 9 · Mobile: ask Tom'] },
      { title: 'Phone number lost digits', lines: ['Row 4 · Mobile: 4.47701E+11'] },
    ]);
  });

  it('lists duplicates as ranges of rows', () => {
    const report = buildImportReport({ duplicate_count: 4, duplicate_row_numbers: [2, 3, 4, 8] });

    expect(listFindings(report)).toMatchObject([{ count: 4, lines: ['Rows 2–4, 8'] }]);
  });
});

describe('formatFindingsText', () => {
  it('writes the cause, the remedy and the rows', () => {
    const report = buildImportReport({
      skipped_rows: [{ row_number: 5, code: 'missing_name', value: '07700 900123' }],
    });

    expect(formatFindingsText(listFindings(report))).toBe(
      'No name\nSkipped. Add a name and import the file again.\nRow 5 · 07700 900123',
    );
  });
});

describe('hasUnlistedRows', () => {
  it.each([
    [{}, false],
    [{ skipped_count: 1 }, true],
    [{ warning_count: 1 }, true],
    [{ duplicate_count: 1 }, true],
  ])('for %j with empty lists returns %s', (counts, expected) => {
    expect(hasUnlistedRows(buildImportReport(counts))).toBe(expected);
  });
});

describe('the import texts', () => {
  it.each([
    ['WarningCode', dataTransfer.warning],
    ['SkipCode', dataTransfer.skip],
    ['ImportField', dataTransfer.field],
  ] as const)('cover every %s of the server', (schemaName, texts) => {
    expect(new Set(Object.keys(texts))).toEqual(
      new Set(openApi.components.schemas[schemaName].enum),
    );
  });
});
