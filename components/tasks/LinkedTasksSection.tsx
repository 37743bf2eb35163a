import type { RecordLink } from '@/types/records';

interface LinkedTasksSectionProps {
  link: RecordLink;
}

export function LinkedTasksSection(_props: LinkedTasksSectionProps) {
  return null;
}
