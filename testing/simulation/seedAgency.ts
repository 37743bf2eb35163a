import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import path from 'node:path';

import { ApiAccount } from '@/e2e/support/ApiAccount';

import { buildInsertPayload, INSERTABLE_TABLES } from './randomEdits';
import { SERVER_DIRECTORY } from '../realServer';

const PHOTO_PATH = path.join(SERVER_DIRECTORY, 'dev', 'demo', 'houses', 'cottage-1.jpg');

/** Creates an agency in which each member has written one record of every table. */
export async function seedAgency(apiUrl: string, memberCount: number): Promise<ApiAccount[]> {
  const accounts: ApiAccount[] = [];
  for (let index = 0; index < memberCount; index++) {
    const account = await new ApiAccount(apiUrl).register(`Member ${index}`);
    await (index === 0
      ? account.createAgency('Test Lettings')
      : account.joinAgency(accounts[0].inviteCode));
    await seedRecords(account);
    accounts.push(account);
  }
  return accounts;
}

async function seedRecords(account: ApiAccount): Promise<void> {
  const ids: Record<string, string> = { members: account.memberId };
  for (const table of INSERTABLE_TABLES) {
    const payload = await buildInsertPayload(table, 'seed', async (target) => ids[target]);
    ids[table] = (await account.insertRecord(table, payload)).id;
  }
  await account.api.postForm(`/properties/${ids.properties}/photos`, {
    photo_id: randomUUID(),
    device_id: randomUUID(),
    file: createReadStream(PHOTO_PATH),
  });
}
