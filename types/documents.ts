import type {
  Activity,
  Appointment,
  DealStage,
  Member,
  Offer,
  Property,
  ViewingFeedback,
} from './records';

// These types list every field that may leave the agency. A template cannot read any other.

export type DocumentProperty = Pick<
  Property,
  | 'address_line'
  | 'town'
  | 'postcode'
  | 'kind'
  | 'price'
  | 'bedrooms'
  | 'status'
  | 'listed_at'
  | 'description'
>;

export interface DocumentContent {
  agencyName: string;
  agent: Pick<Member, 'display_name' | 'email' | 'phone'>;
  property: DocumentProperty;
  /** Data URIs, cover first. */
  photoUris: string[];
  now: Date;
}

export type ReportFeedback = Pick<ViewingFeedback, 'interest' | 'price_opinion' | 'vendor_comment'>;

export interface ReportViewing extends Pick<Appointment, 'starts_at' | 'ends_at' | 'status'> {
  feedback: ReportFeedback[];
}

export interface ReportOffer extends Pick<
  Offer,
  'created_at' | 'amount' | 'buyer_position' | 'conditions' | 'status'
> {
  /** Counts applicants from 1 in the order of their first offer. It replaces the name. */
  applicantNumber: number;
  dealStage: DealStage;
}

/** Each list is ordered latest first. */
export interface VendorReport {
  ownerName: string | null;
  viewings: ReportViewing[];
  offers: ReportOffer[];
  priceChanges: Pick<Activity, 'created_at' | 'from_price' | 'to_price'>[];
}
