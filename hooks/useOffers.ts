import {
  listPropertyOffers,
  type OfferTerms,
  type PropertyOffer,
  readDefaultOfferTerms,
} from '@/services/offers.service';

import { type PagedQuery, useLocalQuery, usePagedQuery } from './useLocalQuery';

export function usePropertyOffersQuery(propertyId: string): PagedQuery<PropertyOffer> {
  return usePagedQuery({
    key: ['offers', 'property', propertyId],
    tables: ['offers', 'deals', 'people'],
    readPage: (reader, range) => listPropertyOffers(reader, propertyId, range),
  });
}

/** Returns null while loading, and without an applicant. */
export function useDefaultOfferTerms(
  propertyId: string,
  applicantId: string | null,
): Omit<OfferTerms, 'amount'> | null {
  const query = useLocalQuery({
    key: ['offers', 'defaultTerms', propertyId, applicantId],
    tables: ['offers', 'deals', 'people'],
    read: async (reader) =>
      applicantId === null
        ? null
        : readDefaultOfferTerms(reader, { property_id: propertyId, applicant_id: applicantId }),
  });
  return query.data ?? null;
}
