import { and, eq, inArray } from 'drizzle-orm';

import { isActive } from './database/conditions';
import type { Reader } from './database/database';
import { countRows } from './database/queries';
import { appointments, deals, offers } from './database/schema';

export interface PropertyFigures {
  /** Excludes cancelled viewings and no-shows. */
  viewingCount: number;
  offerCount: number;
}

export async function readPropertyFigures(
  reader: Reader,
  propertyId: string,
): Promise<PropertyFigures> {
  const dealIds = reader
    .select({ id: deals.id })
    .from(deals)
    .where(and(eq(deals.property_id, propertyId), isActive(deals)));

  const [viewingCount, offerCount] = await Promise.all([
    countRows(
      reader,
      appointments,
      and(
        eq(appointments.property_id, propertyId),
        isActive(appointments),
        eq(appointments.type, 'viewing'),
        inArray(appointments.status, ['booked', 'attended']),
      ),
    ),
    countRows(reader, offers, and(inArray(offers.deal_id, dealIds), isActive(offers))),
  ]);
  return { viewingCount, offerCount };
}
