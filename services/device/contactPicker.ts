import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import compact from 'lodash/compact';

import type { ContactPicker, ContactPickResult, PhoneContact } from '@/types/device/contacts';

async function readContact(contact: Contact): Promise<PhoneContact> {
  const details = await contact.getDetails([
    ContactField.GIVEN_NAME,
    ContactField.FAMILY_NAME,
    ContactField.COMPANY,
    ContactField.PHONES,
    ContactField.EMAILS,
    ContactField.ADDRESSES,
  ]);
  const hasName = Boolean(details.givenName || details.familyName);
  const address = details.addresses.at(0);

  return {
    first_name: details.givenName ?? '',
    last_name: (hasName ? details.familyName : details.company) ?? '',
    phones: compact(details.phones.map((phone) => phone.number)),
    emails: compact(details.emails.map((email) => email.address)),
    address: compact([address?.street?.replace(/\n+/g, ', '), address?.city]).join(', '),
    postcode: address?.postcode ?? '',
  };
}

async function pickContact(): Promise<ContactPickResult> {
  // The picker returns only an id, and reading that contact requires permission.
  const permission = await requestPermissionsAsync();
  if (!permission.granted) {
    return { status: 'denied' };
  }
  const contact = await Contact.presentPicker();
  if (!contact) {
    return { status: 'cancelled' };
  }

  try {
    return { status: 'picked', contact: await readContact(contact) };
  } catch (error) {
    // With limited access, the iOS picker also lists contacts that the app cannot read.
    if (permission.accessPrivileges === 'limited') {
      return { status: 'denied' };
    }
    throw error;
  }
}

export function createContactPicker(): ContactPicker {
  return { pickContact };
}
