import { buildRivalOffers } from '@/testing/dealFixtures';
import { buildDeal, buildOffer } from '@/testing/factories';

import { buildOfferLetter } from '../offerLetter';
import { getConfirmationDeadline, isOnlyAgreedOffer } from '../offers';

const SIGNATURE = {
  sender: { display_name: 'Priya Shah', phone: '01632 960001' },
  agencyName: 'Test Lettings',
};

describe('getConfirmationDeadline', () => {
  const today = new Date('2027-01-18T00:00:00Z');

  it.each([
    ['2027-01-11T09:00:00Z', 'Wed Jan 13 2027'],
    ['2027-01-14T09:00:00Z', 'Mon Jan 18 2027'],
    ['2027-01-15T23:59:00Z', 'Tue Jan 19 2027'],
    ['2027-01-16T09:00:00Z', 'Tue Jan 19 2027'],
    ['2027-01-17T09:00:00Z', 'Tue Jan 19 2027'],
    ['2027-06-16T23:30:00Z', 'Mon Jun 21 2027'],
    ['2027-10-29T09:00:00Z', 'Tue Nov 02 2027'],
  ])('makes an offer received at %s due on %s', (createdAt, expected) => {
    const deadline = getConfirmationDeadline(buildOffer({ created_at: createdAt }), today);

    expect(deadline?.dueDate.toDateString()).toBe(expected);
  });

  it.each([
    ['today', '2027-01-14T09:00:00Z', false],
    ['on the last working day', '2027-01-13T09:00:00Z', true],
  ])('sets isOverdue for a confirmation due %s', (_name, createdAt, expected) => {
    const deadline = getConfirmationDeadline(buildOffer({ created_at: createdAt }), today);

    expect(deadline?.isOverdue).toBe(expected);
  });

  it('remains while only one party is confirmed', () => {
    const offer = buildOffer({ applicant_confirmed_at: '2027-01-04T10:00:00Z' });

    expect(getConfirmationDeadline(offer, today)).not.toBeNull();
  });

  it('is null once both parties are confirmed', () => {
    const offer = buildOffer({
      applicant_confirmed_at: '2027-01-04T10:00:00Z',
      owner_confirmed_at: '2027-01-04T10:00:00Z',
    });

    expect(getConfirmationDeadline(offer, today)).toBeNull();
  });
});

describe('buildOfferLetter', () => {
  it('gives the owner the terms without the contact details of the applicant', () => {
    const records = buildRivalOffers({
      offer: { conditions: 'Subject to survey', buyer_position: 'cash_buyer' },
    });

    expect(buildOfferLetter('owner', { ...records, ...SIGNATURE })).toEqual({
      subject: 'Offer of £612,000 for 14 Alder Crescent, Bath BA1 5LP',
      body: `Dear Iris Calloway,

I am writing to confirm that on Thursday 14 January 2027 we received an offer of £612,000 for 14 Alder Crescent, Bath BA1 5LP.

Offer from: Ann Reed
Buyer’s position: Cash buyer
Conditions: Subject to survey

Please let me know how you would like to respond.
All offers are subject to contract.

Kind regards,
Priya Shah
Test Lettings
01632 960001`,
    });
  });

  it('keeps the pence of a rent', () => {
    const records = buildRivalOffers({ property: { kind: 'let' }, offer: { amount: 125_050 } });

    expect(buildOfferLetter('applicant', { ...records, ...SIGNATURE }).body).toContain(
      'your offer of £1,250.50 pcm for',
    );
  });

  it('states a decision that was already made', () => {
    const records = buildRivalOffers({ offer: { status: 'rejected' } });

    expect(buildOfferLetter('applicant', { ...records, ...SIGNATURE }).body).toContain(
      'The offer has been declined.',
    );
  });

  it('uses a general greeting without an owner', () => {
    const input = { ...buildRivalOffers(), ...SIGNATURE, owner: null };

    expect(buildOfferLetter('owner', input).body).toMatch(/^Dear Sir or Madam,/);
  });
});

describe('isOnlyAgreedOffer', () => {
  it.each([
    ['progressing', 'accepted', 'rejected', true],
    ['progressing', 'accepted', 'pending', false],
    ['progressing', 'pending', 'rejected', false],
    ['fallen_through', 'accepted', 'rejected', false],
  ] as const)(
    'at stage=%s with status=%s and another %s offer returns %s',
    (stage, status, otherStatus, expected) => {
      const offers = [buildOffer({ status }), buildOffer({ status: otherStatus })];

      expect(isOnlyAgreedOffer({ deal: buildDeal({ stage }), offers }, offers[0])).toBe(expected);
    },
  );
});
