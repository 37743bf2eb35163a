import { formatLastContact } from '../lastContact';

describe('formatLastContact', () => {
  it.each([
    ['2027-06-14T23:00:00Z', 'Last contact today'],
    ['2027-06-14T22:59:00Z', 'Last contact yesterday'],
    ['2027-05-16T09:00:00Z', 'Last contact 30 days ago'],
    ['2027-05-15T09:00:00Z', 'Last contact 15 May 2027'],
    ['2027-06-16T09:00:00Z', 'Last contact today'],
  ])('formats %s as "%s" on 15 June', (contactedAt, expectedText) => {
    expect(formatLastContact(contactedAt, new Date('2027-06-15T00:00:00+01:00'))).toBe(
      expectedText,
    );
  });
});
