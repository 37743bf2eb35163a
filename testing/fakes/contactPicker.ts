import type { ContactPicker } from '@/types/device/contacts';

export function createFakeContactPicker(): ContactPicker {
  return {};
}
