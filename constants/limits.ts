// `server/fanlight/limits.py` holds the server's copy.
export const MAX_CHANGES_PER_REQUEST = 500;

export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 20_000;
export const MAX_CONTACT_METHODS = 20;
export const MAX_APPOINTMENT_PEOPLE = 50;
export const MAX_POSTCODE_DISTRICTS = 50;
export const MIN_PHONE_DIGITS = 7;
export const MAX_PHONE_DIGITS = 15;
export const MAX_PRICE_PENCE = 100_000_000 * 100;
export const MAX_BEDROOMS = 50;
export const MAX_APPOINTMENT_HOURS = 12;

export const MIN_AGENCY_NAME_LENGTH = 2;
export const MAX_AGENCY_NAME_LENGTH = 80;
export const INVITE_CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_BYTES = 72;

export const MAX_PHOTO_SIDE_PIXELS = 1600;
export const MAX_PHOTOS_PER_PROPERTY = 20;
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
