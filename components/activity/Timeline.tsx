import type { RecordLink } from '@/types/records';

interface TimelineProps {
  link: RecordLink;
}

/** The Activity view of a person, property or deal, inside the screen's scroll view. */
export function Timeline(_props: TimelineProps) {
  return null;
}
