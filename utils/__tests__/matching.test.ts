import { buildPerson } from '@/testing/factories';

import { formatBudget, listMatchReasons, listRequirementLabels } from '../matching';

describe('formatBudget', () => {
  it.each([
    [null, 65_000_000, 'sale', 'Up to £650,000'],
    [90_000, null, 'let', 'From £900 pcm'],
    [90_000, 125_000, 'let', '£900 to £1,250 pcm'],
    [null, null, 'sale', null],
  ] as const)(
    'formats min_price=%s, max_price=%s, kind=%s as %s',
    (min, max, kind, expectedText) => {
      expect(formatBudget({ min_price: min, max_price: max }, kind)).toBe(expectedText);
    },
  );
});

describe('listRequirementLabels', () => {
  it('omits the requirements that have no limit', () => {
    const person = buildPerson({ requirement_kind: 'sale', postcode_districts: ['BA1', 'BA2'] });

    expect(listRequirementLabels(person)).toEqual(['To buy', 'BA1, BA2']);
  });
});

describe('listMatchReasons', () => {
  it('states the amount by which a near miss exceeds the budget', () => {
    const match = { over_budget: 2_500_000, district: 'BA1', viewing_status: null };

    expect(listMatchReasons(match, { max_price: 60_000_000, min_bedrooms: 3 }, 'sale')).toEqual([
      { label: '£25,000 over budget', isMet: false },
      { label: '3+ beds', isMet: true },
      { label: 'BA1', isMet: true },
    ]);
  });

  it('does not claim a budget or an area that the applicant has not given', () => {
    const match = { over_budget: 0, district: null, viewing_status: null };

    expect(listMatchReasons(match, { max_price: null, min_bedrooms: null }, 'let')).toEqual([
      { label: 'No price limit', isMet: true },
      { label: 'Any area', isMet: true },
    ]);
  });
});
