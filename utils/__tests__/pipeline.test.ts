import type { StageTotal } from '@/types/deals';

import { buildPipeline } from '../pipeline';

const SALE_OFFERS: StageTotal = { kind: 'sale', stage: 'offer', dealCount: 2, totalValue: 900 };
const COMPLETED_SALES: StageTotal = { ...SALE_OFFERS, stage: 'completed', totalValue: 500 };
const LET_OFFERS: StageTotal = { kind: 'let', stage: 'offer', dealCount: 1, totalValue: 12 };

describe('buildPipeline', () => {
  it('never adds rents to sale prices', () => {
    expect(buildPipeline([SALE_OFFERS, LET_OFFERS], 'sale', false)).toMatchObject({
      hasBothKinds: true,
      openCount: 2,
      openValue: 900,
    });
  });

  it('uses the only kind that the agency has', () => {
    expect(buildPipeline([LET_OFFERS], 'sale', false)).toMatchObject({
      kind: 'let',
      hasBothKinds: false,
    });
  });

  it('leaves visible closed stages out of the open total', () => {
    const pipeline = buildPipeline([SALE_OFFERS, COMPLETED_SALES], 'sale', true);

    expect(pipeline.groups.map((group) => group.totalValue)).toEqual([0, 0, 900, 0, 0, 500, 0]);
    expect(pipeline.openValue).toBe(900);
  });
});
