import type { Identity, RemoteRecord } from '@/types/records';

import type { ApiClient } from '../api/client';
import type { SyncContext } from '../sync/context';
import type { SyncEngine } from '../sync/SyncEngine';

/** A signed-in member of an agency. */
export interface AgencySession extends SyncContext {
  agency: NonNullable<Identity['agency']>;
  /** The member at sign-in. The `members` table has the current copy. */
  initialMember: RemoteRecord<'members'>;
  syncEngine: SyncEngine;
}

/** A signed-in account. */
export interface AccountSession {
  account: Identity['account'];
  api: ApiClient;
  token: string;
  abortController: AbortController;
  /** Null until the account creates or joins an agency. */
  agencySession: AgencySession | null;
}

export type SignOutReason =
  | 'signed_out'
  | 'token_expired'
  | 'server_restored'
  | 'member_removed'
  | 'device_revoked'
  | 'left_agency'
  | 'account_deleted';

export interface SessionState {
  session: AccountSession | null;
  /** Why the previous session ended. */
  signOutReason: SignOutReason | null;
}
