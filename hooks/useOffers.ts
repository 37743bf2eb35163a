import { listPropertyOffers, type PropertyOffer } from '@/services/offers.service';

import { type PagedQuery, usePagedQuery } from './useLocalQuery';

export function usePropertyOffersQuery(propertyId: string): PagedQuery<PropertyOffer> {
  return usePagedQuery({
    key: ['offers', 'property', propertyId],
    tables: ['offers', 'deals', 'people'],
    readPage: (reader, range) => listPropertyOffers(reader, propertyId, range),
  });
}
