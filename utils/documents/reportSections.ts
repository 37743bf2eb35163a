import { INTEREST_EMBLEMS, INTEREST_LEVELS, PRICE_OPINIONS } from '@/constants/feedback';
import type { Hue } from '@/constants/theme';
import { t } from '@/locales';
import type {
  DocumentProperty,
  ReportFeedback,
  ReportOffer,
  ReportViewing,
  VendorReport,
} from '@/types/documents';
import type { PriceOpinion, PropertyKind } from '@/types/records';

import { formatDate } from '../dates';
import { formatExactAmount } from '../dealLabels';
import { getPercentOfAsking } from '../deals';
import { joinDetails } from '../labels';
import { describeOfferStatus } from '../offers';
import { html, type Markup } from './html';
import { renderBadge } from './layout';

const PRICE_OPINION_HUES: Record<PriceOpinion, Hue> = {
  too_high: 'amber',
  about_right: 'blue',
  good_value: 'green',
};

interface ChartBar {
  label: string;
  hue: Hue;
  count: number;
}

function renderChart(title: string, bars: ChartBar[]): Markup | false {
  const totalCount = bars.reduce((sum, bar) => sum + bar.count, 0);
  if (totalCount === 0) {
    return false;
  }
  const rows = bars.map(
    ({ label, hue, count }) => html`
      <div class="bar">
        <span>${label}</span>
        <div class="track ${hue}"><div style="width: ${(count / totalCount) * 100}%"></div></div>
        <b>${count}</b>
      </div>
    `,
  );
  return html`<section>
    <h2>${title}</h2>
    ${rows}
  </section>`;
}

export function renderFeedbackCharts(feedback: ReportFeedback[], kind: PropertyKind): Markup {
  const interestBars = INTEREST_LEVELS.map((interest) => ({
    label: t(`feedback.interest.${interest}`),
    hue: INTEREST_EMBLEMS[interest].hue,
    count: feedback.filter((entry) => entry.interest === interest).length,
  }));
  const priceBars = PRICE_OPINIONS.map((opinion) => ({
    label: t(`feedback.priceOpinion.${opinion}`),
    hue: PRICE_OPINION_HUES[opinion],
    count: feedback.filter((entry) => entry.price_opinion === opinion).length,
  }));

  return html`
    <div class="charts unbroken">
      ${renderChart(t('documents.report.interest'), interestBars.reverse())}
      ${renderChart(t(`documents.report.priceOpinion.${kind}`), priceBars.reverse())}
    </div>
  `;
}

function renderDatedRow(timestamp: string, cells: Markup): Markup {
  return html`<tr>
    <td>${formatDate(timestamp, 'ddd D MMM YYYY')}</td>
    ${cells}
  </tr>`;
}

/** WebKit ignores `break-after`, so the heading shares an unbreakable block with the first row. */
function renderTable(title: string, [firstRow, ...otherRows]: Markup[], emptyText = ''): Markup {
  return html`
    <div class="unbroken">
      <h2>${title}</h2>
      ${
        firstRow
          ? html`<table>
              ${firstRow}
            </table>`
          : html`<p class="muted">${emptyText}</p>`
      }
    </div>
    <table>
      ${otherRows}
    </table>
  `;
}

function renderOffer(offer: ReportOffer, { price, kind }: DocumentProperty): Markup {
  const { amount, buyer_position: position } = offer;
  const status = describeOfferStatus(offer.status, offer.dealStage);
  const percent = getPercentOfAsking(amount, price);
  const details = joinDetails(
    t('documents.report.applicant', { number: offer.applicantNumber }),
    position && t(`records.buyerPosition.${position}`),
    offer.conditions,
  );

  return html`
    <td>
      <p class="badges">
        <span class="strong">${formatExactAmount(amount, kind)}</span>
        <span class="muted">${percent !== null && t('offers.shareOfAsking', { percent })}</span>
      </p>
      <p class="multiline">${details}</p>
    </td>
    <td class="end">${renderBadge(status.label, status.hue)}</td>
  `;
}

export function renderOffers(offers: ReportOffer[], property: DocumentProperty): Markup {
  const rows = offers.map((offer) =>
    renderDatedRow(offer.created_at, renderOffer(offer, property)),
  );
  return renderTable(t('documents.report.offers'), rows, t('documents.report.noOffers'));
}

function renderFeedback(feedback: ReportFeedback, kind: PropertyKind): Markup {
  const { interest, price_opinion: opinion, vendor_comment: text } = feedback;
  const priceText =
    opinion &&
    t(`documents.report.price.${kind}`, { opinion: t(`feedback.priceOpinion.${opinion}`) });

  return html`
    <p class="badges">
      ${renderBadge(t(`feedback.interest.${interest}`), INTEREST_EMBLEMS[interest].hue)}
      <span class="muted">${priceText}</span>
    </p>
    ${text && html`<p class="multiline">${t('documents.report.comment', { text })}</p>`}
  `;
}

export function renderHeldViewings(viewings: ReportViewing[], kind: PropertyKind): Markup {
  const noFeedback = html`<p class="muted">${t('documents.report.noFeedback')}</p>`;
  const rows = viewings.map(({ starts_at: startsAt, feedback }) => {
    const entries = feedback.map((entry) => renderFeedback(entry, kind));
    return renderDatedRow(startsAt, html`<td>${entries.length > 0 ? entries : noFeedback}</td>`);
  });
  return renderTable(t('documents.report.viewings'), rows, t('documents.report.noViewings'));
}

/** `viewings` is ordered latest first, and is shown soonest first. */
export function renderUpcomingViewings(viewings: ReportViewing[]): Markup {
  const badges = viewings.map((viewing) =>
    renderBadge(formatDate(viewing.starts_at, 'ddd D MMM, HH:mm'), 'blue'),
  );
  return html`
    <section class="unbroken">
      <h2>${t('documents.report.upcoming')}</h2>
      <p class="badges">${badges.reverse()}</p>
    </section>
  `;
}

export function renderPriceChanges(
  changes: VendorReport['priceChanges'],
  kind: PropertyKind,
): Markup {
  const rows = changes.map((change) => {
    const from = formatExactAmount(change.from_price ?? 0, kind);
    const to = formatExactAmount(change.to_price ?? 0, kind);
    return renderDatedRow(
      change.created_at,
      html`<td>${t('documents.report.priceChange', { from, to })}</td>`,
    );
  });
  return renderTable(t(`documents.report.priceChanges.${kind}`), rows);
}
