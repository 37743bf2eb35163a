import minBy from 'lodash/minBy';

import type { Member } from '@/types/records';

/** Returns the admin other than `memberId` who joined first, or null if there is none. */
export function findOtherAdmin(activeMembers: Member[], memberId: string): Member | null {
  const otherAdmins = activeMembers.filter(({ id, role }) => role === 'admin' && id !== memberId);
  return minBy(otherAdmins, (member) => Date.parse(member.created_at)) ?? null;
}
