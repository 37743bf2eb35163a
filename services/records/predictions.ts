import { MARKETED_STATUSES } from '@/constants/records';
import type { LocalRecord, RecordMetadata, TableName } from '@/types/records';
import type { ChangePayload } from '@/types/sync';

import type { Transaction } from '../database/database';
import { findRecord } from '../database/queries';
import { upsertRecords } from '../database/upsertRecords';

export interface LocalWrite<Table extends TableName> {
  transaction: Transaction;
  changeId: string;
  memberId: string;
  writtenAt: string;
  payload: ChangePayload;
  previous: LocalRecord<Table> | null;
  record: LocalRecord<Table>;
}

export function buildLocalMetadata(
  id: string,
  memberId: string,
  createdAt: string,
): RecordMetadata {
  return {
    id,
    created_at: createdAt,
    created_by_id: memberId,
    updated_at: null,
    updated_by_id: memberId,
    deleted: false,
    deleted_at: null,
  };
}

/**
 * What the server will derive from a change, so that screens are complete offline. A history row
 * has the change's id, as on the server, so the server's copy replaces it.
 */
const PREDICTORS: {
  [Table in TableName]?: (write: LocalWrite<Table>) => Promise<Partial<LocalRecord<Table>>>;
} = {
  async properties({ transaction, changeId, memberId, writtenAt, payload, previous, record }) {
    if (previous && previous.price !== record.price) {
      await upsertRecords(transaction, 'activities', [
        {
          ...buildLocalMetadata(changeId, memberId, writtenAt),
          type: 'price_change',
          property_id: record.id,
          from_price: previous.price,
          to_price: record.price,
          person_id: null,
          deal_id: null,
          body: null,
          call_outcome: null,
        },
      ]);
    }
    const wasMarketed = previous !== null && MARKETED_STATUSES.includes(previous.status);
    return MARKETED_STATUSES.includes(record.status) && !wasMarketed && !payload.listed_at
      ? { listed_at: writtenAt }
      : {};
  },

  async deals({ transaction, changeId, memberId, writtenAt, payload, previous, record }) {
    const hasStageChanged = previous?.stage !== record.stage;
    if (previous && hasStageChanged) {
      await upsertRecords(transaction, 'stage_changes', [
        {
          ...buildLocalMetadata(changeId, memberId, writtenAt),
          deal_id: record.id,
          from_stage: previous.stage,
          to_stage: record.stage,
          by_id: memberId,
          at: writtenAt,
        },
      ]);
    }
    const hasPropertyChanged = previous?.property_id !== record.property_id;
    const property = hasPropertyChanged
      ? await findRecord(transaction, 'properties', record.property_id)
      : null;
    const kind = property?.kind ?? previous?.kind ?? 'sale';
    const isNewStage = hasStageChanged && !payload.stage_entered_at;
    return { kind, stage_entered_at: isNewStage ? writtenAt : record.stage_entered_at };
  },

  async tasks({ writtenAt, record }) {
    return { done_at: record.done ? (record.done_at ?? writtenAt) : null };
  },

  async offers({ memberId, writtenAt, previous, record }) {
    if (record.status === 'pending') {
      return { decided_at: null, decided_by_id: null };
    }
    return previous?.status === record.status
      ? {}
      : { decided_at: writtenAt, decided_by_id: memberId };
  },
};

/** Stores the history rows of `write`, and returns its record with the derived fields set. */
export async function applyPredictions<Table extends TableName>(
  tableName: Table,
  write: LocalWrite<Table>,
): Promise<LocalRecord<Table>> {
  const { record, memberId, writtenAt } = write;
  return {
    ...record,
    ...(await PREDICTORS[tableName]?.(write)),
    updated_by_id: memberId,
    deleted_at: record.deleted ? (record.deleted_at ?? writtenAt) : null,
  };
}
