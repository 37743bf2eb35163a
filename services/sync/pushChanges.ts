import type { SyncContext } from './context';
import { type Batch, readNextBatch } from './readNextBatch';
import { sendBatch } from './sendBatch';
import { type SentChanges, settleChanges } from './settleChanges';
import { waitForBoth } from './waitForBoth';

/**
 * Sends the queue in order until it is empty. A rejection leaves the remainder queued. While the
 * server processes one batch, the device settles the previous one and reads the next.
 */
export async function pushChanges(context: SyncContext): Promise<void> {
  let batch = await readNextBatch(context.database.reader);
  let unsettled: SentChanges | null = null;
  while (batch || unsettled) {
    [unsettled, batch] = await waitForBoth(
      batch && sendBatch(context, batch),
      settleAndReadNext(context, unsettled, batch),
    );
  }
}

async function settleAndReadNext(
  context: SyncContext,
  unsettled: SentChanges | null,
  batchInFlight: Batch | null,
): Promise<Batch | null> {
  if (unsettled) {
    await settleChanges(context, unsettled);
  }
  return readNextBatch(context.database.reader, batchInFlight?.lastSequence);
}
