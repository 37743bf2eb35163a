import type { FormPrefill } from '@/types/quickAdd';
import type { Property } from '@/types/records';

interface PropertyFormSheetProps {
  property?: Property;
  prefill?: FormPrefill;
  onSaved?: (propertyId: string) => void;
}

export function PropertyFormSheet(_props: PropertyFormSheetProps) {
  return null;
}
