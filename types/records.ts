import type { components } from './api.generated';

export type ApiSchemas = components['schemas'];

export type TableName = ApiSchemas['TableName'];

/** A record as the server sends it. */
export type RemoteRecord<Table extends TableName = TableName> = Required<
  ApiSchemas['SyncTables'][Table][number]
>;

export type RemoteTables = { [Table in TableName]?: RemoteRecord<Table>[] };

export interface RecordMetadata {
  id: string;
  created_at: string;
  created_by_id: string;
  /** The server's version, or null until the server has the record. Screens never show it. */
  updated_at: string | null;
  updated_by_id: string;
  deleted: boolean;
  deleted_at: string | null;
}

type FieldsByTable = {
  [Table in TableName]: Omit<RemoteRecord<Table>, keyof RecordMetadata | 'agency_id'>;
};

export type RecordFields<Table extends TableName> = FieldsByTable[Table];

/** A record as the device stores it. */
export type LocalRecord<Table extends TableName = TableName> = RecordFields<Table> & RecordMetadata;

export type Member = LocalRecord<'members'>;
export type Person = LocalRecord<'people'>;
export type Property = LocalRecord<'properties'>;
export type Appointment = LocalRecord<'appointments'>;
export type Deal = LocalRecord<'deals'>;
export type StageChange = LocalRecord<'stage_changes'>;
export type Task = LocalRecord<'tasks'>;
export type Activity = LocalRecord<'activities'>;
export type ViewingFeedback = LocalRecord<'viewing_feedback'>;
export type Offer = LocalRecord<'offers'>;

export type MemberRole = ApiSchemas['MemberRole'];
export type PersonRole = ApiSchemas['PersonRole'];
export type BuyerPosition = ApiSchemas['BuyerPosition'];
export type MarketingConsent = ApiSchemas['MarketingConsent'];
export type PropertyKind = ApiSchemas['PropertyKind'];
export type PropertyStatus = ApiSchemas['PropertyStatus'];
export type AppointmentType = ApiSchemas['AppointmentType'];
export type AppointmentStatus = ApiSchemas['AppointmentStatus'];
export type ValuationOutcome = ApiSchemas['ValuationOutcome'];
export type DealStage = ApiSchemas['DealStage'];
export type LinkType = ApiSchemas['LinkType'];
export type CallOutcome = ApiSchemas['CallOutcome'];
export type InterestLevel = ApiSchemas['InterestLevel'];
export type PriceOpinion = ApiSchemas['PriceOpinion'];
export type OfferStatus = ApiSchemas['OfferStatus'];

export type Identity = Omit<ApiSchemas['Identity'], 'member'> & {
  member: RemoteRecord<'members'> | null;
};

/** Points to a record that has a detail screen. */
export interface RecordLink {
  type: LinkType;
  id: string;
}
