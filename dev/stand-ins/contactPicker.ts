import type { ContactPicker } from '@/types/device/contacts';

export function createBrowserContactPicker(): ContactPicker {
  return {};
}
