import type { Appointment, Person, Property } from './records';

/** An appointment with what its block shows. */
export interface DiaryAppointment extends Pick<
  Appointment,
  'id' | 'type' | 'status' | 'starts_at' | 'ends_at' | 'assignee_id'
> {
  property: Pick<Property, 'address_line' | 'deleted'> | null;
  /** The first linked person. */
  person: Pick<Person, 'first_name' | 'last_name' | 'deleted'> | null;
  person_count: number;
  has_feedback: boolean;
  notes_excerpt: string | null;
}

/** A bar of the week overview. Times are epoch milliseconds, which need no conversion per row. */
export interface OverviewInterval extends Pick<Appointment, 'type' | 'status'> {
  starts_at: number;
  ends_at: number;
}

export interface DiaryFilter {
  /** The starts of consecutive local days. */
  days: Date[];
  /** Null for the whole branch. */
  assigneeId: string | null;
}

export interface DiaryPeriod extends DiaryFilter {
  appointments: DiaryAppointment[];
}
