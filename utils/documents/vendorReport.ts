import partition from 'lodash/partition';

import { t } from '@/locales';
import type { PrintableDocument } from '@/types/device/documents';
import type { DocumentContent, VendorReport } from '@/types/documents';

import { joinDetails } from '../labels';
import { formatCount, formatPriceOrRent } from '../money';
import { countDaysListed } from '../properties';
import { html, type Markup } from './html';
import {
  buildDocument,
  formatDocumentDate,
  renderAddress,
  renderBadge,
  renderStatusBadge,
} from './layout';
import {
  renderFeedbackCharts,
  renderHeldViewings,
  renderOffers,
  renderPriceChanges,
  renderUpcomingViewings,
} from './reportSections';

type StatName = 'daysListed' | 'heldViewings' | 'bookedViewings' | 'offerCount';

function renderHero({ property, photoUris, now }: DocumentContent, name: string | null): Markup {
  const [coverUri] = photoUris;
  const recipient = name && t('documents.report.preparedFor', { name });

  return html`
    <section class="hero compact">
      ${coverUri && html`<img alt="" src="${coverUri}" />`}
      <div class="summary">
        <p class="muted">${joinDetails(recipient, formatDocumentDate(now))}</p>
        ${renderAddress(property)}
        <p class="badges">
          ${renderStatusBadge(property)}
          ${property.price > 0 && renderBadge(formatPriceOrRent(property.price, property.kind))}
        </p>
      </div>
    </section>
  `;
}

function renderStat(name: StatName, count: number): Markup {
  return html`
    <div>
      <p class="figure">${formatCount(count)}</p>
      <p class="muted">${t(`documents.report.${name}`, { count })}</p>
    </div>
  `;
}

export function buildVendorReport(
  content: DocumentContent,
  report: VendorReport,
): PrintableDocument {
  const { property, now } = content;
  const { ownerName, viewings, offers, priceChanges } = report;
  const dayCount = countDaysListed(property, now);
  const [heldViewings, upcomingViewings] = partition(
    viewings,
    (viewing) => viewing.status === 'attended' || new Date(viewing.ends_at) <= now,
  );
  const stats = [
    dayCount !== null && renderStat('daysListed', dayCount),
    renderStat('heldViewings', heldViewings.length),
    renderStat('bookedViewings', upcomingViewings.length),
    renderStat('offerCount', offers.length),
  ];

  return buildDocument(content, {
    title: t(`documents.report.title.${property.kind}`),
    body: [
      renderHero(content, ownerName),
      html`<section class="stats">${stats}</section>`,
      renderFeedbackCharts(
        heldViewings.flatMap((viewing) => viewing.feedback),
        property.kind,
      ),
      renderOffers(offers, property),
      upcomingViewings.length > 0 && renderUpcomingViewings(upcomingViewings),
      renderHeldViewings(heldViewings, property.kind),
      priceChanges.length > 0 && renderPriceChanges(priceChanges, property.kind),
    ],
    contactHeading: t('documents.report.contact'),
    disclaimer: t('documents.report.disclaimer'),
  });
}
