import { buildMember } from '@/testing/factories';

import { findOtherAdmin } from '../team';

describe('findOtherAdmin', () => {
  const founder = buildMember({ id: 'founder', role: 'admin', created_at: '2026-01-01T09:00:00Z' });

  it('returns the other admin who joined first', () => {
    const members = [
      buildMember({ id: 'later', role: 'admin', created_at: '2026-09-01T09:00:00Z' }),
      buildMember({ id: 'earlier', role: 'admin', created_at: '2026-03-01T09:00:00Z' }),
      founder,
    ];

    expect(findOtherAdmin(members, 'founder')?.id).toBe('earlier');
  });

  it('returns null for the only admin', () => {
    expect(findOtherAdmin([founder, buildMember({ role: 'valuer' })], 'founder')).toBeNull();
  });
});
