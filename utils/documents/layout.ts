import deburr from 'lodash/deburr';

import type { Hue } from '@/constants/theme';
import { t } from '@/locales';
import type { PrintableDocument } from '@/types/device/documents';
import type { DocumentContent, DocumentProperty } from '@/types/documents';

import { type DateInput, formatDate } from '../dates';
import { formatLocality, formatPropertyStatus } from '../labels';
import { html, type HtmlValue, type Markup } from './html';
import { STYLE_SHEET } from './styleSheet';

const MAX_FILE_NAME_LENGTH = 80;

interface DocumentParts {
  title: string;
  body: HtmlValue;
  contactHeading: string;
  disclaimer: string;
  /** Follows the agent's details. */
  appendix?: HtmlValue;
}

export function formatDocumentDate(date: DateInput): string {
  return formatDate(date, 'D MMMM YYYY');
}

/** Without a hue, the badge is for the navy panel. */
export function renderBadge(label: string, hue?: Hue): Markup {
  return html`<span class="badge ${hue}">${label}</span>`;
}

/** "Draft" is the agency's internal term, so a draft shows only whether it is for sale or to let. */
export function renderStatusBadge(property: DocumentProperty): Markup {
  const isKindShown = property.status === 'available' || property.status === 'draft';
  return renderBadge(
    isKindShown ? t(`records.propertyKind.${property.kind}`) : formatPropertyStatus(property),
  );
}

export function renderAddress(property: DocumentProperty): Markup {
  return html`
    <h1>${property.address_line}</h1>
    <p class="locality muted">${formatLocality(property)}</p>
  `;
}

function buildFileName(name: string): string {
  const safeName = deburr(name)
    .replace(/['’]/g, '')
    .replace(/[^\w-]+/g, ' ');
  return `${safeName.slice(0, MAX_FILE_NAME_LENGTH).trim()}.pdf`;
}

export function buildDocument(
  { agencyName, agent, property }: DocumentContent,
  { title, body, contactHeading, disclaimer, appendix }: DocumentParts,
): PrintableDocument {
  const name = `${title} - ${property.address_line}`;
  const page = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${name}</title>
        ${STYLE_SHEET}
      </head>
      <body>
        <header class="split">
          <p class="agency">${agencyName}</p>
          <p class="eyebrow accent end">${title}</p>
        </header>
        ${body}
        <footer>
          <div class="contact split">
            <div>
              <p class="eyebrow accent">${contactHeading}</p>
              <p><span class="strong">${agent.display_name}</span> · ${agencyName}</p>
            </div>
            <div class="end">
              <p class="strong">${agent.phone}</p>
              <p>${agent.email}</p>
            </div>
          </div>
          <p class="disclaimer muted">${disclaimer}</p>
        </footer>
        ${appendix}
      </body>
    </html>`;

  return { fileName: buildFileName(name), html: page.markup };
}
