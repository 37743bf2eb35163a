import type { IconName } from '@/types/icons';
import type {
  AppointmentStatus,
  AppointmentType,
  BuyerPosition,
  DealStage,
  LinkType,
  MemberRole,
  PersonRole,
  PropertyKind,
  PropertyStatus,
  TableName,
} from '@/types/records';

import type { Hue } from './theme';

export interface Emblem {
  icon: IconName;
  hue: Hue;
}

export const MEMBER_ROLES: MemberRole[] = ['admin', 'negotiator', 'valuer'];
export const PERSON_ROLES: PersonRole[] = [
  'applicant',
  'vendor',
  'landlord',
  'tenant',
  'solicitor',
  'other',
];
export const BUYER_POSITIONS: BuyerPosition[] = [
  'cash_buyer',
  'first_time_buyer',
  'nothing_to_sell',
  'sale_agreed',
  'on_the_market',
  'not_on_the_market',
];
export const PROPERTY_KINDS: PropertyKind[] = ['sale', 'let'];
export const PROPERTY_STATUSES: PropertyStatus[] = [
  'available',
  'under_offer',
  'draft',
  'sold_let',
  'withdrawn',
];
export const MARKETED_STATUSES: PropertyStatus[] = ['available', 'under_offer'];
export const APPOINTMENT_TYPES: AppointmentType[] = [
  'viewing',
  'valuation',
  'inspection',
  'meeting',
  'other',
];
export const OPEN_STAGES: DealStage[] = ['enquiry', 'viewing', 'offer', 'accepted', 'progressing'];
export const CLOSED_STAGES: DealStage[] = ['completed', 'fallen_through'];
export const DEAL_STAGES = [...OPEN_STAGES, ...CLOSED_STAGES];

export const LINK_TABLES = {
  person: 'people',
  property: 'properties',
  appointment: 'appointments',
  deal: 'deals',
} as const satisfies Record<LinkType, TableName>;

export const TABLE_EMBLEMS: Record<TableName, Emblem> = {
  members: { icon: 'person-circle', hue: 'blue' },
  people: { icon: 'person', hue: 'violet' },
  properties: { icon: 'home', hue: 'teal' },
  photos: { icon: 'images', hue: 'teal' },
  appointments: { icon: 'calendar', hue: 'blue' },
  deals: { icon: 'funnel', hue: 'green' },
  stage_changes: { icon: 'arrow-forward', hue: 'green' },
  tasks: { icon: 'checkbox', hue: 'amber' },
  activities: { icon: 'create', hue: 'pink' },
  viewing_feedback: { icon: 'chatbox-ellipses', hue: 'blue' },
  offers: { icon: 'cash', hue: 'amber' },
};

export const APPOINTMENT_EMBLEMS: Record<AppointmentType, Emblem> = {
  viewing: { icon: 'key', hue: 'blue' },
  valuation: { icon: 'pricetag', hue: 'violet' },
  inspection: { icon: 'clipboard', hue: 'amber' },
  meeting: { icon: 'people', hue: 'teal' },
  other: { icon: 'calendar', hue: 'slate' },
};

export const APPOINTMENT_STATUS_HUES: Record<AppointmentStatus, Hue> = {
  booked: 'blue',
  attended: 'green',
  cancelled: 'slate',
  no_show: 'red',
};

export const PERSON_ROLE_HUES: Record<PersonRole, Hue> = {
  applicant: 'blue',
  vendor: 'violet',
  landlord: 'teal',
  tenant: 'amber',
  solicitor: 'slate',
  other: 'slate',
};

export const PROPERTY_STATUS_HUES: Record<PropertyStatus, Hue> = {
  draft: 'slate',
  available: 'green',
  under_offer: 'amber',
  sold_let: 'indigo',
  withdrawn: 'red',
};

export const STAGE_HUES: Record<DealStage, Hue> = {
  enquiry: 'indigo',
  viewing: 'blue',
  offer: 'amber',
  accepted: 'green',
  progressing: 'teal',
  completed: 'green',
  fallen_through: 'red',
};
