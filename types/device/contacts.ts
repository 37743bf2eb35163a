export type ContactPicker = object;
