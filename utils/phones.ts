const UK_COUNTRY_CODE = /^(?:0044|44(?=\d{10}$))0?/;

/** Returns the digits as dialled from the UK, so that every spelling of a number compares equal. */
export function normalizePhone(phone: string): string {
  return phone
    .replace(/^[^\d+]*\+/, '00')
    .replace(/\D/g, '')
    .replace(UK_COUNTRY_CODE, '0');
}

/** Returns the number for a `tel:` or `sms:` URL. The "(0)" after a country code is not dialled. */
export function getDialString(phone: string): string {
  return phone.replace(/(\d)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
}
