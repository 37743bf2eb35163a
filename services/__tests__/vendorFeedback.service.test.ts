import { createTestDevice } from '@/testing/device';
import { buildPerson, buildProperty, buildViewingFeedback } from '@/testing/factories';

import { countVendorUpdates, listVendorUpdates, markVendorTold } from '../vendorFeedback.service';

const FIRST_PAGE = { offset: 0, limit: 10 };
const tables = {
  people: [buildPerson({ id: 'iris', first_name: 'Iris' })],
  properties: [
    buildProperty({ id: 'alder', owner_person_id: 'iris' }),
    buildProperty({ id: 'bloom' }),
    buildProperty({ id: 'deleted', deleted: true }),
  ],
  viewing_feedback: [
    buildViewingFeedback({
      id: 'alder-2',
      property_id: 'alder',
      created_at: '2027-01-13T10:00:00Z',
    }),
    buildViewingFeedback({
      id: 'alder-1',
      property_id: 'alder',
      created_at: '2027-01-12T10:00:00Z',
    }),
    buildViewingFeedback({ id: 'bloom-1', property_id: 'bloom', private_note: 'Can pay more' }),
    buildViewingFeedback({ property_id: 'alder', vendor_told_at: '2027-01-05T10:00:00Z' }),
    buildViewingFeedback({ property_id: 'alder', deleted: true }),
    buildViewingFeedback({ property_id: 'deleted' }),
    buildViewingFeedback({ property_id: null }),
  ],
};

describe('listVendorUpdates', () => {
  it('groups untold feedback by property, oldest first', async () => {
    const { reader } = await createTestDevice({ tables });

    expect(await listVendorUpdates(reader, FIRST_PAGE)).toMatchObject([
      { id: 'bloom', owner: null, feedback: [{ id: 'bloom-1' }] },
      {
        id: 'alder',
        owner: { first_name: 'Iris' },
        feedback: [{ id: 'alder-1' }, { id: 'alder-2' }],
      },
    ]);
  });

  it('omits private notes', async () => {
    const { reader } = await createTestDevice({ tables });

    expect(JSON.stringify(await listVendorUpdates(reader, FIRST_PAGE))).not.toContain(
      'Can pay more',
    );
  });
});

describe('countVendorUpdates', () => {
  it('counts the active properties that have untold feedback', async () => {
    const { reader } = await createTestDevice({ tables });

    expect(await countVendorUpdates(reader)).toBe(2);
  });
});

describe('markVendorTold', () => {
  it('removes only the given feedback from the list', async () => {
    const { reader, runWrite } = await createTestDevice({ tables });
    const [bloom, alder] = await listVendorUpdates(reader, FIRST_PAGE);

    await runWrite((writer) => markVendorTold(writer, [...bloom.feedback, alder.feedback[0]]));

    expect(await listVendorUpdates(reader, FIRST_PAGE)).toMatchObject([
      { id: 'alder', feedback: [{ id: 'alder-2' }] },
    ]);
  });
});
