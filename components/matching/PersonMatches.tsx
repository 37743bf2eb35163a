import type { Person } from '@/types/records';

interface PersonMatchesProps {
  person: Person;
}

export function PersonMatches(_props: PersonMatchesProps) {
  return null;
}
