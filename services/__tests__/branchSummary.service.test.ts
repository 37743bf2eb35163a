import { createTestDevice } from '@/testing/device';
import {
  ADMIN_ID,
  buildAppointment,
  buildDeal,
  buildTask,
  COLLEAGUE_ID,
} from '@/testing/factories';
import type { RemoteTables } from '@/types/records';

import { getBranchWorkload, getMemberWorkload, readBranchSummary } from '../branchSummary.service';

// The week of 25 October 2027 has 169 hours.
const TODAY = new Date('2027-10-28T00:00:00+01:00');
const THIS_WEEK = '2027-10-26T10:00:00Z';

async function readSummary(tables: RemoteTables) {
  const { reader } = await createTestDevice({ tables });
  return readBranchSummary(reader, TODAY);
}

describe('readBranchSummary', () => {
  it.each([
    [{ starts_at: '2027-10-24T22:59:00Z' }, 0],
    [{ starts_at: '2027-10-24T23:00:00Z' }, 1],
    [{ starts_at: '2027-10-31T23:30:00Z' }, 1],
    [{ starts_at: '2027-11-01T00:00:00Z' }, 0],
    [{ status: 'attended' }, 1],
    [{ status: 'cancelled' }, 0],
    [{ status: 'no_show' }, 0],
    [{ type: 'meeting' }, 0],
    [{ deleted: true }, 0],
  ] as const)('counts an appointment with %j as %i viewings', async (fields, expectedCount) => {
    const summary = await readSummary({
      appointments: [buildAppointment({ starts_at: THIS_WEEK, ...fields })],
    });

    expect(getBranchWorkload(summary).viewings).toBe(expectedCount);
  });

  it.each([
    [{ stage: 'progressing' }, 1],
    [{ kind: 'let' }, 1],
    [{ stage: 'completed' }, 0],
    [{ stage: 'fallen_through' }, 0],
    [{ deleted: true }, 0],
  ] as const)('counts a deal with %j as %i open deals', async (fields, expectedCount) => {
    const summary = await readSummary({ deals: [buildDeal(fields)] });

    expect(getBranchWorkload(summary).openDeals).toBe(expectedCount);
  });

  it.each([
    [{ due_at: '2027-10-27T22:59:00Z' }, 1],
    [{ due_at: '2027-10-27T23:00:00Z' }, 0],
    [{ due_at: null }, 0],
    [{ due_at: THIS_WEEK, done: true, done_at: THIS_WEEK }, 0],
  ])('counts a task with %j as %i overdue tasks', async (fields, expectedCount) => {
    const summary = await readSummary({ tasks: [buildTask(fields)] });

    expect(getBranchWorkload(summary).overdueTasks).toBe(expectedCount);
  });

  it('attributes each record to its assignee', async () => {
    const summary = await readSummary({
      appointments: [
        buildAppointment({ starts_at: THIS_WEEK }),
        buildAppointment({ starts_at: THIS_WEEK, type: 'valuation', assignee_id: COLLEAGUE_ID }),
      ],
      deals: [buildDeal(), buildDeal(), buildDeal({ assignee_id: COLLEAGUE_ID })],
    });

    expect([
      getMemberWorkload(summary, ADMIN_ID),
      getMemberWorkload(summary, COLLEAGUE_ID),
    ]).toEqual([
      { viewings: 1, valuations: 0, openDeals: 2, overdueTasks: 0 },
      { viewings: 0, valuations: 1, openDeals: 1, overdueTasks: 0 },
    ]);
  });
});
