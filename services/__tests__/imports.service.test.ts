import { createTestDevice } from '@/testing/device';
import { buildPerson } from '@/testing/factories';
import { buildUpdate } from '@/testing/sync';

import { fetchImport, undoImport } from '../imports.service';

describe('fetchImport', () => {
  it('returns null while the server does not know import_id', async () => {
    const { session } = await createTestDevice();

    expect(await fetchImport(session.api, 'import-1')).toBeNull();
  });
});

describe('undoImport', () => {
  it('sends a queued edit first, so that its record is kept', async () => {
    const person = buildPerson();
    const { session, server, runWrite } = await createTestDevice({ tables: { people: [person] } });
    server.routes['POST /imports/import-1/undo'] = () => ({ status: 200 });
    await runWrite(buildUpdate('people', person.id, { notes: 'Rang back' }));

    await undoImport(session, 'import-1');

    expect(
      server.requests.map(({ route }) => route).filter((route) => route.startsWith('POST')),
    ).toEqual(['POST /changes', 'POST /imports/import-1/undo']);
  });
});
