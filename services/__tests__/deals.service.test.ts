import { buildRivalOffers } from '@/testing/dealFixtures';
import { createTestDevice } from '@/testing/device';
import { buildDeal, COLLEAGUE_ID } from '@/testing/factories';

import { findOpenDeal, listDealsByIds, listLinkedDeals, searchDeals } from '../deals.service';
import {
  listPropertyIdsWithMultipleAgreedDeals,
  listStageDeals,
  listStageTotals,
} from '../pipeline.service';

const FIRST_PAGE = { offset: 0, limit: 10 };

describe('searchDeals', () => {
  it.each([
    ['alder', ['Tom', 'Ann']],
    ['ba15lp', ['Tom', 'Ann']],
    ['Reed alder', ['Ann']],
    ['+447700900123', ['Ann']],
    ['calloway', []],
    ['%', []],
  ])('finds deals by "%s", with open deals first', async (searchText, expectedNames) => {
    const { reader } = await createTestDevice(buildRivalOffers({ deal: { stage: 'completed' } }));

    const deals = await searchDeals(reader, searchText, FIRST_PAGE);

    expect(deals.map((deal) => deal.applicant?.first_name)).toEqual(expectedNames);
  });

  it('omits deleted deals', async () => {
    const { reader } = await createTestDevice(buildRivalOffers({ deal: { deleted: true } }));

    expect(await searchDeals(reader, 'reed', FIRST_PAGE)).toEqual([]);
  });
});

describe('listDealsByIds', () => {
  it('returns a deal whose property and applicant are not on the device', async () => {
    const deal = buildDeal();
    const { reader } = await createTestDevice({ tables: { deals: [deal, buildDeal()] } });

    expect(await listDealsByIds(reader, [deal.id])).toMatchObject([
      { id: deal.id, property: null, applicant: null },
    ]);
  });
});

describe('listLinkedDeals', () => {
  it.each([
    ['person', 'applicant', 1],
    ['person', 'owner', 2],
    ['property', 'property', 2],
  ] as const)('lists the deals of the %s linked as %s', async (type, role, expectedCount) => {
    const records = buildRivalOffers();
    records.tables.deals.push(buildDeal());
    const { reader } = await createTestDevice(records);

    const deals = await listLinkedDeals(reader, { type, id: records[role].id }, FIRST_PAGE);

    expect(deals).toHaveLength(expectedCount);
  });
});

describe('findOpenDeal', () => {
  it.each([{ stage: 'fallen_through' }, { deleted: true }] as const)(
    'ignores a deal with %p',
    async (fields) => {
      const { tables, deal } = buildRivalOffers({ deal: fields });
      const { reader } = await createTestDevice({ tables });

      expect(await findOpenDeal(reader, deal)).toBeNull();
    },
  );
});

describe('listStageTotals', () => {
  const deals = [
    buildDeal({ value: 10_000_000_000 }),
    buildDeal({ value: 10_000_000_000, assignee_id: COLLEAGUE_ID }),
    buildDeal({ value: 125_000, kind: 'let' }),
    buildDeal({ value: 1, deleted: true }),
  ];

  it('sums each kind separately, without deleted deals', async () => {
    const { reader } = await createTestDevice({ tables: { deals } });

    expect(await listStageTotals(reader, null)).toEqual([
      { kind: 'let', stage: 'enquiry', dealCount: 1, totalValue: 125_000 },
      { kind: 'sale', stage: 'enquiry', dealCount: 2, totalValue: 20_000_000_000 },
    ]);
  });

  it('keeps an empty row for a kind that only other members have', async () => {
    const { reader } = await createTestDevice({ tables: { deals } });

    expect(await listStageTotals(reader, COLLEAGUE_ID)).toEqual([
      { kind: 'let', stage: 'enquiry', dealCount: 0, totalValue: 0 },
      { kind: 'sale', stage: 'enquiry', dealCount: 1, totalValue: 10_000_000_000 },
    ]);
  });
});

describe('listStageDeals', () => {
  it('pages one stage from the most recently entered deal', async () => {
    const deals = [
      buildDeal({ value: 1, stage_entered_at: '2027-01-01T09:00:00Z' }),
      buildDeal({ value: 3, stage_entered_at: '2027-01-03T09:00:00Z' }),
      buildDeal({ value: 2, stage_entered_at: '2027-01-02T09:00:00Z' }),
      buildDeal({ stage: 'offer' }),
    ];
    const { reader } = await createTestDevice({ tables: { deals } });

    const page = await listStageDeals(
      reader,
      { kind: 'sale', stage: 'enquiry', assigneeId: null },
      { offset: 1, limit: 5 },
    );

    expect(page.map((deal) => deal.value)).toEqual([2, 1]);
  });
});

describe('listPropertyIdsWithMultipleAgreedDeals', () => {
  it.each([
    [{ stage: 'progressing' }, 1],
    [{ stage: 'offer' }, 0],
    [{ stage: 'completed' }, 0],
    [{ stage: 'accepted', deleted: true }, 0],
  ] as const)('with a rival of %p finds %d', async (rivalDeal, expectedCount) => {
    const { reader } = await createTestDevice(
      buildRivalOffers({ deal: { stage: 'accepted' }, rivalDeal }),
    );

    expect(await listPropertyIdsWithMultipleAgreedDeals(reader)).toHaveLength(expectedCount);
  });
});
