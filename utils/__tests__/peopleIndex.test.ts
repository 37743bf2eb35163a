import { findHeadingIndex, insertLetterHeadings } from '../peopleIndex';

const PEOPLE = ['bell', 'bose', 'reed', '~1st homes'].map((key) => ({ id: key, sort_key: key }));

describe('insertLetterHeadings', () => {
  it('puts a heading before the first person of each letter', () => {
    const ids = insertLetterHeadings(PEOPLE, false).map((item) => item.id);

    expect(ids).toEqual(['B', 'bell', 'bose', 'R', 'reed', '#', '~1st homes']);
  });

  it('omits the first heading while earlier people are not loaded', () => {
    expect(insertLetterHeadings(PEOPLE, true)[0].id).toBe('bell');
  });
});

describe('findHeadingIndex', () => {
  it.each([
    ['B', 0],
    ['C', 3],
    ['Z', 5],
    ['#', 5],
  ])('maps %s to index %i', (letter, expectedIndex) => {
    expect(findHeadingIndex(insertLetterHeadings(PEOPLE, false), letter)).toBe(expectedIndex);
  });

  it('returns the last index when no later letter has people', () => {
    expect(findHeadingIndex(insertLetterHeadings(PEOPLE.slice(0, 2), false), 'X')).toBe(2);
  });
});
