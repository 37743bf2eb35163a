import type { Property } from '@/types/records';

interface PastValuationsSectionProps {
  property: Property;
}

export function PastValuationsSection(_props: PastValuationsSectionProps) {
  return null;
}
