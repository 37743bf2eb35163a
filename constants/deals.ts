import type { DealStage, OfferStatus } from '@/types/records';

import type { Hue } from './theme';

/** The open stages in which an offer has been accepted. */
export const AGREED_STAGES: DealStage[] = ['accepted', 'progressing'];

/** An open deal is marked as stalled after more days than this in one stage. */
export const MAX_DAYS_IN_STAGE = 14;

export const OFFER_CONFIRMATION_WORKING_DAYS = 2;

export const OFFER_STATUS_HUES: Record<OfferStatus, Hue> = {
  pending: 'amber',
  accepted: 'green',
  rejected: 'slate',
  withdrawn: 'slate',
};
