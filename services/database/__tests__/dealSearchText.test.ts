import { createTestDevice } from '@/testing/device';
import { buildDeal, buildPerson, buildProperty } from '@/testing/factories';
import { buildUpdate, editAsColleague } from '@/testing/sync';

import { searchDeals } from '../../deals.service';
import { deleteLocalRows } from '../../sync/revertChanges';

const person = buildPerson();
const property = buildProperty();
const deal = buildDeal({ applicant_id: person.id, property_id: property.id });
const tables = { people: [person], properties: [property], deals: [deal] };

async function countMatches(reader, searchText: string) {
  return (await searchDeals(reader, searchText, { offset: 0, limit: 10 })).length;
}

describe("a deal's search text", () => {
  it('follows an offline edit of its applicant', async () => {
    const { reader, runWrite } = await createTestDevice({ tables });

    await runWrite(buildUpdate('people', person.id, { last_name: 'Calloway' }));

    expect(await countMatches(reader, 'calloway alder')).toBe(1);
    expect(await countMatches(reader, 'reed')).toBe(0);
  });

  it("follows a colleague's edit of its property", async () => {
    const { server, reader, runSync } = await createTestDevice({ tables });

    editAsColleague(server, 'properties', property.id, { address_line: '2 Kiln Lane' });
    await runSync();

    expect(await countMatches(reader, 'reed kiln')).toBe(1);
  });

  it('follows a change to another applicant', async () => {
    const otherPerson = buildPerson({ last_name: 'Bell' });
    const { reader, runWrite } = await createTestDevice({
      tables: { ...tables, people: [person, otherPerson] },
    });

    await runWrite(buildUpdate('deals', deal.id, { applicant_id: otherPerson.id }));

    expect(await countMatches(reader, 'bell')).toBe(1);
  });

  it('includes an applicant who arrives after the deal', async () => {
    const { server, reader, runSync } = await createTestDevice({ tables: { deals: [deal] } });

    server.store.putRecord('people', person);
    await runSync();

    expect(await countMatches(reader, 'reed')).toBe(1);
  });

  it('omits an applicant who is removed from the device', async () => {
    const { session, reader } = await createTestDevice({ tables });

    await session.database.runTransaction((transaction) =>
      deleteLocalRows(transaction, 'people', undefined),
    );

    expect(await countMatches(reader, 'reed')).toBe(0);
  });
});
