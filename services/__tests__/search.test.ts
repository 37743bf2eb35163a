import { createTestDevice } from '@/testing/device';
import { buildDeal, buildPerson, buildProperty, buildTask } from '@/testing/factories';

import { searchDeals } from '../deals.service';
import { listPeople } from '../people.service';
import { listProperties } from '../properties.service';
import { searchTasks } from '../tasks.service';

const FIRST_PAGE = { offset: 0, limit: 40 };

const ann = buildPerson({ phones: ['07700 900123'], emails: ['A.Reed@example.com'] });
const sian = buildPerson({ first_name: 'Siân', last_name: "O'Dowd", phones: ['+44 7700 900456'] });
const lukasz = buildPerson({
  first_name: 'Łukasz',
  last_name: 'Nowak',
  phones: ['01632 960044'],
  postcode: 'SW1A 1AA',
});
const property = buildProperty({ address_line: '3 St John’s Road', postcode: 'SW1A 1AA' });
const deal = buildDeal({ property_id: property.id, applicant_id: sian.id });
const task = buildTask({ title: 'Send Siân the keys to St John’s Road' });
const tables = {
  people: [ann, sian, lukasz],
  properties: [property, buildProperty()],
  deals: [deal, buildDeal()],
  tasks: [task, buildTask()],
};

describe('people search', () => {
  it.each([
    ['07700 900456', ['Siân']],
    ['07700', ['Siân', 'Ann']],
    ['0044 7700 900456', ['Siân']],
    ['+44 (0)7700 900456', ['Siân']],
    ['900456', ['Siân']],
    ['+447700900123', ['Ann']],
    ['\u202A+44 7700 900123\u202C', ['Ann']],
    ['0044', ['Łukasz']],
    ['sian', ['Siân']],
    ['lukasz', ['Łukasz']],
    ['O’Dowd', ['Siân']],
    ['odowd', ['Siân']],
    ['ann reed', ['Ann']],
    ['reed ann', ['Ann']],
    ['ann  re ', ['Ann']],
    ['REED, ANN', ['Ann']],
    ['a.reed@EXAMPLE', ['Ann']],
    ['sw1a1aa', ['Łukasz']],
    ['SW1A 1AA', ['Łukasz']],
    ['%', []],
    ['_', []],
  ])('matches %j to %j', async (searchText, expectedNames) => {
    const { reader } = await createTestDevice({ tables });

    const people = await listPeople(reader, { searchText }, FIRST_PAGE);

    expect(people.map((person) => person.first_name)).toEqual(expectedNames);
  });
});

describe('property, deal and task search', () => {
  it.each(['st johns', "St. John's", 'sw1a1aa'])('finds a property by %j', async (searchText) => {
    const { reader } = await createTestDevice({ tables });

    expect(await listProperties(reader, { searchText }, FIRST_PAGE)).toMatchObject([
      { id: property.id },
    ]);
  });

  it.each(['st johns', 'odowd', '07700 900456'])('finds a deal by %j', async (searchText) => {
    const { reader } = await createTestDevice({ tables });

    expect(await searchDeals(reader, searchText, FIRST_PAGE)).toMatchObject([{ id: deal.id }]);
  });

  it.each(['st johns', 'keys sian'])('finds a task by %j', async (searchText) => {
    const { reader } = await createTestDevice({ tables });

    expect(await searchTasks(reader, searchText, FIRST_PAGE)).toMatchObject([{ id: task.id }]);
  });

  it.each(['%', '_'])('does not treat %j as a wildcard', async (searchText) => {
    const { reader } = await createTestDevice({ tables });

    expect(await listProperties(reader, { searchText }, FIRST_PAGE)).toEqual([]);
    expect(await searchDeals(reader, searchText, FIRST_PAGE)).toEqual([]);
    expect(await searchTasks(reader, searchText, FIRST_PAGE)).toEqual([]);
  });
});
