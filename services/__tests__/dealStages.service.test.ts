import { createDealScenario } from '@/testing/dealScenario';

import { applyStageMove } from '../dealStages.service';

const COMPLETION = { stage: 'completed', propertyStatus: 'sold_let' } as const;

function createAgreedLet(applicant = {}) {
  return createDealScenario({
    applicant: { roles: ['applicant'], requirement_kind: 'let', ...applicant },
    property: { kind: 'let', status: 'under_offer' },
    deal: { stage: 'accepted' },
    offer: { status: 'accepted' },
  });
}

describe('applyStageMove', () => {
  it('stores the reason and the chosen property status of a fall-through', async () => {
    const { runWrite, details, loadDetails } = await createAgreedLet();

    await runWrite((writer) =>
      applyStageMove(writer, details, {
        stage: 'fallen_through',
        fallThroughReason: 'Failed references',
        propertyStatus: 'available',
      }),
    );

    expect(await loadDetails()).toMatchObject({
      deal: { stage: 'fallen_through', fall_through_reason: 'Failed references' },
      property: { status: 'available' },
      applicant: { roles: ['applicant'] },
    });
  });

  it('clears the reason when a deal reopens', async () => {
    const { runWrite, details, loadDetails } = await createDealScenario({
      deal: { stage: 'fallen_through', fall_through_reason: 'Chain collapsed' },
    });

    await runWrite((writer) => applyStageMove(writer, details, { stage: 'viewing' }));

    expect((await loadDetails()).deal.fall_through_reason).toBeNull();
  });

  it.each([
    ['progressing', 61_200_000, 'accepted'],
    ['completed', 61_200_000, 'accepted'],
    ['completed', 60_000_000, 'pending'],
    ['viewing', 61_200_000, 'pending'],
  ] as const)(
    'on a move to %s at value=%d, leaves the £612,000 offer %s',
    async (stage, value, expectedStatus) => {
      const { runWrite, details, loadDetails } = await createDealScenario({ deal: { value } });

      await runWrite((writer) => applyStageMove(writer, details, { stage }));

      expect((await loadDetails()).offers[0].status).toBe(expectedStatus);
    },
  );

  it.each([
    ['makes the applicant a tenant', {}, ['tenant'], null],
    [
      'keeps a buyer as an applicant',
      { requirement_kind: 'sale' },
      ['applicant', 'tenant'],
      'sale',
    ],
    ['leaves a deleted applicant unchanged', { deleted: true }, ['applicant'], 'let'],
    [
      'leaves an erased applicant unchanged',
      { erased_at: '2027-01-05T09:00:00.000Z' },
      ['applicant'],
      'let',
    ],
  ])('on completing a let, %s', async (_name, applicant, roles, requirementKind) => {
    const { runWrite, details, loadDetails } = await createAgreedLet(applicant);

    await runWrite((writer) => applyStageMove(writer, details, COMPLETION));

    expect((await loadDetails()).applicant).toMatchObject({
      roles,
      requirement_kind: requirementKind,
    });
  });

  it('does not make the buyer of a completed sale a tenant', async () => {
    const { runWrite, details, loadDetails } = await createDealScenario();

    await runWrite((writer) => applyStageMove(writer, details, COMPLETION));

    expect((await loadDetails()).applicant?.roles).toEqual(['applicant']);
  });

  it('restores the applicant with the deal and the property on Undo', async () => {
    const { runWrite, runSync, details, loadDetails } = await createAgreedLet();
    const write = await runWrite((writer) => applyStageMove(writer, details, COMPLETION));
    await runSync();

    await runWrite(write.undoOperation);
    await runSync();

    expect(await loadDetails()).toMatchObject({
      deal: { stage: 'accepted' },
      property: { status: 'under_offer' },
      applicant: { roles: ['applicant'], requirement_kind: 'let' },
    });
  });
});
