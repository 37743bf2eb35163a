import { useCallback, useMemo } from 'react';

import { useAgencySession } from '@/context/SessionContext';
import { listMembers } from '@/services/members.service';
import type { Member } from '@/types/records';

import { useLocalQuery } from './useLocalQuery';

const NO_MEMBERS: Member[] = [];

function useAllMembers(): Member[] {
  return (
    useLocalQuery({ key: ['members'], tables: ['members'], read: listMembers }).data ?? NO_MEMBERS
  );
}

export function useActiveMembers(): Member[] {
  const members = useAllMembers();
  return useMemo(() => members.filter((member) => !member.deleted), [members]);
}

export function useCurrentMember(): Member {
  const { initialMember } = useAgencySession();
  return useAllMembers().find((member) => member.id === initialMember.id) ?? initialMember;
}

/** Returns a lookup of display names, removed members included. An unknown id gives "". */
export function useMemberNames(): (memberId: string) => string {
  const members = useAllMembers();
  return useCallback(
    (memberId) => members.find((member) => member.id === memberId)?.display_name ?? '',
    [members],
  );
}
