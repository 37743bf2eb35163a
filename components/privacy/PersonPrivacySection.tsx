import type { Person } from '@/types/records';

interface PersonPrivacySectionProps {
  person: Person;
}

export function PersonPrivacySection(_props: PersonPrivacySectionProps) {
  return null;
}
