import type { PropertySummary } from '@/services/properties.service';
import type { Appointment } from '@/types/records';

export interface ValuationProps {
  valuation: Appointment;
  /** A valuation can be booked before its property has a record. */
  property: PropertySummary | null;
}
