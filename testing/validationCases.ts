import mapValues from 'lodash/mapValues';
import times from 'lodash/times';

import suites from './validation-cases.json';

export interface ValidationCase {
  name: string;
  /** The API payload: money is in pence. */
  fields: Record<string, unknown>;
  /** Null if `fields` is valid. */
  invalidField: string | null;
}

function isRepetition(value: unknown): value is { repeat: string | unknown[]; count: number } {
  return typeof value === 'object' && value !== null && 'repeat' in value;
}

function expandRepetition(value: unknown): unknown {
  if (!isRepetition(value)) {
    return value;
  }
  const { repeat, count } = value;
  return typeof repeat === 'string' ? repeat.repeat(count) : times(count, () => repeat).flat();
}

/** Returns the cases that the server's tests also run, so that both accept the same values. */
export function listValidationCases(table: keyof typeof suites): ValidationCase[] {
  const { base, cases } = suites[table];
  return cases.map(({ name, fields, invalid_field: invalidField }) => ({
    name,
    fields: mapValues({ ...base, ...fields }, expandRepetition),
    invalidField,
  }));
}
