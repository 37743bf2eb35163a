import { screen, waitFor } from '@testing-library/react-native';

import { TAB_ROLE } from '@/constants/accessibility';
import { COLLEAGUE_ID } from '@/testing/factories';
import { buildImportReport, buildImportSummary } from '@/testing/imports';
import { pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import { buildErrorResponse, InMemoryServer } from '@/testing/server/InMemoryServer';
import { dropNextResponse } from '@/testing/sync';
import type { ImportReport, ImportSummary } from '@/types/imports';

const PATH = '/settings/import';
const IMPORT_ROUTE = 'POST /imports/people';

function renderImportScreen(report: Partial<ImportReport> = {}, summaries: ImportSummary[] = []) {
  const server = new InMemoryServer();
  server.routes['GET /imports'] = () => ({ status: 200, data: summaries });
  server.routes[IMPORT_ROUTE] = ({ params }) => ({
    status: 200,
    data: buildImportReport({ ...report, import_id: params?.dry_run ? null : 'import-1' }),
  });
  server.routes['POST /imports/properties'] = server.routes[IMPORT_ROUTE];
  return renderApp(PATH, { server });
}

function getLastFormValue(server: InMemoryServer, name: string) {
  return server.requests
    .findLast(({ route }) => route.startsWith('POST /imports'))
    ?.body.getAll(name)[0];
}

async function pickPeopleFile() {
  await pressButton('Import people');
  await screen.findByRole(TAB_ROLE, { name: 'Columns' });
}

describe('choosing a file', () => {
  it('refuses a member who is not an admin', async () => {
    await renderApp(PATH, { memberId: COLLEAGUE_ID });

    expect(await screen.findByText('Only admins can import')).toBeOnTheScreen();
  });

  it('refuses a file over 20 MB without uploading it', async () => {
    const { server, dependencies } = await renderImportScreen();
    dependencies.fileTransfer.pickedFile = {
      uri: 'file:///a',
      name: 'a.csv',
      byteCount: 20_971_521,
    };

    await pressButton('Import people');

    expect(
      await screen.findByText(/^That file is 20.1 MB, and the limit is 20 MB/),
    ).toBeOnTheScreen();
    expect(getLastFormValue(server, 'file')).toBeUndefined();
  });

  it('offers another file when the server cannot read this one', async () => {
    const { server } = await renderImportScreen();
    server.routes[IMPORT_ROUTE] = () => buildErrorResponse(422, 'import_file_unreadable');
    await pressButton('Import people');
    await screen.findByText(/^That file can’t be read/);

    await pressButton('Choose another file');

    expect(await screen.findByText('Bring in a spreadsheet')).toBeOnTheScreen();
  });
});

describe('reviewing a file', () => {
  it('previews the rows', async () => {
    await renderImportScreen();
    await pickPeopleFile();

    await pressControl(TAB_ROLE, 'Preview');

    expect(await screen.findByText('Ann Reed')).toBeOnTheScreen();
    expect(screen.getByText('New')).toBeOnTheScreen();
  });

  it('shows blank columns on request', async () => {
    await renderImportScreen();
    await pickPeopleFile();

    await pressButton('Show 1 column that looks empty');

    expect(await screen.findByRole('button', { name: 'Fax: Keep in notes' })).toBeOnTheScreen();
  });

  it.each([
    ['people', /^Reach on:/, 'Phone', 'mapping', '{"1":"phones"}'],
    ['people', /^Default role/, 'Vendor', 'default_role', 'vendor'],
    ['people', /^Headings/, 'None', 'header_row_number', '0'],
    ['people', /^Sheet/, 'Lettings', 'sheet_name', 'Lettings'],
    ['properties', /^Sale or let/, 'To let', 'default_kind', 'let'],
  ])('imports %s with %s changed to %s', async (table, row, choice, fieldName, expected) => {
    const { server } = await renderImportScreen({
      sheet_name: 'Sales',
      sheet_names: ['Sales', 'Lettings'],
    });
    await pressButton(`Import ${table}`);
    await pressButton(row);
    await pressControl('radio', choice);

    await pressButton(`Import 2 ${table}`);

    await screen.findByText(`2 ${table} added`);
    expect(getLastFormValue(server, fieldName)).toBe(expected);
  });

  it('asks for the name column when none was recognised', async () => {
    await renderImportScreen({ has_required_column: false, added_count: 0 });

    await pickPeopleFile();

    expect(screen.getByText(/^Which column has their names/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
  });

  it('asks before Back discards a changed column', async () => {
    await renderImportScreen();
    await pickPeopleFile();
    await pressButton(/^Reach on:/);
    await pressControl('radio', 'Phone');

    await pressButton('Back');

    expect(await screen.findByText('Your changes to the columns will be lost.')).toBeOnTheScreen();
  });

  it('asks for the file again once its cached copy is gone', async () => {
    const { dependencies } = await renderImportScreen();
    await pickPeopleFile();
    await dependencies.fileTransfer.clearCache();

    await pressButton(/^Reach on:/);
    await pressControl('radio', 'Phone');

    expect(await screen.findByText(/Please choose it again/)).toBeOnTheScreen();
  });
});

describe('running an import', () => {
  it('shows the server’s progress for its own import_id', async () => {
    const { server, dependencies } = await renderImportScreen();
    await pickPeopleFile();
    dependencies.generateId = () => 'import-7';
    server.routes[IMPORT_ROUTE] = () => new Promise(() => {});
    server.routes['GET /imports/import-7'] = () => ({
      status: 200,
      data: buildImportSummary({ status: 'running', processed_count: 3_000 }),
    });

    await pressButton('Import 2 people');

    expect(await screen.findByText('3,000 of 8,000 rows')).toBeOnTheScreen();
    await waitFor(() => expect(getLastFormValue(server, 'import_id')).toBe('import-7'));
  });

  it('reports a warning in words, with its row number', async () => {
    await renderImportScreen({
      warning_count: 1,
      warnings: [
        { row_number: 3, code: 'invalid_phone', column_index: 1, column: 'Mobile', value: 'tbc' },
      ],
    });
    await pickPeopleFile();

    await pressButton('Import 2 people');

    expect(await screen.findByText('Not a phone number')).toBeOnTheScreen();
    expect(screen.getByText('Row 3 · Mobile: tbc')).toBeOnTheScreen();
  });

  it('can be repeated after the connection drops', async () => {
    const { server } = await renderImportScreen();
    await pickPeopleFile();
    dropNextResponse(server, IMPORT_ROUTE);
    await pressButton('Import 2 people');
    await screen.findByText(/Importing again adds only what’s missing/);

    await pressButton('Import 2 people');

    expect(await screen.findByText('2 people added')).toBeOnTheScreen();
  });
});

describe('recent imports', () => {
  it('says what an undo removed and kept', async () => {
    const { server } = await renderImportScreen({}, [buildImportSummary()]);
    server.routes['POST /imports/import-1/undo'] = () => ({
      status: 200,
      data: { removed_count: 7_998, kept_count: 2 },
    });
    await pressButton('Undo Contacts.csv');

    await pressButton('Undo import');

    expect(await screen.findByText('7,998 people removed')).toBeOnTheScreen();
    expect(screen.getByText('Kept 2 that had been edited or linked.')).toBeOnTheScreen();
  });

  it('offers no undo once every record is removed', async () => {
    await renderImportScreen({}, [buildImportSummary({ status: 'undone', removed_count: 8_000 })]);

    await screen.findByText('Contacts.csv');

    expect(screen.queryByRole('button', { name: 'Undo Contacts.csv' })).not.toBeOnTheScreen();
  });
});
