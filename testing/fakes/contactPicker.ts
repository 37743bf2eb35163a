import type { ContactPickResult } from '@/types/device/contacts';

export function createFakeContactPicker() {
  let result: ContactPickResult = { status: 'cancelled' };
  return {
    pickContact: async () => result,
    setResult(nextResult: ContactPickResult) {
      result = nextResult;
    },
  };
}
