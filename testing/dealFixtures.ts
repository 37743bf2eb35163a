import type { RemoteRecord } from '@/types/records';

import { buildDeal, buildOffer, buildPerson, buildProperty } from './factories';

interface RivalOffersOverrides {
  applicant?: Partial<RemoteRecord<'people'>>;
  property?: Partial<RemoteRecord<'properties'>>;
  deal?: Partial<RemoteRecord<'deals'>>;
  offer?: Partial<RemoteRecord<'offers'>>;
  rivalDeal?: Partial<RemoteRecord<'deals'>>;
}

/** Ann Reed offers £612,000 and Tom Ashby £605,000 for Iris Calloway's £625,000 house. */
export function buildRivalOffers(overrides: RivalOffersOverrides = {}) {
  const applicant = buildPerson({
    emails: ['ann@example.com'],
    phones: ['07700 900123'],
    ...overrides.applicant,
  });
  const rivalApplicant = buildPerson({ first_name: 'Tom', last_name: 'Ashby' });
  const owner = buildPerson({ first_name: 'Iris', last_name: 'Calloway', roles: ['vendor'] });
  const property = buildProperty({ owner_person_id: owner.id, ...overrides.property });
  const dealFields = { property_id: property.id, kind: property.kind, stage: 'offer' } as const;
  const deal = buildDeal({ ...dealFields, applicant_id: applicant.id, ...overrides.deal });
  const rivalDeal = buildDeal({
    ...dealFields,
    applicant_id: rivalApplicant.id,
    value: 60_500_000,
    ...overrides.rivalDeal,
  });
  const offer = buildOffer({
    deal_id: deal.id,
    created_at: '2027-01-14T09:00:00.000Z',
    ...overrides.offer,
  });
  const rivalOffer = buildOffer({ deal_id: rivalDeal.id, amount: 60_500_000 });

  return {
    applicant,
    owner,
    property,
    deal,
    offer,
    rivalDeal,
    rivalOffer,
    tables: {
      people: [applicant, rivalApplicant, owner],
      properties: [property],
      deals: [deal, rivalDeal],
      offers: [offer, rivalOffer],
    },
  };
}
