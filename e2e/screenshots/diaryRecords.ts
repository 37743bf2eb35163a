import type { RemoteRecord } from '@/types/records';

import type { ApiAccount } from '../support/ApiAccount';

/** The clock time for agencies that a script fills itself. */
export const SATURDAY_NOW = new Date('2027-01-02T10:52:00Z');

/** `timeRange` is "HH:mm-HH:mm" on the day of `SATURDAY_NOW`. */
export function insertAppointment(
  account: ApiAccount,
  timeRange: string,
  fields: Partial<RemoteRecord<'appointments'>> = {},
) {
  const [startTime, endTime] = timeRange.split('-');
  return account.insertRecord('appointments', {
    type: 'viewing',
    starts_at: `2027-01-02T${startTime}:00Z`,
    ends_at: `2027-01-02T${endTime}:00Z`,
    assignee_id: account.memberId,
    ...fields,
  });
}

/** Returns the link fields of an appointment at a new property with a new applicant. */
export async function insertLinks(
  account: ApiAccount,
  personName: string,
  propertyFields: Partial<RemoteRecord<'properties'>>,
) {
  const [firstName, lastName] = personName.split(' ');
  const person = await account.insertRecord('people', {
    first_name: firstName,
    last_name: lastName,
    roles: ['applicant'],
    phones: ['07700 900123', '07700 900456'],
    owner_id: account.memberId,
  });
  const property = await account.insertRecord('properties', {
    town: 'Bath',
    postcode: 'BA1 5LP',
    kind: 'sale',
    status: 'available',
    price: 62_500_000,
    bedrooms: 4,
    ...propertyFields,
  });
  return { property_id: property.id, person_ids: [person.id] };
}

export function insertLongLinks(account: ApiAccount) {
  return insertLinks(account, 'Maximiliana-Josephine Featherstonehaugh-Cholmondeley', {
    address_line: 'The Old Coach House, 128 Upper Lansdown Mews, Charlcombe-under-the-Hill',
    town: 'Bradford-on-Avon',
    price: 10_000_000_000,
    bedrooms: 50,
    access_notes:
      'Key safe behind the left gatepost, code from the office. The alarm is in the boot room. Do not let the cat out.',
  });
}
