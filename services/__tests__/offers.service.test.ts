import { createDealScenario } from '@/testing/dealScenario';
import { buildOffer } from '@/testing/factories';

import { listStageChanges } from '../dealDetails.service';
import { findOpenDeal } from '../deals.service';
import { acceptOffer } from '../dealStages.service';
import {
  closeOffer,
  deleteOffer,
  listPropertyOffers,
  recordApplicantOffer,
  recordOffer,
} from '../offers.service';

const NEW_TERMS = { amount: 62_000_000, conditions: null, buyer_position: null };

async function createRenegotiation() {
  const scenario = await createDealScenario({
    deal: { stage: 'progressing' },
    offer: { status: 'accepted' },
  });
  await scenario.runWrite((writer) => recordOffer(writer, scenario.details.deal, NEW_TERMS));
  return { ...scenario, details: await scenario.loadDetails() };
}

describe('recordOffer', () => {
  it('keeps the earlier offer and sets the value of the deal', async () => {
    const { runWrite, details, loadDetails } = await createDealScenario();

    await runWrite((writer) => recordOffer(writer, details.deal, NEW_TERMS));

    expect(await loadDetails()).toMatchObject({
      deal: { value: 62_000_000 },
      offers: [
        { amount: 62_000_000, status: 'pending' },
        { amount: 61_200_000, status: 'pending' },
      ],
    });
  });

  it.each([
    ['viewing', 'offer'],
    ['progressing', 'progressing'],
  ] as const)('takes a deal at %s to %s', async (stage, expectedStage) => {
    const { runWrite, details, loadDetails } = await createDealScenario({ deal: { stage } });

    await runWrite((writer) => recordOffer(writer, details.deal, NEW_TERMS));

    expect((await loadDetails()).deal.stage).toBe(expectedStage);
  });
});

describe('recordApplicantOffer', () => {
  it('uses the open deal of the applicant', async () => {
    const { runWrite, deal, loadDetails } = await createDealScenario();

    await runWrite((writer) => recordApplicantOffer(writer, deal, NEW_TERMS));

    expect((await loadDetails()).offers).toHaveLength(2);
  });

  it('creates a deal at the offer stage without a stage change', async () => {
    const { runWrite, reader, property, applicant } = await createDealScenario({
      deal: { stage: 'fallen_through' },
    });
    const pair = { property_id: property.id, applicant_id: applicant.id };

    await runWrite((writer) => recordApplicantOffer(writer, pair, NEW_TERMS));

    const deal = await findOpenDeal(reader, pair);
    expect(deal).toMatchObject({ stage: 'offer', value: 62_000_000 });
    expect(await listStageChanges(reader, deal!.id)).toEqual([]);
  });
});

describe('acceptOffer', () => {
  it('moves the deal at the accepted amount and marks the property under offer', async () => {
    const { runWrite, details, loadDetails } = await createDealScenario({ deal: { value: 1 } });

    await runWrite((writer) => acceptOffer(writer, details, details.offers[0], {}));

    expect(await loadDetails()).toMatchObject({
      deal: { stage: 'accepted', value: 61_200_000 },
      property: { status: 'under_offer' },
      offers: [{ status: 'accepted' }],
    });
  });

  it.each([
    ['keep', 'pending', 'offer'],
    ['reject', 'rejected', 'offer'],
    ['rejectAndClose', 'rejected', 'fallen_through'],
  ] as const)('applies the rival decision %s', async (decision, status, stage) => {
    const { runWrite, details, loadDetails, rivalDeal } = await createDealScenario();

    await runWrite((writer) =>
      acceptOffer(writer, details, details.offers[0], { [rivalDeal.id]: decision }),
    );

    expect(await loadDetails(rivalDeal.id)).toMatchObject({
      deal: { stage },
      offers: [{ status }],
    });
  });

  it('is reversed as a whole by Undo', async () => {
    const { runWrite, runSync, details, loadDetails, rivalDeal } = await createDealScenario();
    const write = await runWrite((writer) =>
      acceptOffer(writer, details, details.offers[0], { [rivalDeal.id]: 'rejectAndClose' }),
    );
    await runSync();

    await runWrite(write.undoOperation);
    await runSync();

    expect(await loadDetails()).toMatchObject({
      deal: { stage: 'offer' },
      property: { status: 'available' },
      offers: [{ status: 'pending' }],
      rivals: [
        {
          deal: { stage: 'offer', fall_through_reason: null },
          pendingOffers: [{ amount: 60_500_000 }],
        },
      ],
    });
  });

  it('leaves one accepted offer after a renegotiation', async () => {
    const { runWrite, details, loadDetails } = await createRenegotiation();

    await runWrite((writer) => acceptOffer(writer, details, details.offers[0], {}));

    expect(await loadDetails()).toMatchObject({
      deal: { stage: 'progressing', value: 62_000_000 },
      offers: [{ status: 'accepted' }, { status: 'withdrawn' }],
    });
  });
});

describe('closeOffer', () => {
  it('restores the agreed value when a renegotiation is rejected', async () => {
    const { runWrite, details, loadDetails } = await createRenegotiation();

    await runWrite((writer) => closeOffer(writer, details, details.offers[0], 'rejected'));

    expect((await loadDetails()).deal.value).toBe(61_200_000);
  });
});

describe('deleteOffer', () => {
  it.each([
    ['restores the asking price if the offer set the value', 61_200_000, 62_500_000],
    ['keeps a value that was edited afterwards', 60_000_000, 60_000_000],
  ])('%s', async (_name, value, expectedValue) => {
    const { runWrite, details, loadDetails } = await createDealScenario({ deal: { value } });

    await runWrite((writer) => deleteOffer(writer, details, details.offers[0]));

    expect(await loadDetails()).toMatchObject({ deal: { value: expectedValue }, offers: [] });
  });

  it('prefers the accepted amount to a later rejected one', async () => {
    const { runWrite, details, loadDetails } = await createDealScenario();
    const [offer] = details.offers;
    const offers = [
      offer,
      buildOffer({ status: 'rejected', amount: 28_000_000 }),
      buildOffer({ status: 'accepted', amount: 30_000_000 }),
    ];

    await runWrite((writer) => deleteOffer(writer, { ...details, offers }, offer));

    expect((await loadDetails()).deal.value).toBe(30_000_000);
  });
});

describe('listPropertyOffers', () => {
  it.each([
    ['the highest amount first', {}, [61_200_000, 60_500_000]],
    ['a rejected offer last', { offer: { status: 'rejected' } }, [60_500_000, 61_200_000]],
    ['a failed deal last', { deal: { stage: 'fallen_through' } }, [60_500_000, 61_200_000]],
    ['no offer of a deleted deal', { deal: { deleted: true } }, [60_500_000]],
  ] as const)('lists %s', async (_name, overrides, expectedAmounts) => {
    const { reader, property } = await createDealScenario(overrides);

    const rows = await listPropertyOffers(reader, property.id, { offset: 0, limit: 10 });

    expect(rows.map((row) => row.offer.amount)).toEqual(expectedAmounts);
  });
});
