import times from 'lodash/times';

import { buildDiaryAppointment } from '@/testing/diaryFactories';

import { buildGridLayout } from '../diaryColumns';
import { getPeriodDays } from '../diaryPeriods';

const DAY = new Date('2027-01-14T00:00');
const AVAILABLE_WIDTH = 330;

describe('buildGridLayout', () => {
  const memberIds = times(10, (index) => `member-${index}`);
  const appointments = memberIds.map((id) => buildDiaryAppointment({ assignee_id: id }));

  it('scrolls a branch day with ten colleagues at a readable column width', () => {
    const period = { days: [DAY], assigneeId: null, appointments };

    expect(buildGridLayout(period, memberIds, AVAILABLE_WIDTH)).toMatchObject({
      columns: { length: 10 },
      columnWidth: 120,
      isScrollable: true,
    });
  });

  it('orders colleague columns by memberIds', () => {
    const period = { days: [DAY], assigneeId: null, appointments: appointments.slice(0, 2) };

    const { columns } = buildGridLayout(period, ['member-1', 'member-0'], AVAILABLE_WIDTH);

    expect(columns.map((column) => column.assigneeId)).toEqual(['member-1', 'member-0']);
  });

  describe("one member's double booking in the 3-day mode", () => {
    const period = {
      days: getPeriodDays('threeDay', DAY),
      assigneeId: 'member-0',
      appointments: times(2, () => buildDiaryAppointment({ assignee_id: 'member-0' })),
    };

    it('is side by side', () => {
      const { columns } = buildGridLayout(period, memberIds, AVAILABLE_WIDTH);

      expect(columns[0].blocks).toMatchObject([{ laneIndex: 0 }, { laneIndex: 1 }]);
    });

    it.each([
      ['on a narrow screen', 260, 1],
      ['with large text', AVAILABLE_WIDTH, 1.3],
    ])('is one group %s', (_name, availableWidth, textScale) => {
      const { columns } = buildGridLayout(period, memberIds, availableWidth, textScale);

      expect(columns[0].blocks).toMatchObject([{ laneCount: 1, items: { length: 2 } }]);
    });
  });
});
