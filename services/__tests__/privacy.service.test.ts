import { setCurrentTime } from '@/testing/clock';
import { createTestDevice } from '@/testing/device';
import { buildPerson } from '@/testing/factories';
import { buildErrorResponse } from '@/testing/server/InMemoryServer';
import { buildUpdate } from '@/testing/sync';

import { getRecord } from '../database/queries';
import { erasePerson, setMarketingConsent } from '../privacy.service';

const ANN = buildPerson({
  marketing_consent: 'given',
  marketing_consent_at: '2026-03-02T09:00:00Z',
});
const ERASE_ROUTE = `POST /people/${ANN.id}/erase`;

async function createDeviceWithQueuedEdit() {
  const device = await createTestDevice({ tables: { people: [ANN] } });
  device.server.routes[ERASE_ROUTE] = () => ({ status: 200 });
  await device.runWrite(buildUpdate('people', ANN.id, { notes: 'Asked to be erased' }));
  const listPostRoutes = () =>
    device.server.requests.map(({ route }) => route).filter((route) => route.startsWith('POST'));
  return { ...device, listPostRoutes };
}

describe('setMarketingConsent', () => {
  it.each([
    ['refused', '2027-01-14T10:52'],
    ['not_asked', undefined],
  ] as const)('dates %s as %s', async (consent, expectedMinute) => {
    setCurrentTime('2027-01-14T10:52:00Z');
    const { runWrite, reader } = await createTestDevice({ tables: { people: [ANN] } });

    await runWrite((writer) => setMarketingConsent(writer, ANN.id, consent));

    const person = await getRecord(reader, 'people', ANN.id);
    expect(person.marketing_consent_at?.slice(0, 16)).toBe(expectedMinute);
  });
});

describe('erasePerson', () => {
  it('sends the queue before the erasure', async () => {
    const { session, listPostRoutes } = await createDeviceWithQueuedEdit();

    await erasePerson(session, ANN.id);

    expect(listPostRoutes()).toEqual(['POST /changes', ERASE_ROUTE]);
  });

  it('does not erase if the queue cannot be sent', async () => {
    const { session, server, listPostRoutes } = await createDeviceWithQueuedEdit();
    server.routes['POST /changes'] = () => buildErrorResponse(503, 'service_unavailable');

    await expect(erasePerson(session, ANN.id)).rejects.toMatchObject({ status: 503 });

    expect(listPostRoutes()).not.toContain(ERASE_ROUTE);
  });

  it('rejects with network_error offline', async () => {
    const { session, server } = await createDeviceWithQueuedEdit();
    server.isReachable = false;

    await expect(erasePerson(session, ANN.id)).rejects.toMatchObject({ code: 'network_error' });
  });
});
