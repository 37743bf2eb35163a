import type { ApiSchemas, Identity, MemberRole } from '@/types/records';

import type { ApiClient } from './api/client';
import type { Reader } from './database/database';
import { readDeviceState, updateDeviceState } from './deviceState.service';
import type { AgencySession } from './session/types';

/** By member id. Null if none of the member's devices is signed in. */
export type LastSyncTimes = Partial<Record<string, string | null>>;

export async function fetchLastSyncTimes(api: ApiClient): Promise<LastSyncTimes> {
  const { data: members } = await api.get<ApiSchemas['TeamMember'][]>('/members');
  return Object.fromEntries(members.map((member) => [member.id, member.last_synced_at]));
}

export async function changeMemberRole(
  session: AgencySession,
  memberId: string,
  role: MemberRole,
): Promise<void> {
  await session.api.patch(`/members/${memberId}`, { role });
  await session.syncEngine.requestSync();
}

export async function removeMember(
  session: AgencySession,
  memberId: string,
  successorId: string,
): Promise<void> {
  await session.api.delete(`/members/${memberId}`, { params: { successor_id: successorId } });
  await session.syncEngine.requestSync();
}

export async function sendInvitation(
  api: ApiClient,
  request: ApiSchemas['InvitationRequest'],
): Promise<void> {
  await api.post('/agencies/invitations', request);
}

/** Returns the code as last fetched. It is not synced, so the server can have a newer one. */
export async function readInviteCode(reader: Reader): Promise<string | null> {
  const { identity } = await readDeviceState(reader);
  return identity?.agency?.invite_code ?? null;
}

function saveInviteCode(session: AgencySession, inviteCode: string | null): Promise<void> {
  return session.database.runTransaction(async (transaction) => {
    const { identity } = await readDeviceState(transaction);
    const agency = { ...session.agency, invite_code: inviteCode };
    await updateDeviceState(transaction, { identity: identity && { ...identity, agency } });
  });
}

export async function refreshInviteCode(session: AgencySession): Promise<string | null> {
  const { data: identity } = await session.api.get<Identity>('/me');
  const inviteCode = identity.agency?.invite_code ?? null;
  await saveInviteCode(session, inviteCode);
  return inviteCode;
}

export async function regenerateInviteCode(session: AgencySession): Promise<void> {
  const { data } =
    await session.api.post<ApiSchemas['InviteCodeResponse']>('/agencies/invite-code');
  await saveInviteCode(session, data.invite_code);
}
