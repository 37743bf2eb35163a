import escape from 'lodash/escape';

/** Markup that `html` inserts without escaping. */
export interface Markup {
  readonly markup: string;
}

export type HtmlValue = Markup | string | number | false | null | undefined | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return typeof value === 'object' ? value.markup : escape(String(value));
}

/** A template tag that escapes every inserted string. As in JSX, false and null insert nothing. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return { markup: strings.map((text, index) => text + serializeValue(values[index])).join('') };
}
