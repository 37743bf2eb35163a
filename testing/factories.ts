import { randomUUID } from 'node:crypto';

import type { RemoteRecord, TableName } from '@/types/records';

export const AGENCY_ID = '00000000-0000-4000-8000-00000000000a';
/** Priya Shah, the admin whom tests sign in as by default. */
export const ADMIN_ID = '00000000-0000-4000-8000-000000000001';
/** Megan Cole, a negotiator. */
export const COLLEAGUE_ID = '00000000-0000-4000-8000-000000000002';

const CREATED_AT = '2027-01-04T09:00:00.000Z';

function defineFactory<Table extends TableName>(defaults: Partial<RemoteRecord<Table>>) {
  return (overrides: Partial<RemoteRecord<Table>> = {}) =>
    ({
      id: randomUUID(),
      agency_id: AGENCY_ID,
      created_at: CREATED_AT,
      created_by_id: ADMIN_ID,
      updated_at: CREATED_AT,
      updated_by_id: ADMIN_ID,
      deleted: false,
      deleted_at: null,
      ...defaults,
      ...overrides,
    }) as RemoteRecord<Table>;
}

export const buildMember = defineFactory<'members'>({
  display_name: 'Priya Shah',
  email: 'priya@example.com',
  phone: null,
  role: 'negotiator',
  notify_appointments: true,
  notify_assignments: true,
});

export const buildPerson = defineFactory<'people'>({
  first_name: 'Ann',
  last_name: 'Reed',
  roles: ['applicant'],
  phones: [],
  emails: [],
  address: null,
  postcode: null,
  notes: null,
  owner_id: ADMIN_ID,
  requirement_kind: null,
  min_price: null,
  max_price: null,
  min_bedrooms: null,
  postcode_districts: [],
  buyer_position: null,
  marketing_consent: 'not_asked',
  marketing_consent_at: null,
  erased_at: null,
});

export const buildProperty = defineFactory<'properties'>({
  address_line: '14 Alder Crescent',
  town: 'Bath',
  postcode: 'BA1 5LP',
  kind: 'sale',
  price: 62_500_000,
  bedrooms: 4,
  status: 'available',
  owner_person_id: null,
  description: null,
  notes: null,
  access_notes: null,
  listed_at: CREATED_AT,
});

export const buildPhoto = defineFactory<'photos'>({
  property_id: randomUUID(),
  path: 'photo.jpg',
  position: 0,
});

export const buildAppointment = defineFactory<'appointments'>({
  type: 'viewing',
  starts_at: '2027-01-14T10:00:00.000Z',
  ends_at: '2027-01-14T10:30:00.000Z',
  property_id: null,
  person_ids: [],
  assignee_id: ADMIN_ID,
  status: 'booked',
  notes: null,
  suggested_price: null,
  valuation_outcome: null,
  lost_reason: null,
});

export const buildDeal = defineFactory<'deals'>({
  property_id: randomUUID(),
  applicant_id: randomUUID(),
  kind: 'sale',
  stage: 'enquiry',
  stage_entered_at: CREATED_AT,
  value: 61_200_000,
  assignee_id: ADMIN_ID,
  fall_through_reason: null,
});

export const buildStageChange = defineFactory<'stage_changes'>({
  deal_id: randomUUID(),
  from_stage: 'enquiry',
  to_stage: 'viewing',
  by_id: ADMIN_ID,
  at: CREATED_AT,
});

export const buildTask = defineFactory<'tasks'>({
  title: 'Collect keys',
  due_at: null,
  done: false,
  done_at: null,
  assignee_id: ADMIN_ID,
  link_type: null,
  link_id: null,
});

export const buildActivity = defineFactory<'activities'>({
  type: 'note',
  person_id: null,
  property_id: null,
  deal_id: null,
  body: 'Prefers mornings',
  call_outcome: null,
  from_price: null,
  to_price: null,
});

export const buildViewingFeedback = defineFactory<'viewing_feedback'>({
  appointment_id: randomUUID(),
  property_id: null,
  person_id: null,
  interest: 'keen',
  price_opinion: null,
  vendor_comment: null,
  private_note: null,
  vendor_told_at: null,
});

export const buildOffer = defineFactory<'offers'>({
  deal_id: randomUUID(),
  amount: 61_200_000,
  conditions: null,
  buyer_position: null,
  status: 'pending',
  decided_at: null,
  decided_by_id: null,
  applicant_confirmed_at: null,
  owner_confirmed_at: null,
});
