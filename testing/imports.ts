import type { ImportReport, ImportSummary } from '@/types/imports';

import { ADMIN_ID, buildPerson } from './factories';

export function buildImportReport(fields: Partial<ImportReport> = {}): ImportReport {
  const person = buildPerson({ first_name: 'Ann', last_name: 'Reed' });
  return {
    import_id: null,
    row_count: 2,
    added_count: 2,
    duplicate_count: 0,
    skipped_count: 0,
    warning_count: 0,
    warnings: [],
    skipped_rows: [],
    duplicate_row_numbers: [],
    preview: [{ row_number: 2, outcome: 'added', person, property: null }],
    columns: [
      { index: 0, heading: 'Name', field: 'full_name', sample_values: ['Ann Reed'] },
      { index: 1, heading: 'Reach on', field: 'other', sample_values: ['07700 900123'] },
      { index: 2, heading: 'Fax', field: 'other', sample_values: [] },
    ],
    available_fields: ['full_name', 'phones', 'other', 'ignore'],
    has_required_column: true,
    header_row_number: 1,
    sheet_name: null,
    sheet_names: [],
    ...fields,
  };
}

export function buildImportSummary(fields: Partial<ImportSummary> = {}): ImportSummary {
  return {
    id: 'import-1',
    table_name: 'people',
    file_name: 'Contacts.csv',
    status: 'completed',
    created_at: '2027-01-14T09:30:00Z',
    created_by_id: ADMIN_ID,
    row_count: 8_000,
    processed_count: 8_000,
    added_count: 8_000,
    duplicate_count: 0,
    skipped_count: 0,
    warning_count: 0,
    removed_count: 0,
    ...fields,
  };
}
