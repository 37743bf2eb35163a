import { buildDeal, buildProperty } from '@/testing/factories';

import {
  countDaysInStage,
  getPercentOfAsking,
  getStageAtLeast,
  isAboveAdvertisedRent,
  suggestPropertyStatus,
  sumDaysByPastStage,
} from '../deals';

describe('getStageAtLeast', () => {
  it.each([
    ['viewing', 'offer'],
    ['offer', 'offer'],
    ['progressing', 'progressing'],
    ['completed', 'completed'],
    ['fallen_through', 'offer'],
  ] as const)('takes %s to %s for a minimum of offer', (stage, expected) => {
    expect(getStageAtLeast(stage, 'offer')).toBe(expected);
  });
});

describe('countDaysInStage', () => {
  it.each([
    ['just before local midnight', '2027-06-14T22:59:00Z', 1],
    ['at local midnight', '2027-06-14T23:00:00Z', 0],
    ['in the future', '2027-06-17T09:00:00Z', 0],
  ])('counts a stage entered %s', (_name, enteredAt, expected) => {
    const today = new Date('2027-06-15T00:00:00+01:00');

    expect(countDaysInStage({ stage_entered_at: enteredAt }, today)).toBe(expected);
  });
});

describe('sumDaysByPastStage', () => {
  it('adds up repeated visits to a stage', () => {
    const daysByStage = sumDaysByPastStage({ created_at: '2027-01-01T09:00:00Z' }, [
      { from_stage: 'viewing', at: '2027-01-14T09:00:00Z' },
      { from_stage: 'offer', at: '2027-01-12T17:00:00Z' },
      { from_stage: 'viewing', at: '2027-01-12T09:00:00Z' },
      { from_stage: 'enquiry', at: '2027-01-04T09:00:00Z' },
    ]);

    expect(daysByStage).toEqual({ enquiry: 3, viewing: 10, offer: 0 });
  });
});

describe('getPercentOfAsking', () => {
  it.each([
    [612_000, 625_000, 98],
    [625_000, 625_000, 100],
    [624_000, 625_000, 99],
    [626_000, 625_000, 101],
    [612_000, 0, null],
    [0, 625_000, null],
  ])('gives %d of %d as %p', (amount, askingPrice, expected) => {
    expect(getPercentOfAsking(amount, askingPrice)).toBe(expected);
  });
});

describe('isAboveAdvertisedRent', () => {
  it.each([
    ['let', 125_000, 125_001, true],
    ['let', 125_000, 125_000, false],
    ['let', 0, 125_000, false],
    ['sale', 125_000, 125_001, false],
  ] as const)('for kind=%s, price=%d and amount=%d is %p', (kind, price, amount, expected) => {
    expect(isAboveAdvertisedRent(amount, { kind, price })).toBe(expected);
  });
});

describe('suggestPropertyStatus', () => {
  it.each([
    ['progressing', 'completed', 'under_offer', 'sold_let'],
    ['progressing', 'completed', 'sold_let', null],
    ['accepted', 'fallen_through', 'under_offer', 'available'],
    ['progressing', 'fallen_through', 'sold_let', 'available'],
    ['viewing', 'fallen_through', 'sold_let', null],
    ['accepted', 'fallen_through', 'withdrawn', null],
    ['offer', 'fallen_through', 'available', null],
  ] as const)('from %s to %s with status=%s is %p', (fromStage, toStage, status, expected) => {
    const details = {
      deal: buildDeal({ stage: fromStage }),
      property: buildProperty({ status }),
      rivals: [],
    };

    expect(suggestPropertyStatus(details, toStage)).toBe(expected);
  });

  it('keeps a property under offer while another deal is accepted', () => {
    const details = {
      deal: buildDeal({ stage: 'offer' }),
      property: buildProperty({ status: 'under_offer' }),
      rivals: [{ deal: buildDeal({ stage: 'accepted' }), applicant: null, pendingOffers: [] }],
    };

    expect(suggestPropertyStatus(details, 'fallen_through')).toBeNull();
  });
});
