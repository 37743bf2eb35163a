import { createTestDevice } from '@/testing/device';
import { buildAppointment, buildDeal, buildOffer, buildProperty } from '@/testing/factories';

import { countPropertiesByStatus, listProperties } from '../properties.service';
import { readPropertyFigures } from '../propertyFigures.service';

const properties = [
  buildProperty({ address_line: '14 Alder Crescent' }),
  buildProperty({ address_line: '9 Alder Crescent', kind: 'let' }),
  buildProperty({ address_line: '2 St John’s Road', postcode: 'SW1A 1AA', status: 'under_offer' }),
  buildProperty({ address_line: '1 Alder Crescent', deleted: true }),
];

describe('listProperties', () => {
  it.each([
    [{}, ['9 Alder Crescent', '14 Alder Crescent', '2 St John’s Road']],
    [{ kind: 'let' }, ['9 Alder Crescent']],
    [{ status: 'under_offer' }, ['2 St John’s Road']],
    [{ kind: 'sale', status: 'available' }, ['14 Alder Crescent']],
    [{ searchText: 'st johns' }, ['2 St John’s Road']],
    [{ searchText: 'sw1a1aa' }, ['2 St John’s Road']],
    [{ searchText: 'SW1A 1AA' }, ['2 St John’s Road']],
    [{ searchText: '%' }, []],
  ] as const)('applies the filter %j', async (filter, expectedAddresses) => {
    const { reader } = await createTestDevice({ tables: { properties } });

    const rows = await listProperties(
      reader,
      { searchText: '', ...filter },
      { offset: 0, limit: 9 },
    );

    expect(rows.map((row) => row.address_line)).toEqual(expectedAddresses);
  });
});

describe('countPropertiesByStatus', () => {
  it.each([
    [null, { available: 2, under_offer: 1 }],
    ['let', { available: 1 }],
  ] as const)('counts the active properties for kind=%s', async (kind, expectedCounts) => {
    const { reader } = await createTestDevice({ tables: { properties } });

    expect(await countPropertiesByStatus(reader, kind)).toEqual(expectedCounts);
  });
});

describe('readPropertyFigures', () => {
  const [{ id: propertyId }] = properties;

  it('counts only the property’s booked and attended viewings', async () => {
    const appointments = [
      buildAppointment({ property_id: propertyId }),
      buildAppointment({ property_id: propertyId, status: 'attended' }),
      buildAppointment({ property_id: propertyId, status: 'cancelled' }),
      buildAppointment({ property_id: propertyId, status: 'no_show' }),
      buildAppointment({ property_id: propertyId, deleted: true }),
      buildAppointment({ property_id: propertyId, type: 'valuation' }),
      buildAppointment(),
    ];
    const { reader } = await createTestDevice({ tables: { properties, appointments } });

    expect(await readPropertyFigures(reader, propertyId)).toEqual({
      viewingCount: 2,
      offerCount: 0,
    });
  });

  it('excludes deleted offers and the offers of deleted deals', async () => {
    const deals = [
      buildDeal({ property_id: propertyId }),
      buildDeal({ property_id: propertyId, deleted: true }),
    ];
    const offers = [
      buildOffer({ deal_id: deals[0].id }),
      buildOffer({ deal_id: deals[0].id, deleted: true }),
      buildOffer({ deal_id: deals[1].id }),
    ];
    const { reader } = await createTestDevice({ tables: { properties, deals, offers } });

    expect(await readPropertyFigures(reader, propertyId)).toEqual({
      viewingCount: 0,
      offerCount: 1,
    });
  });
});
