/** A missing value is an empty string or list. */
export interface PhoneContact {
  first_name: string;
  last_name: string;
  phones: string[];
  emails: string[];
  address: string;
  postcode: string;
}

export type ContactPickResult =
  { status: 'picked'; contact: PhoneContact } | { status: 'cancelled' | 'denied' };

export interface ContactPicker {
  /** Requests permission if necessary, then opens the system's contact picker. */
  pickContact: () => Promise<ContactPickResult>;
}
