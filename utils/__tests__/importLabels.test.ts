import { buildPerson, buildProperty } from '@/testing/factories';
import { buildImportSummary } from '@/testing/imports';

import {
  describePreviewRow,
  formatColumnName,
  formatImportOutcome,
  formatNumberRanges,
  formatSampleValues,
  shortenCellText,
} from '../importLabels';

const PREVIEW_ROW = { row_number: 7, outcome: 'added', person: null, property: null } as const;

describe('formatNumberRanges', () => {
  it.each([
    [[4], '4'],
    [[2, 3, 4, 5, 9, 12, 13], '2–5, 9, 12–13'],
  ])('formats %j as %s', (numbers, expected) => {
    expect(formatNumberRanges(numbers)).toBe(expected);
  });
});

describe('formatColumnName', () => {
  it.each([
    ['Mobile', 3, 'Mobile'],
    ['', 0, 'Column A'],
    ['', 25, 'Column Z'],
    ['', 26, 'Column AA'],
    ['', 499, 'Column SF'],
  ])('names heading "%s" at index %i as %s', (heading, index, expected) => {
    expect(formatColumnName({ heading, index })).toBe(expected);
  });
});

describe('shortenCellText', () => {
  it('joins the lines of a cell', () => {
    expect(shortenCellText('5 Mill Lane\r\nBath')).toBe('5 Mill Lane Bath');
  });

  it('limits a cell to 60 characters', () => {
    expect(shortenCellText('x'.repeat(200))).toHaveLength(60);
  });
});

describe('formatSampleValues', () => {
  it.each([
    [[], ''],
    [['yes', 'no'], 'yes · no'],
    [['annabel@example.com', 'thomas@example.com'], 'annabel@example.com'],
  ])('formats %j as "%s"', (sampleValues, expected) => {
    expect(formatSampleValues(sampleValues)).toBe(expected);
  });
});

describe('describePreviewRow', () => {
  it('lists a person’s roles and contact details', () => {
    const person = buildPerson({
      first_name: 'Ann',
      last_name: 'Reed',
      roles: ['vendor'],
      phones: ['07700 900123'],
      emails: [],
      postcode: 'BA1 2AB',
    });

    expect(describePreviewRow({ ...PREVIEW_ROW, person })).toEqual({
      title: 'Ann Reed',
      subtitle: 'Vendor · 07700 900123 · BA1 2AB',
    });
  });

  it('shows a let’s monthly rent', () => {
    const property = buildProperty({
      town: 'Bath',
      postcode: 'BA1 5LP',
      kind: 'let',
      price: 130_000,
      bedrooms: 2,
    });

    expect(describePreviewRow({ ...PREVIEW_ROW, property }).subtitle).toBe(
      'Bath BA1 5LP · To let · £1,300 pcm · 2 beds',
    );
  });

  it('names a skipped row by its number', () => {
    expect(describePreviewRow({ ...PREVIEW_ROW, outcome: 'skipped' })).toEqual({ title: 'Row 7' });
  });
});

describe('formatImportOutcome', () => {
  it.each([
    [{ status: 'completed', added_count: 1 }, '1 person added'],
    [{ status: 'running', processed_count: 3_000 }, 'Importing · 3,000 of 8,000 rows'],
    [{ status: 'undone', removed_count: 7_998 }, 'Undone · 7,998 of 8,000 people removed'],
    [
      { status: 'interrupted', table_name: 'properties', added_count: 1_000 },
      'Stopped after adding 1,000 properties. Import the file again to finish.',
    ],
  ] as const)('formats %j', (fields, expected) => {
    expect(formatImportOutcome(buildImportSummary(fields))).toBe(expected);
  });
});
