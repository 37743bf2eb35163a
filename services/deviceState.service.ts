import type { Reader, Transaction } from './database/database';
import { type DeviceState, deviceState } from './database/schema';

export async function readDeviceState(reader: Reader): Promise<DeviceState> {
  const [state] = await reader.select().from(deviceState);
  return state;
}

export async function updateDeviceState(
  transaction: Transaction,
  changes: Partial<DeviceState>,
): Promise<void> {
  await transaction.update(deviceState).set(changes);
  transaction.markChanged('device_state');
}

export async function ensureDeviceState(
  transaction: Transaction,
  newDeviceId: string,
): Promise<void> {
  if (!(await transaction.select().from(deviceState).get())) {
    await transaction.insert(deviceState).values({ device_id: newDeviceId });
  }
}
