import { type SQL, sql } from 'drizzle-orm';

import type { RecordLink } from '@/types/records';

/** The WHERE conditions that select one timeline's rows from each table. */
interface TimelineScope {
  deals: SQL;
  /** The activities of the scope's deals are included as well. */
  activities: SQL;
  appointments: SQL;
  feedback: SQL;
}

/**
 * When an attended or no-show appointment took place. Its status can be set before `starts_at`, at
 * a time that is not stored, but that is no later than its latest write or its first feedback.
 */
export const ATTENDANCE_TIME = sql`min(
  appointments.starts_at,
  coalesce(
    (SELECT max(queued.created_at) FROM pending_changes AS queued
      WHERE queued."table" = 'appointments' AND queued.record_id = appointments.id),
    appointments.updated_at,
    appointments.starts_at
  ),
  coalesce(
    (SELECT min(feedback.created_at) FROM viewing_feedback AS feedback
      WHERE feedback.appointment_id = appointments.id AND NOT feedback.deleted),
    appointments.starts_at
  )
)`;

function hasAttendee(personId: SQL | string): SQL {
  return sql`id IN (SELECT appointment_id FROM appointment_people WHERE person_id = ${personId})`;
}

/** An owner's timeline also has the deals and price changes of their properties. */
function buildPersonScope(personId: string): TimelineScope {
  const isOwned = sql`property_id IN (SELECT id FROM properties WHERE owner_person_id = ${personId})`;
  return {
    deals: sql`applicant_id = ${personId} OR ${isOwned}`,
    activities: sql`person_id = ${personId} OR (${isOwned} AND type = 'price_change')`,
    appointments: hasAttendee(personId),
    feedback: sql`person_id = ${personId}`,
  };
}

function buildPropertyScope(propertyId: string): TimelineScope {
  const isLinked = sql`property_id = ${propertyId}`;
  return { deals: isLinked, activities: isLinked, appointments: isLinked, feedback: isLinked };
}

/** Selects what concerns both the applicant and the property, and price changes during the deal. */
function buildDealScope(dealId: string): TimelineScope {
  const applicantId = sql`(SELECT applicant_id FROM deals WHERE id = ${dealId})`;
  const createdAt = sql`(SELECT created_at FROM deals WHERE id = ${dealId})`;
  const isOnProperty = sql`property_id = (SELECT property_id FROM deals WHERE id = ${dealId})`;
  return {
    deals: sql`id = ${dealId}`,
    activities: sql`${isOnProperty} AND (
      person_id = ${applicantId} OR (type = 'price_change' AND created_at >= ${createdAt})
    )`,
    appointments: sql`${isOnProperty} AND ${hasAttendee(applicantId)}`,
    feedback: sql`${isOnProperty} AND person_id = ${applicantId}`,
  };
}

function buildScope({ type, id }: RecordLink): TimelineScope {
  switch (type) {
    case 'person':
      return buildPersonScope(id);
    case 'property':
      return buildPropertyScope(id);
    case 'deal':
      return buildDealScope(id);
    case 'appointment':
      throw new Error(`link.type=${type} has no timeline`);
  }
}

/**
 * Returns a query with one row per event of `link`. An appointment is dated by its booking until it
 * has an attendance result, so that the timeline holds only what has happened.
 */
export function buildTimelineEventsQuery(link: RecordLink): SQL {
  const scope = buildScope(link);
  return sql`
    WITH scope_deals AS MATERIALIZED (
      SELECT id AS deal_id, applicant_id, property_id AS deal_property_id,
        created_at AS deal_created_at, created_by_id AS deal_created_by_id
      FROM deals WHERE (${scope.deals}) AND NOT deleted
    )
    SELECT 'deal' AS kind, deal_id AS record_id, deal_created_at AS occurred_at,
      deal_created_by_id AS member_id, applicant_id AS person_id, deal_property_id AS property_id
    FROM scope_deals
    UNION ALL
    SELECT 'activity', id, created_at, created_by_id,
      ifnull(person_id, applicant_id), ifnull(property_id, deal_property_id)
    FROM activities LEFT JOIN scope_deals USING (deal_id)
    WHERE ((${scope.activities}) OR deal_id IN (SELECT deal_id FROM scope_deals)) AND NOT deleted
    UNION ALL
    SELECT 'appointment', id,
      iif(status IN ('attended', 'no_show'), ${ATTENDANCE_TIME}, min(created_at, starts_at)),
      iif(status IN ('attended', 'no_show'), assignee_id, created_by_id),
      person_ids ->> 0, property_id
    FROM appointments WHERE (${scope.appointments}) AND NOT deleted
    UNION ALL
    SELECT 'feedback', id, created_at, created_by_id, person_id, property_id
    FROM viewing_feedback WHERE (${scope.feedback}) AND NOT deleted
    UNION ALL
    SELECT 'stage_change', id, at, by_id, applicant_id, deal_property_id
    FROM scope_deals CROSS JOIN stage_changes USING (deal_id) WHERE NOT deleted
    UNION ALL
    SELECT 'offer', id, created_at, created_by_id, applicant_id, deal_property_id
    FROM scope_deals CROSS JOIN offers USING (deal_id) WHERE NOT deleted
    UNION ALL
    SELECT 'offer_decision', id, decided_at, decided_by_id, applicant_id, deal_property_id
    FROM scope_deals CROSS JOIN offers USING (deal_id) WHERE decided_at IS NOT NULL AND NOT deleted`;
}
