import type { ContactPicker, PhoneContact } from '@/types/device/contacts';

import { showSystemBanner } from './SystemBanner';

const CONTACTS_PERMISSION_KEY = 'fanlight.contactsPermission';

const SAMPLE_CONTACT: PhoneContact = {
  first_name: 'Harriet',
  last_name: 'Quayle',
  phones: ['+44 7700 900987', '01632 960987'],
  emails: ['harriet.quayle@example.com'],
  address: '8 Linden Gardens, Bath',
  postcode: 'BA1 2YB',
};

export function createBrowserContactPicker(): ContactPicker {
  return {
    async pickContact() {
      if (localStorage.getItem(CONTACTS_PERMISSION_KEY) === 'denied') {
        return { status: 'denied' };
      }
      showSystemBanner({
        title: 'A phone would open its contacts',
        body: 'The preview picks a sample contact.',
      });
      return { status: 'picked', contact: SAMPLE_CONTACT };
    },
  };
}
