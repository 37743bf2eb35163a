import type { Person, Property } from '@/types/records';

export function usePersonMatchCount(_person: Person): number {
  return 0;
}

export function usePropertyMatchCount(_property: Property): number {
  return 0;
}
