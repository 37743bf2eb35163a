import type { Deal, DealStage, Offer, Person, Property, PropertyKind } from './records';

export interface StageTotal {
  kind: PropertyKind;
  stage: DealStage;
  dealCount: number;
  totalValue: number;
}

/** Another open deal on the same property. */
export interface RivalDeal {
  deal: Pick<Deal, 'id' | 'updated_at' | 'stage' | 'fall_through_reason'>;
  applicant: Pick<Person, 'first_name' | 'last_name' | 'deleted'> | null;
  /** The latest offer is first. */
  pendingOffers: Offer[];
}

/** A deal with its linked records, each of which is null until it reaches the device. */
export interface DealDetails {
  deal: Deal;
  property: Property | null;
  applicant: Person | null;
  owner: Person | null;
  /** The latest offer is first. */
  offers: Offer[];
  rivals: RivalDeal[];
}

export type ClosedStage = Extract<DealStage, 'completed' | 'fallen_through'>;

/** A side of a deal, which must be sent written confirmation of each offer. */
export type OfferParty = 'applicant' | 'owner';

export type RivalDecision = 'keep' | 'reject' | 'rejectAndClose';
