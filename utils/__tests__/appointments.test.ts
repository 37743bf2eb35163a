import { buildAppointment, buildProperty } from '@/testing/factories';

import { formatAppointmentTimes, formatConfirmationText } from '../appointments';

describe('formatAppointmentTimes', () => {
  it.each([
    ['2027-01-14T10:00:00Z', '2027-01-14T10:30:00Z', 'Today, 10:00–10:30'],
    ['2027-01-14T22:00:00Z', '2027-01-15T01:00:00Z', 'Today, 22:00 – Tomorrow, 01:00'],
    ['2027-03-28T09:00:00Z', '2027-03-28T09:30:00Z', 'Sun 28 Mar, 10:00–10:30'],
    ['2027-10-31T10:00:00Z', '2027-10-31T10:30:00Z', 'Sun 31 Oct, 10:00–10:30'],
  ])('formats %s to %s as "%s"', (start, end, expectedText) => {
    const now = new Date('2027-01-14T09:00:00Z');

    expect(formatAppointmentTimes({ starts_at: start, ends_at: end }, now)).toBe(expectedText);
  });
});

describe('formatConfirmationText', () => {
  const confirmation = {
    appointment: buildAppointment(),
    property: buildProperty(),
    recipient: { first_name: 'Ann' },
    senderName: 'Priya',
    agencyName: 'Shah & Cole',
  };

  it('has the address, date and time', () => {
    expect(formatConfirmationText(confirmation)).toBe(
      'Hello Ann, this is to confirm the viewing at 14 Alder Crescent, Bath BA1 5LP on Thursday 14 January at 10:00. Please let me know if anything changes. Priya, Shah & Cole',
    );
  });

  it('omits a missing first name and address', () => {
    const text = formatConfirmationText({
      ...confirmation,
      property: null,
      recipient: { first_name: '' },
    });

    expect(text).toMatch(/^Hello, this is to confirm the viewing on Thursday 14 January/);
  });
});
