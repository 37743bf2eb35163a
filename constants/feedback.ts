import type { InterestLevel, PriceOpinion } from '@/types/records';

import type { Emblem } from './records';

export const INTEREST_LEVELS: InterestLevel[] = [
  'not_interested',
  'thinking',
  'keen',
  'will_offer',
];
export const PRICE_OPINIONS: PriceOpinion[] = ['too_high', 'about_right', 'good_value'];

export const INTEREST_EMBLEMS: Record<InterestLevel, Emblem> = {
  not_interested: { icon: 'thumbs-down', hue: 'slate' },
  thinking: { icon: 'help-circle', hue: 'amber' },
  keen: { icon: 'heart', hue: 'blue' },
  will_offer: { icon: 'pricetag', hue: 'green' },
};
