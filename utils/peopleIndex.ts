import type { Person } from '@/types/records';

import { NON_LETTER_SORT_PREFIX } from './searchText';

const NON_LETTER_INDEX = '#';

/** In list order. */
export const INDEX_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', NON_LETTER_INDEX];

export const [FIRST_LETTER] = INDEX_LETTERS;

export interface LetterHeading {
  id: string;
  letter: string;
}

type SortedPerson = Pick<Person, 'id'> & { sort_key: string };

export function isLetterHeading(item: LetterHeading | SortedPerson): item is LetterHeading {
  return 'letter' in item;
}

/** Returns the lowest sort key that is listed under `letter`. */
export function getLetterSortKey(letter: string): string {
  return letter === NON_LETTER_INDEX ? NON_LETTER_SORT_PREFIX : letter.toLowerCase();
}

function getIndexLetter({ sort_key: sortKey }: SortedPerson): string {
  return sortKey.startsWith(NON_LETTER_SORT_PREFIX) ? NON_LETTER_INDEX : sortKey[0].toUpperCase();
}

/**
 * `hasEarlierPeople` omits the first heading, whose position is unknown until the earlier people
 * are loaded.
 */
export function insertLetterHeadings<Item extends SortedPerson>(
  people: Item[],
  hasEarlierPeople: boolean,
): (Item | LetterHeading)[] {
  return people.flatMap((person, index) => {
    const letter = getIndexLetter(person);
    const startsLetter =
      index === 0 ? !hasEarlierPeople : letter !== getIndexLetter(people[index - 1]);
    return startsLetter ? [{ id: letter, letter }, person] : [person];
  });
}

/** Returns the index of the heading of `letter`, else of the next heading, else of the last item. */
export function findHeadingIndex(items: (LetterHeading | SortedPerson)[], letter: string): number {
  const index = items.findIndex(
    (item) => isLetterHeading(item) && getLetterSortKey(item.letter) >= getLetterSortKey(letter),
  );
  return index === -1 ? items.length - 1 : index;
}
