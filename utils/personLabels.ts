import compact from 'lodash/compact';

import { t } from '@/locales';
import type { Person } from '@/types/records';

import { formatPersonName, joinDetails, NO_BREAK_SPACE } from './labels';

/** "Applicant · Vendor" */
export function formatRoles({ roles }: Pick<Person, 'roles'>): string {
  return joinDetails(...roles.map((role) => t(`records.personRole.${role}`)));
}

/** "Applicant · 07700 900123" */
export function formatRolesAndPhone(person: Pick<Person, 'roles' | 'phones'>): string {
  return joinDetails(formatRoles(person), person.phones.at(0)?.replaceAll(' ', NO_BREAK_SPACE));
}

/** "5 Mill Lane, Bath BA1 2AB" */
export function formatPersonAddress(person: Pick<Person, 'address' | 'postcode'>): string {
  return compact([person.address, person.postcode]).join(' ');
}

/** The name, phones, e-mails and address, one on each line. */
export function formatContactDetails(person: Person): string {
  return compact([
    formatPersonName(person),
    ...person.phones,
    ...person.emails,
    formatPersonAddress(person),
  ]).join('\n');
}
