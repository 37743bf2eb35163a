import type { RecordLink } from '@/types/records';

interface LinkedDealsSectionProps {
  link: RecordLink;
}

export function LinkedDealsSection(_props: LinkedDealsSectionProps) {
  return null;
}
