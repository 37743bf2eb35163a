import { createTestDevice } from '@/testing/device';
import { buildAppointment } from '@/testing/factories';
import type { RemoteRecord } from '@/types/records';

import { countOpenValuations, listOpenValuations, listPastValuations } from '../valuations.service';

const FIRST_PAGE = { offset: 0, limit: 40 };

function buildValuation(overrides: Partial<RemoteRecord<'appointments'>>) {
  return buildAppointment({
    type: 'valuation',
    status: 'attended',
    property_id: 'alder',
    ...overrides,
  });
}

const tables = {
  appointments: [
    buildValuation({ id: 'no-property', property_id: null, starts_at: '2027-01-14T09:00:00Z' }),
    buildValuation({ id: 'open' }),
    buildValuation({ id: 'lost', valuation_outcome: 'lost', starts_at: '2027-01-14T08:00:00Z' }),
    buildValuation({ status: 'booked' }),
    buildValuation({ deleted: true }),
    buildValuation({ type: 'viewing' }),
  ],
};

describe('open valuations', () => {
  it('are the attended ones without an outcome, latest first', async () => {
    const { reader } = await createTestDevice({ tables });

    const rows = await listOpenValuations(reader, FIRST_PAGE);

    expect(rows.map(({ id }) => id)).toEqual(['open', 'no-property']);
  });

  it('are counted', async () => {
    const { reader } = await createTestDevice({ tables });

    expect(await countOpenValuations(reader)).toBe(2);
  });
});

describe('listPastValuations', () => {
  it('lists the attended valuations of the property, with or without an outcome', async () => {
    const { reader } = await createTestDevice({ tables });

    const rows = await listPastValuations(reader, 'alder', FIRST_PAGE);

    expect(rows.map(({ id }) => id)).toEqual(['open', 'lost']);
  });
});
