import type { Person } from '@/types/records';

interface RequirementsSectionProps {
  person: Person;
}

export function RequirementsSection(_props: RequirementsSectionProps) {
  return null;
}
