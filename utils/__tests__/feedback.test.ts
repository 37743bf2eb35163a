import { getSuggestedStage, isFeedbackDue } from '../feedback';

describe('isFeedbackDue', () => {
  const now = new Date('2027-01-14T10:30:00Z');

  it.each([
    ['viewing', 'booked', '2027-01-14T10:30:00Z', false, true],
    ['viewing', 'booked', '2027-01-14T10:31:00Z', false, false],
    ['viewing', 'attended', '2027-01-14T10:45:00Z', false, true],
    ['viewing', 'attended', '2027-01-14T10:00:00Z', true, false],
    ['viewing', 'cancelled', '2027-01-14T10:00:00Z', false, false],
    ['viewing', 'no_show', '2027-01-14T10:00:00Z', false, false],
    ['valuation', 'attended', '2027-01-14T10:00:00Z', false, false],
  ] as const)(
    'with type=%s, status=%s, ends_at=%s and hasFeedback=%s returns %s',
    (type, status, end, hasFeedback, expected) => {
      expect(isFeedbackDue({ type, status, ends_at: end }, hasFeedback, now)).toBe(expected);
    },
  );
});

describe('getSuggestedStage', () => {
  it.each([
    ['not_interested', null, null],
    ['thinking', 'enquiry', null],
    ['keen', null, 'viewing'],
    ['keen', 'enquiry', 'viewing'],
    ['keen', 'viewing', null],
    ['keen', 'offer', null],
    ['will_offer', null, 'offer'],
    ['will_offer', 'viewing', 'offer'],
    ['will_offer', 'accepted', null],
    ['will_offer', 'fallen_through', null],
  ] as const)('with interest=%s and currentStage=%s returns %s', (interest, stage, expected) => {
    expect(getSuggestedStage(interest, stage)).toBe(expected);
  });
});
