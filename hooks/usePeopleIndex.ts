import {
  hashKey,
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useAgencySession } from '@/context/SessionContext';
import {
  type LetterPage,
  type ListedPerson,
  listPeopleFromLetter,
  type PeopleFilter,
} from '@/services/people.service';
import { insertLetterHeadings, type LetterHeading } from '@/utils/peopleIndex';

const PAGE_SIZE = 60;

export interface LetterJump {
  letter: string;
  /** Distinguishes repeated jumps to the same letter. */
  sequence: number;
}

interface Page extends LetterPage {
  listKey: string;
  letter: string;
}

export interface PeopleIndex {
  /** Changes when the results of a new filter or jump arrive. */
  listKey: string;
  letter: string;
  items: (ListedPerson | LetterHeading)[];
}

export type PeopleIndexQuery = UseInfiniteQueryResult<PeopleIndex>;

function buildPeopleIndex({ pages }: InfiniteData<Page>): PeopleIndex {
  const [{ listKey, letter, hasEarlierPeople }] = pages;
  const people = pages.flatMap((page) => page.people);
  return { listKey, letter, items: insertLetterHeadings(people, hasEarlierPeople) };
}

/** Loads the people on both sides of a letter, then pages outwards in either direction. */
export function usePeopleIndexQuery(filter: PeopleFilter, jump: LetterJump): PeopleIndexQuery {
  const { reader } = useAgencySession().database;
  const { letter } = jump;

  return useInfiniteQuery({
    queryKey: ['people', 'index', filter, jump],
    queryFn: async ({ queryKey, pageParam: offset }): Promise<Page> => ({
      ...(await listPeopleFromLetter(reader, filter, letter, { offset, limit: PAGE_SIZE })),
      listKey: hashKey(queryKey),
      letter,
    }),
    initialPageParam: -PAGE_SIZE / 2,
    getPreviousPageParam: (page, _pages, offset) =>
      page.hasEarlierPeople ? offset - PAGE_SIZE : null,
    getNextPageParam: (page, _pages, offset) => (page.hasLaterPeople ? offset + PAGE_SIZE : null),
    select: buildPeopleIndex,
    meta: { tables: ['people'] },
    placeholderData: keepPreviousData,
  });
}
