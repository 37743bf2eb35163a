import { and, desc, eq, gt, inArray } from 'drizzle-orm';
import uniq from 'lodash/uniq';

import type { ReportOffer, ReportViewing, VendorReport } from '@/types/documents';
import type { Property } from '@/types/records';
import { formatPersonName } from '@/utils/labels';

import { isActive, isOneOf } from './database/conditions';
import type { Reader } from './database/database';
import { findRecord } from './database/queries';
import { activities, appointments, deals, offers, viewingFeedback } from './database/schema';

async function listViewings(reader: Reader, propertyId: string): Promise<ReportViewing[]> {
  const viewings = await reader
    .select({
      id: appointments.id,
      starts_at: appointments.starts_at,
      ends_at: appointments.ends_at,
      status: appointments.status,
    })
    .from(appointments)
    .where(
      and(
        eq(appointments.property_id, propertyId),
        eq(appointments.type, 'viewing'),
        inArray(appointments.status, ['booked', 'attended']),
        isActive(appointments),
      ),
    )
    .orderBy(desc(appointments.starts_at));
  const viewingIds = viewings.map((viewing) => viewing.id);
  const feedback = await reader
    .select({
      appointment_id: viewingFeedback.appointment_id,
      interest: viewingFeedback.interest,
      price_opinion: viewingFeedback.price_opinion,
      vendor_comment: viewingFeedback.vendor_comment,
    })
    .from(viewingFeedback)
    .where(and(isOneOf(viewingFeedback.appointment_id, viewingIds), isActive(viewingFeedback)))
    .orderBy(viewingFeedback.created_at);

  return viewings.map(({ id, ...viewing }) => ({
    ...viewing,
    feedback: feedback.filter((entry) => entry.appointment_id === id),
  }));
}

async function listOffers(reader: Reader, propertyId: string): Promise<ReportOffer[]> {
  const rows = await reader
    .select({
      applicantId: deals.applicant_id,
      dealStage: deals.stage,
      created_at: offers.created_at,
      amount: offers.amount,
      buyer_position: offers.buyer_position,
      conditions: offers.conditions,
      status: offers.status,
    })
    .from(deals)
    .innerJoin(offers, eq(offers.deal_id, deals.id))
    .where(and(eq(deals.property_id, propertyId), isActive(deals), isActive(offers)))
    .orderBy(desc(offers.created_at));
  const applicantIds = uniq(rows.map((row) => row.applicantId).reverse());

  return rows.map(({ applicantId, ...offer }) => ({
    ...offer,
    applicantNumber: applicantIds.indexOf(applicantId) + 1,
  }));
}

function listPriceChanges(
  reader: Reader,
  propertyId: string,
): Promise<VendorReport['priceChanges']> {
  return reader
    .select({
      created_at: activities.created_at,
      from_price: activities.from_price,
      to_price: activities.to_price,
    })
    .from(activities)
    .where(
      and(
        eq(activities.property_id, propertyId),
        gt(activities.from_price, 0),
        gt(activities.to_price, 0),
        isActive(activities),
      ),
    )
    .orderBy(desc(activities.created_at));
}

/** Reads no private note and nothing that identifies an applicant. */
export async function readVendorReport(
  reader: Reader,
  { id, owner_person_id: ownerId }: Pick<Property, 'id' | 'owner_person_id'>,
): Promise<VendorReport> {
  const owner = ownerId === null ? null : await findRecord(reader, 'people', ownerId);
  return {
    ownerName: owner && !owner.deleted && !owner.erased_at ? formatPersonName(owner) : null,
    viewings: await listViewings(reader, id),
    offers: await listOffers(reader, id),
    priceChanges: await listPriceChanges(reader, id),
  };
}
