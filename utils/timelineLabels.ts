import compact from 'lodash/compact';

import { CALL_OUTCOME_EMBLEMS } from '@/constants/activities';
import { OFFER_STATUS_HUES } from '@/constants/deals';
import { INTEREST_EMBLEMS } from '@/constants/feedback';
import {
  APPOINTMENT_EMBLEMS,
  APPOINTMENT_STATUS_HUES,
  type Emblem,
  STAGE_HUES,
  TABLE_EMBLEMS,
} from '@/constants/records';
import type { Hue } from '@/constants/theme';
import { t } from '@/locales';
import type {
  Activity,
  Appointment,
  Offer,
  PropertyKind,
  RecordLink,
  StageChange,
  ViewingFeedback,
} from '@/types/records';
import type { TimelineEntry } from '@/types/timeline';

import { formatDayAtTime } from './dates';
import { formatExactAmount } from './dealLabels';
import { formatAddressLine, formatPersonName, joinDetails } from './labels';

export interface EntryDescription extends Emblem {
  title: string;
  badge?: { label: string; hue: Hue };
  body?: string | null;
  /** Secondary text below `body`. */
  footnote?: string;
}

function describePriceChange(activity: Activity, kind: PropertyKind): EntryDescription {
  const fromPrice = activity.from_price ?? 0;
  const toPrice = activity.to_price ?? 0;
  const from = formatExactAmount(fromPrice, kind);
  const to = formatExactAmount(toPrice, kind);

  if (fromPrice === 0) {
    return { icon: 'pricetag', hue: 'teal', title: t('activity.timeline.price.set'), body: to };
  }
  if (toPrice === 0) {
    return {
      icon: 'pricetag',
      hue: 'slate',
      title: t('activity.timeline.price.removed'),
      body: t('activity.timeline.price.previous', { from }),
    };
  }
  const isReduction = toPrice < fromPrice;
  return {
    icon: isReduction ? 'trending-down' : 'trending-up',
    hue: 'teal',
    title: t(`activity.timeline.price.${isReduction ? 'reduced' : 'raised'}`),
    body: t('activity.timeline.price.change', { from, to }),
  };
}

function describeActivity(activity: Activity, kind: PropertyKind): EntryDescription {
  const { type, body, call_outcome: outcome } = activity;
  if (type === 'price_change') {
    return describePriceChange(activity, kind);
  }
  if (type === 'note') {
    const title = body ? t('activity.timeline.note') : t('activity.timeline.erasedNote');
    return { ...TABLE_EMBLEMS.activities, title, body };
  }
  const badge = outcome
    ? { label: t(`activity.call.outcome.${outcome}`), hue: CALL_OUTCOME_EMBLEMS[outcome].hue }
    : undefined;
  return { icon: 'call', hue: 'green', title: t('activity.timeline.call'), badge, body };
}

function getAppointmentBadge(appointment: Appointment): EntryDescription['badge'] {
  const { status, valuation_outcome: outcome } = appointment;
  if (status === 'attended' && outcome) {
    const hue = outcome === 'instructed' ? 'green' : 'red';
    return { label: t(`valuations.outcome.${outcome}`), hue };
  }
  return status === 'booked'
    ? undefined
    : { label: t(`records.appointmentStatus.${status}`), hue: APPOINTMENT_STATUS_HUES[status] };
}

function describeAppointment(
  appointment: Appointment,
  kind: PropertyKind,
  today: Date,
): EntryDescription {
  const { type, status, suggested_price: price } = appointment;
  const summary = { ...APPOINTMENT_EMBLEMS[type], badge: getAppointmentBadge(appointment) };

  if (status === 'booked' || status === 'cancelled') {
    const time = formatDayAtTime(appointment.starts_at, today);
    return {
      ...summary,
      title: t(`activity.timeline.booked.${type}`),
      footnote: t('activity.timeline.bookedFor', { time }),
    };
  }
  return {
    ...summary,
    title:
      type === 'other' ? t('records.table.appointments') : t(`records.appointmentType.${type}`),
    body: joinDetails(
      price ? t('activity.timeline.suggestedPrice', { price: formatExactAmount(price, kind) }) : '',
      appointment.lost_reason,
    ),
  };
}

function describeFeedback(feedback: ViewingFeedback, kind: PropertyKind): EntryDescription {
  const {
    interest,
    price_opinion: opinion,
    vendor_comment: comment,
    private_note: note,
  } = feedback;
  return {
    ...TABLE_EMBLEMS.viewing_feedback,
    title: t('activity.timeline.feedback'),
    badge: { label: t(`feedback.interest.${interest}`), hue: INTEREST_EMBLEMS[interest].hue },
    body: comment && t('activity.timeline.comment', { text: comment }),
    footnote: compact([
      opinion &&
        t(`feedback.priceSummary.${kind}`, { opinion: t(`feedback.priceOpinion.${opinion}`) }),
      note && t('feedback.privateSummary', { note }),
    ]).join('\n'),
  };
}

function describeOffer(offer: Offer, kind: PropertyKind): EntryDescription {
  const { status, buyer_position: position } = offer;
  return {
    ...TABLE_EMBLEMS.offers,
    title: t('offers.offerOf', { amount: formatExactAmount(offer.amount, kind) }),
    badge:
      status === 'pending'
        ? { label: t('offers.status.pending'), hue: OFFER_STATUS_HUES.pending }
        : undefined,
    footnote: joinDetails(position && t(`records.buyerPosition.${position}`), offer.conditions),
  };
}

function describeOfferDecision({ amount, status }: Offer, kind: PropertyKind): EntryDescription {
  return {
    icon: status === 'accepted' ? 'checkmark-circle' : 'close-circle',
    hue: OFFER_STATUS_HUES[status],
    title: t('activity.timeline.offerDecision', {
      amount: formatExactAmount(amount, kind),
      status: t(`offers.status.${status}`).toLowerCase(),
    }),
  };
}

function describeStageChange({ from_stage: from, to_stage: to }: StageChange): EntryDescription {
  return {
    icon: TABLE_EMBLEMS.stage_changes.icon,
    hue: STAGE_HUES[to],
    title: t('activity.timeline.stageMove', {
      from: t(`records.stage.${from}`),
      to: t(`records.stage.${to}`),
    }),
  };
}

export function describeEntry(entry: TimelineEntry, today: Date): EntryDescription {
  const propertyKind = entry.property?.kind ?? 'sale';
  switch (entry.kind) {
    case 'activity':
      return describeActivity(entry.record, propertyKind);
    case 'appointment':
      return describeAppointment(entry.record, propertyKind, today);
    case 'feedback':
      return describeFeedback(entry.record, propertyKind);
    case 'offer':
      return describeOffer(entry.record, propertyKind);
    case 'offer_decision':
      return describeOfferDecision(entry.record, propertyKind);
    case 'stage_change':
      return describeStageChange(entry.record);
    case 'deal':
      return { ...TABLE_EMBLEMS.deals, title: t('activity.timeline.dealCreated') };
  }
}

/** Names the person and the property of `entry`, except those that the screen of `link` names. */
export function formatEntrySubject(entry: TimelineEntry, link: RecordLink): string {
  const { person, property } = entry;
  // A call about a deal can be with the owner or a solicitor as well as the applicant.
  const isCall = entry.kind === 'activity' && entry.record.type === 'call';
  const isPersonShown = link.type === 'deal' ? isCall : person?.id !== link.id;
  return joinDetails(
    link.type === 'person' && property && formatAddressLine(property),
    isPersonShown && person && formatPersonName(person),
  );
}
