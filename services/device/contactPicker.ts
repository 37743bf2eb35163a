import type { ContactPicker } from '@/types/device/contacts';

export function createContactPicker(): ContactPicker {
  return {};
}
