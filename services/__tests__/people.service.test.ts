import times from 'lodash/times';

import { createTestDevice } from '@/testing/device';
import { buildPerson } from '@/testing/factories';
import type { RemoteRecord } from '@/types/records';
import { formatPersonName } from '@/utils/labels';

import {
  countPeople,
  findDuplicatePerson,
  listPeople,
  listPeopleFromLetter,
} from '../people.service';

const FIRST_PAGE = { offset: 0, limit: 40 };
const NO_FILTER = { searchText: '' };

async function createReader(people: RemoteRecord<'people'>[]) {
  return (await createTestDevice({ tables: { people } })).reader;
}

describe('listPeople', () => {
  it('orders by last name, then first name, with other scripts last', async () => {
    const reader = await createReader([
      buildPerson({ first_name: '', last_name: '王' }),
      buildPerson({ first_name: 'Al', last_name: 'Lloyd Jones' }),
      buildPerson({ first_name: 'Zoë', last_name: 'Lloyd' }),
      buildPerson({ first_name: 'Ben', last_name: 'lloyd' }),
      buildPerson({ first_name: 'Émile', last_name: '' }),
    ]);

    expect((await listPeople(reader, NO_FILTER, FIRST_PAGE)).map(formatPersonName)).toEqual([
      'Émile',
      'Ben lloyd',
      'Zoë Lloyd',
      'Al Lloyd Jones',
      '王',
    ]);
  });

  it('ranks a match at the start of a word first', async () => {
    const reader = await createReader([
      buildPerson({ first_name: 'Hannah', last_name: 'Abbott' }),
      buildPerson({ first_name: 'Ann', last_name: 'Reed' }),
      buildPerson({ first_name: 'Tom', last_name: 'Annis' }),
    ]);

    const people = await listPeople(reader, { searchText: 'ann' }, FIRST_PAGE);

    expect(people.map(formatPersonName)).toEqual(['Tom Annis', 'Ann Reed', 'Hannah Abbott']);
  });

  it('returns each person once when pages cross the ranking limit', async () => {
    const reader = await createReader([
      ...times(245, () => buildPerson({ first_name: 'Hannah', last_name: 'Abbott' })),
      ...times(15, () => buildPerson({ first_name: 'Ann', last_name: 'Reed' })),
    ]);

    const people = [
      ...(await listPeople(reader, { searchText: 'ann' }, { offset: 0, limit: 200 })),
      ...(await listPeople(reader, { searchText: 'ann' }, { offset: 200, limit: 200 })),
    ];

    expect(new Set(people.map((person) => person.id)).size).toBe(260);
  });

  it('matches any one of a person’s roles', async () => {
    const reader = await createReader([
      buildPerson({ last_name: 'Bell', roles: ['applicant', 'vendor'] }),
      buildPerson({ last_name: 'Reed', roles: ['applicant'] }),
    ]);

    expect(await listPeople(reader, { searchText: '', role: 'vendor' }, FIRST_PAGE)).toMatchObject([
      { last_name: 'Bell' },
    ]);
  });
});

describe('countPeople', () => {
  it('omits deleted and erased people', async () => {
    const reader = await createReader([
      buildPerson(),
      buildPerson({ deleted: true }),
      buildPerson({ first_name: '', last_name: '', erased_at: '2027-01-05T09:00:00.000Z' }),
    ]);

    expect(await countPeople(reader, NO_FILTER)).toBe(1);
  });
});

describe('listPeopleFromLetter', () => {
  const people = ['Anand', 'Bell', 'Cole', 'Moss', 'Reed', 'Zane', '1st Homes'].map((name) =>
    buildPerson({ last_name: name }),
  );

  it.each([
    ['M', -1, ['Cole', 'Moss'], true, true],
    ['M', -3, ['Anand', 'Bell'], true, true],
    ['M', -4, ['Anand'], false, true],
    ['M', 1, ['Reed', 'Zane'], true, true],
    ['M', 3, ['1st Homes'], true, false],
    ['A', -1, ['Anand'], false, true],
    ['N', 0, ['Reed', 'Zane'], true, true],
    ['#', 0, ['1st Homes'], true, false],
  ])(
    'from %s at offset %i returns %j',
    async (letter, offset, expectedNames, hasEarlierPeople, hasLaterPeople) => {
      const reader = await createReader(people);

      const page = await listPeopleFromLetter(reader, NO_FILTER, letter, { offset, limit: 2 });

      expect(page.people.map((person) => person.last_name)).toEqual(expectedNames);
      expect(page).toMatchObject({ hasEarlierPeople, hasLaterPeople });
    },
  );

  it('orders people with the same name identically in both directions', async () => {
    const reader = await createReader([buildPerson(), buildPerson(), buildPerson()]);

    const page = await listPeopleFromLetter(reader, NO_FILTER, 'Z', { offset: -3, limit: 3 });

    expect(page.people).toMatchObject(await listPeople(reader, NO_FILTER, FIRST_PAGE));
  });
});

describe('findDuplicatePerson', () => {
  const ann = buildPerson({
    phones: ['01632 960114', '07700 900123'],
    emails: ['joann@example.com'],
  });

  it.each([
    ['phones', '+44 (0)7700 900123'],
    ['phones', '01632960114'],
    ['emails', 'JoAnn@Example.com'],
  ] as const)('matches %s by %j', async (field, value) => {
    const reader = await createReader([ann]);

    expect(await findDuplicatePerson(reader, { field, value })).toMatchObject({ id: ann.id });
  });

  it.each([
    ['phones', '07700 90012'],
    ['emails', 'ann@example.com'],
    ['emails', 'joann@example.co'],
  ] as const)('does not match %s by the substring %j', async (field, value) => {
    const reader = await createReader([ann]);

    expect(await findDuplicatePerson(reader, { field, value })).toBeNull();
  });

  it('ignores excludedId', async () => {
    const reader = await createReader([ann]);
    const criteria = { field: 'phones', value: '07700 900123', excludedId: ann.id } as const;

    expect(await findDuplicatePerson(reader, criteria)).toBeNull();
  });

  it('ignores a deleted person', async () => {
    const reader = await createReader([{ ...ann, deleted: true }]);

    expect(
      await findDuplicatePerson(reader, { field: 'phones', value: '07700 900123' }),
    ).toBeNull();
  });
});
