import { buildProperty } from '@/testing/factories';

import { buildPropertyPrefill, countDaysListed } from '../properties';

describe('countDaysListed', () => {
  const today = new Date('2027-03-29T00:00:00+01:00');

  it.each([
    ['available', '2027-03-27T23:30:00Z', 2],
    ['under_offer', '2027-03-29T09:00:00Z', 0],
    ['available', '2027-03-30T09:00:00Z', 0],
    ['available', null, null],
    ['sold_let', '2027-03-01T09:00:00Z', null],
  ] as const)('for status=%s and listed_at=%s returns %s', (status, listedAt, expectedCount) => {
    expect(countDaysListed({ status, listed_at: listedAt }, today)).toBe(expectedCount);
  });
});

describe('buildPropertyPrefill', () => {
  it.each([
    ['draft', 'valuation'],
    ['available', 'viewing'],
  ] as const)('for status=%s starts an appointment as a %s', (status, expectedType) => {
    expect(buildPropertyPrefill(buildProperty({ status })).appointmentType).toBe(expectedType);
  });
});
