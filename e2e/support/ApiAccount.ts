import { randomUUID } from 'node:crypto';

import { type AxiosInstance, create as createAxios } from 'axios';

import type { RemoteRecord, TableName } from '@/types/records';

/** An account that prepares and checks data through the API, as another phone would. */
export class ApiAccount {
  readonly email = `${randomUUID()}@example.com`;
  readonly password = 'correct horse battery';
  readonly api: AxiosInstance;
  memberId = '';
  inviteCode = '';
  private readonly deviceId = randomUUID();

  constructor(apiUrl: string) {
    this.api = createAxios({ baseURL: apiUrl, proxy: false, headers: { Connection: 'close' } });
  }

  async register(displayName: string) {
    const { data } = await this.api.post('/auth/register', {
      email: this.email,
      password: this.password,
      display_name: displayName,
    });
    this.api.defaults.headers.common.Authorization = `Bearer ${data.token}`;
    return this;
  }

  async createAgency(name: string) {
    const { data } = await this.api.post('/agencies', { name });
    this.memberId = data.member.id;
    this.inviteCode = data.agency.invite_code;
  }

  async joinAgency(inviteCode: string) {
    const { data } = await this.api.post('/agencies/join', { invite_code: inviteCode });
    this.memberId = data.member.id;
  }

  insertRecord<Table extends TableName>(table: Table, payload: Partial<RemoteRecord<Table>>) {
    return this.sendChange<Table>({ table, op: 'insert', record_id: randomUUID(), payload });
  }

  insertRecords<Table extends TableName>(table: Table, payloads: Partial<RemoteRecord<Table>>[]) {
    return this.sendChanges<Table>(
      payloads.map((payload) => ({ table, op: 'insert', record_id: randomUUID(), payload })),
    );
  }

  updateRecord<Table extends TableName>(
    table: Table,
    record: RemoteRecord<Table>,
    payload: Partial<RemoteRecord<Table>>,
  ) {
    return this.sendChange<Table>({
      table,
      op: 'update',
      record_id: record.id,
      base_updated_at: record.updated_at,
      payload,
    });
  }

  async listRecords<Table extends TableName>(table: Table): Promise<RemoteRecord<Table>[]> {
    return (await this.api.get('/sync', { params: { limit: 10_000 } })).data.tables[table];
  }

  private async sendChange<Table extends TableName>(change: object): Promise<RemoteRecord<Table>> {
    const [record] = await this.sendChanges<Table>([change]);
    return record;
  }

  private async sendChanges<Table extends TableName>(changes: object[]) {
    const { data } = await this.api.post('/changes', {
      device_id: this.deviceId,
      changes: changes.map((change) => ({
        id: randomUUID(),
        created_at: new Date().toISOString(),
        ...change,
      })),
    });
    const records: RemoteRecord<Table>[] = [];
    for (const { error, record } of data.results) {
      if (error) {
        throw new Error(`The change was refused with code=${error.code}: ${error.detail}`);
      }
      records.push(record);
    }
    return records;
  }
}
