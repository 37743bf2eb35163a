import { array, assert, constantFrom, integer, property, record } from 'fast-check';
import times from 'lodash/times';

import { addMinutes, formatTime } from '../dates';
import { type DiaryBlock, filterByDay, layOutDay, listFreeSlots } from '../diaryLayout';
import { buildMinuteOffsets } from '../diaryScale';

const DAY = new Date('2027-01-14T00:00');

function buildInterval(startTime: string, endTime: string) {
  return { starts_at: `2027-01-14T${startTime}Z`, ends_at: `2027-01-14T${endTime}Z` };
}

describe('layOutDay', () => {
  it.each([
    ['2027-03-28T09:00Z', '2027-03-28T00:00'],
    ['2027-10-31T10:00Z', '2027-10-31T00:00'],
  ])('positions %s on the 10:00 line on the day of a clock change', (startsAt, day) => {
    const viewing = { starts_at: startsAt, ends_at: addMinutes(startsAt, 30) };

    expect(layOutDay([viewing], new Date(day), 3)).toMatchObject([
      { startMinute: 600, endMinute: 630 },
    ]);
  });

  it('ends a 30-minute viewing from 00:45 on 28 March at 02:15', () => {
    const viewing = { starts_at: '2027-03-28T00:45Z', ends_at: '2027-03-28T01:15Z' };

    expect(layOutDay([viewing], new Date('2027-03-28T00:00'), 3)).toMatchObject([
      { endMinute: 135 },
    ]);
  });

  it('uses a 30-minute block when the clocks go back during an appointment', () => {
    const viewing = { starts_at: '2027-10-31T00:45Z', ends_at: '2027-10-31T01:15Z' };

    expect(layOutDay([viewing], new Date('2027-10-31T00:00'), 3)).toMatchObject([
      { startMinute: 105, endMinute: 135 },
    ]);
  });

  it.each([
    ['23:00', '00:00', '2027-01-14', [{ startMinute: 1380, endMinute: 1440 }]],
    ['23:00', '00:00', '2027-01-15', []],
    ['22:00', '01:00', '2027-01-14', [{ startMinute: 1320, endMinute: 1440 }]],
    ['22:00', '01:00', '2027-01-15', [{ startMinute: 0, endMinute: 60 }]],
  ])('clips %s–%s to %s', (startTime, endTime, date, expectedBlocks) => {
    const item = { starts_at: `2027-01-14T${startTime}Z`, ends_at: `2027-01-15T${endTime}Z` };

    expect(layOutDay([item], new Date(`${date}T00:00`), 3)).toMatchObject(expectedBlocks);
  });

  it.each([
    ['10:30', '11:00'],
    ['10:15', '10:30'],
  ])('gives the full width to appointments that touch at %s', (sharedTime, endTime) => {
    const items = [buildInterval('10:00', sharedTime), buildInterval(sharedTime, endTime)];

    expect(layOutDay(items, DAY, 3)).toMatchObject([{ laneCount: 1 }, { laneCount: 1 }]);
  });

  it('positions overlapping appointments side by side', () => {
    const items = [buildInterval('10:00', '10:30'), buildInterval('10:15', '10:45')];

    expect(layOutDay(items, DAY, 3)).toMatchObject([
      { laneIndex: 0, laneCount: 2 },
      { laneIndex: 1, laneCount: 2 },
    ]);
  });

  it('groups the appointments that exceed maxLaneCount', () => {
    const items = times(10, () => buildInterval('10:00', '10:30'));

    expect(layOutDay(items, DAY, 3).map((block) => block.items.length)).toEqual([1, 1, 8]);
  });

  it('starts a new group after an hour of continuous overlaps', () => {
    const items = [
      buildInterval('10:00', '10:45'),
      buildInterval('10:30', '11:15'),
      buildInterval('11:00', '11:45'),
      buildInterval('11:30', '12:15'),
    ];

    expect(layOutDay(items, DAY, 1)).toMatchObject([
      { startMinute: 600, endMinute: 660 },
      { startMinute: 660, endMinute: 735 },
    ]);
  });
});

describe('layOutDay for generated days', () => {
  const RUN_OPTIONS = { seed: 20270114, numRuns: 500 };
  const layoutArbitrary = record({
    date: constantFrom('2027-01-14', '2027-03-28', '2027-10-31'),
    maxLaneCount: integer({ min: 1, max: 6 }),
    spans: array(
      record({
        offsetMinutes: integer({ min: -120, max: 1500 }),
        durationMinutes: constantFrom(1, 15, 30, 45, 60, 95, 720),
      }),
      { maxLength: 40, size: 'max' },
    ),
  }).map(({ date, maxLaneCount, spans }) => {
    const day = new Date(`${date}T00:00`);
    const items = spans.map(({ offsetMinutes, durationMinutes }, id) => ({
      id,
      starts_at: addMinutes(day, offsetMinutes),
      ends_at: addMinutes(day, offsetMinutes + durationMinutes),
    }));
    return {
      dayItems: filterByDay(items, day),
      blocks: layOutDay(items, day, maxLaneCount),
    };
  });

  function startsBeforeEnd(first: DiaryBlock<unknown>, second: DiaryBlock<unknown>) {
    return (
      first.startMinute < second.endMinute &&
      first.laneIndex / first.laneCount < (second.laneIndex + 1) / second.laneCount
    );
  }

  function findCoveredBlocks(blocks: DiaryBlock<unknown>[]) {
    return blocks.filter((block) =>
      blocks.some(
        (other) =>
          other !== block && startsBeforeEnd(block, other) && startsBeforeEnd(other, block),
      ),
    );
  }

  function findSmallBlocks(blocks: DiaryBlock<unknown>[]) {
    const offsets = buildMinuteOffsets(blocks, 2);
    return blocks.filter((block) => !(offsets[block.endMinute] - offsets[block.startMinute] >= 59));
  }

  it('never covers one block with another', () => {
    assert(
      property(layoutArbitrary, ({ blocks }) => {
        expect(findCoveredBlocks(blocks)).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  });

  it('includes each appointment of the day exactly once', () => {
    assert(
      property(layoutArbitrary, ({ blocks, dayItems }) => {
        const itemIds = blocks.flatMap((block) => block.items.map(({ id }) => id));

        expect(itemIds.sort()).toEqual(dayItems.map(({ id }) => id).sort());
      }),
      RUN_OPTIONS,
    );
  });

  it('gives every block at least the height of half an hour', () => {
    assert(
      property(layoutArbitrary, ({ blocks }) => {
        expect(findSmallBlocks(blocks)).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  });
});

describe('listFreeSlots', () => {
  it('omits booked slots and starts a partly booked slot when its appointment ends', () => {
    const blocks = layOutDay([buildInterval('00:30', '01:15')], DAY, 2);

    const startTimes = listFreeSlots(blocks, DAY).map((slot) => formatTime(slot.startsAt));

    expect(startTimes.slice(0, 3)).toEqual(['00:00', '01:15', '01:30']);
  });

  it('omits a slot that two short appointments fill', () => {
    const items = [buildInterval('00:00', '00:15'), buildInterval('00:15', '00:30')];

    const [firstSlot] = listFreeSlots(layOutDay(items, DAY, 2), DAY);

    expect(formatTime(firstSlot.startsAt)).toBe('00:30');
  });

  it('omits the hour that the clocks skip', () => {
    const slots = listFreeSlots([], new Date('2027-03-28T00:00'));

    expect(slots.slice(0, 3).map((slot) => formatTime(slot.startsAt))).toEqual([
      '00:00',
      '00:30',
      '02:00',
    ]);
  });
});
