import type { Property } from '@/types/records';

interface PropertyMatchesProps {
  property: Property;
}

export function PropertyMatches(_props: PropertyMatchesProps) {
  return null;
}
