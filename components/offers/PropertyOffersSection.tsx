import type { Property } from '@/types/records';

interface PropertyOffersSectionProps {
  property: Property;
}

export function PropertyOffersSection(_props: PropertyOffersSectionProps) {
  return null;
}
