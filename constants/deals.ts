import type { RivalDecision } from '@/types/deals';
import type { IconName } from '@/types/icons';
import type { DealStage, OfferStatus } from '@/types/records';

import type { Hue } from './theme';

/** The open stages in which an offer has been accepted. */
export const AGREED_STAGES: DealStage[] = ['accepted', 'progressing'];

/** An open deal is marked as stalled after more days than this in one stage. */
export const MAX_DAYS_IN_STAGE = 14;

export const STAGE_ICONS: Record<DealStage, IconName> = {
  enquiry: 'chatbubble',
  viewing: 'key',
  offer: 'cash',
  accepted: 'checkmark-circle',
  progressing: 'document-text',
  completed: 'trophy',
  fallen_through: 'close-circle',
};

export const ACTIVE_OFFER_STATUSES: OfferStatus[] = ['pending', 'accepted'];

export const RIVAL_DECISIONS: RivalDecision[] = ['keep', 'reject', 'rejectAndClose'];

export const OFFER_CONFIRMATION_WORKING_DAYS = 2;

export const OFFER_STATUS_HUES: Record<OfferStatus, Hue> = {
  pending: 'amber',
  accepted: 'green',
  rejected: 'slate',
  withdrawn: 'slate',
};
