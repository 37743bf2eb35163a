import type {
  Activity,
  Appointment,
  Deal,
  Offer,
  Person,
  Property,
  StageChange,
  ViewingFeedback,
} from './records';

export type TimelineSource =
  | { kind: 'activity'; record: Activity }
  | { kind: 'appointment'; record: Appointment }
  | { kind: 'feedback'; record: ViewingFeedback }
  | { kind: 'deal'; record: Deal }
  | { kind: 'stage_change'; record: StageChange }
  | { kind: 'offer'; record: Offer }
  | { kind: 'offer_decision'; record: Offer };

export type TimelineKind = TimelineSource['kind'];

/** `person` and `property` are null if the entry has none, or the device does not have it yet. */
export type TimelineEntry = TimelineSource & {
  id: string;
  occurred_at: string;
  member_id: string;
  person: Pick<Person, 'id' | 'first_name' | 'last_name' | 'deleted' | 'erased_at'> | null;
  property: Pick<Property, 'id' | 'address_line' | 'kind' | 'deleted'> | null;
};
