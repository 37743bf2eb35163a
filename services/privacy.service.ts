import type { MarketingConsent } from '@/types/records';

import { getRecord } from './database/queries';
import type { RecordWriter } from './records/RecordWriter';
import type { AgencySession } from './session/types';
import { sendQueuedChanges } from './sync/sendQueuedChanges';

export async function setMarketingConsent(
  writer: RecordWriter,
  personId: string,
  consent: MarketingConsent,
): Promise<void> {
  await writer.updateRecord('people', await getRecord(writer.transaction, 'people', personId), {
    marketing_consent: consent,
    marketing_consent_at: consent === 'not_asked' ? null : new Date().toISOString(),
  });
}

export async function erasePerson(session: AgencySession, personId: string): Promise<void> {
  // The queue can hold the person's insert, or a change that opens or closes their deal.
  await sendQueuedChanges(session.syncEngine);
  await session.api.post(`/people/${personId}/erase`);
  await session.syncEngine.requestSync();
}
