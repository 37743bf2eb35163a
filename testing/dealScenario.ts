import { findDealDetails } from '@/services/dealDetails.service';

import { DEFAULT_NOW, setCurrentTime } from './clock';
import { buildRivalOffers } from './dealFixtures';
import { createTestDevice } from './device';

/** Creates a device that holds the records of `buildRivalOffers`. */
export async function createDealScenario(overrides?: Parameters<typeof buildRivalOffers>[0]) {
  setCurrentTime(DEFAULT_NOW);
  const records = buildRivalOffers(overrides);
  const device = await createTestDevice(records);

  async function loadDetails(dealId = records.deal.id) {
    const details = await findDealDetails(device.reader, dealId);
    if (!details) {
      throw new Error(`The device has no deal with id=${dealId}`);
    }
    return details;
  }

  return { ...records, ...device, loadDetails, details: await loadDetails() };
}
