import chunk from 'lodash/chunk';

import { t } from '@/locales';
import type { PrintableDocument } from '@/types/device/documents';
import type { DocumentContent, DocumentProperty } from '@/types/documents';

import { formatPriceOrRent } from '../money';
import { html, type Markup } from './html';
import {
  buildDocument,
  formatDocumentDate,
  renderAddress,
  renderBadge,
  renderStatusBadge,
} from './layout';

const STRIP_PHOTO_COUNT = 3;
const GALLERY_COLUMN_COUNT = 2;

function renderPrice({ price, kind }: DocumentProperty): Markup {
  if (price === 0) {
    return html`<p class="strong">${t('documents.particulars.priceOnApplication')}</p>`;
  }
  return html`
    <p class="eyebrow muted">${t(`documents.particulars.priceLabel.${kind}`)}</p>
    <p class="figure">${formatPriceOrRent(price, kind)}</p>
  `;
}

function renderHero(property: DocumentProperty, coverUri: string | undefined): Markup {
  return html`
    <section class="hero">
      ${coverUri && html`<img class="cover" alt="" src="${coverUri}" />`}
      <div class="summary split">
        <div>
          ${renderAddress(property)}
          <p class="badges">
            ${renderStatusBadge(property)}
            ${renderBadge(t('documents.particulars.bedrooms', { count: property.bedrooms }))}
          </p>
        </div>
        <div class="end">${renderPrice(property)}</div>
      </div>
    </section>
  `;
}

function renderPhotoRow(photoUris: string[], variant: 'strip' | 'gallery'): Markup {
  const images = photoUris.map((uri) => html`<img alt="" src="${uri}" />`);
  return html`<div class="photos unbroken ${variant}">${images}</div>`;
}

function renderDescription(description: string): Markup {
  return html`
    <h2>${t('documents.particulars.description')}</h2>
    <p class="description multiline">${description}</p>
  `;
}

function renderGallery(photoUris: string[]): Markup {
  return html`
    <section class="unbroken">
      <h2>${t('documents.particulars.gallery')}</h2>
      ${chunk(photoUris, GALLERY_COLUMN_COUNT).map((row) => renderPhotoRow(row, 'gallery'))}
    </section>
  `;
}

export function buildParticulars(content: DocumentContent): PrintableDocument {
  const { property, photoUris, now } = content;
  const [coverUri, ...otherUris] = photoUris;
  // A single photo would fill the strip's width and lose most of its height.
  const stripUris = otherUris.length > 1 ? otherUris.slice(0, STRIP_PHOTO_COUNT) : [];
  const galleryUris = otherUris.slice(stripUris.length);

  return buildDocument(content, {
    title: t('documents.particulars.title'),
    body: [
      renderHero(property, coverUri),
      stripUris.length > 0 && renderPhotoRow(stripUris, 'strip'),
      property.description && renderDescription(property.description),
    ],
    contactHeading: t('documents.particulars.contact'),
    disclaimer: t('documents.particulars.disclaimer', { date: formatDocumentDate(now) }),
    appendix: galleryUris.length > 0 && renderGallery(galleryUris),
  });
}
