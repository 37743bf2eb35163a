import { createTestDevice } from '@/testing/device';
import { buildPerson } from '@/testing/factories';
import { buildUpdate } from '@/testing/sync';

import { listPeople } from '../../people.service';

describe('a person who is renamed offline', () => {
  it.each([
    ['abbott', ['Abbott']],
    ['reed', []],
    ['', ['Abbott', 'Bell']],
  ])('is searched and sorted by the new name, for the text "%s"', async (searchText, expected) => {
    const person = buildPerson({ last_name: 'Reed' });
    const { reader, runWrite } = await createTestDevice({
      tables: { people: [person, buildPerson({ last_name: 'Bell' })] },
    });

    await runWrite(buildUpdate('people', person.id, { last_name: 'Abbott' }));

    const people = await listPeople(reader, { searchText }, { offset: 0, limit: 10 });
    expect(people.map(({ last_name }) => last_name)).toEqual(expected);
  });
});
