import type { RecordLink } from '@/types/records';

export function getRecordPath({ type, id }: RecordLink): string {
  return `/${type}/${id}`;
}
