import { layOutDay } from '../diaryLayout';
import { buildMinuteOffsets } from '../diaryScale';

const DAY = new Date('2027-01-14T00:00');
const MINUTE_HEIGHT = 2;

function buildMidnightInterval(endTime: string) {
  return { starts_at: '2027-01-14T00:00Z', ends_at: `2027-01-14T${endTime}Z` };
}

describe('buildMinuteOffsets', () => {
  it('is linear when no block is under 30 minutes', () => {
    const blocks = layOutDay([buildMidnightInterval('00:45')], DAY, 2);

    const offsets = buildMinuteOffsets(blocks, MINUTE_HEIGHT);

    expect([offsets[45], offsets[1440]]).toEqual([90, 2880]);
  });

  it('stretches only the minutes of a 15-minute block', () => {
    const blocks = layOutDay([buildMidnightInterval('00:15')], DAY, 2);

    const offsets = buildMinuteOffsets(blocks, MINUTE_HEIGHT);

    expect([offsets[15], offsets[30]]).toEqual([60, 90]);
  });
});
