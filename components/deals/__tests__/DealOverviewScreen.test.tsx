import { screen, waitFor } from '@testing-library/react-native';

import { offers } from '@/services/database/schema';
import { buildRivalOffers } from '@/testing/dealFixtures';
import { buildDeal, COLLEAGUE_ID } from '@/testing/factories';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const RENT_WARNING =
  'The property is advertised at £1,250 pcm. Accepting £1,300 pcm is unlawful for most lets in England.';

function renderDeal(overrides?: Parameters<typeof buildRivalOffers>[0]) {
  const { deal, tables } = buildRivalOffers(overrides);
  return renderApp(`/deal/${deal.id}`, { tables });
}

async function selectStage(stage: string) {
  await pressButton('Change stage');
  await pressControl('radio', stage);
}

function findCurrentStage(stage: string) {
  return screen.findByRole('button', { name: `Current stage: ${stage}` });
}

describe('DealOverviewScreen', () => {
  it('shows a deal whose property and applicant have not synced', async () => {
    const deal = buildDeal();
    await renderApp(`/deal/${deal.id}`, { tables: { deals: [deal] } });

    expect(await screen.findByText('Property not synced yet')).toBeOnTheScreen();
  });

  it('records who moved the deal in its history', async () => {
    await renderDeal();

    await selectStage('Viewing');

    expect(await screen.findByText('Offer to Viewing')).toBeOnTheScreen();
    expect(screen.getByText(/^Priya Shah · Today, 10:5\d$/)).toBeOnTheScreen();
  });

  it('undoes a move made with a stage arrow', async () => {
    await renderDeal();
    await pressButton('Move to Enquiry');
    await findCurrentStage('Enquiry');

    await pressButton('Undo');

    expect(await findCurrentStage('Offer')).toBeOnTheScreen();
  });

  it("keeps a move chosen after a colleague's edit arrived with the picker open", async () => {
    const { server, runSync } = await renderDeal();
    const [deal] = server.store.listRecords('deals');
    await pressButton('Change stage');
    server.store.putRecord('deals', { ...deal, stage: 'viewing', updated_by_id: COLLEAGUE_ID });
    await screen.findByRole('radio', { name: 'Viewing', checked: true });

    await pressControl('radio', 'Enquiry');
    await screen.findByText('Moved to Enquiry');
    await runSync();

    expect(server.store.listRecords('deals')).toContainEqual(
      expect.objectContaining({ id: deal.id, stage: 'enquiry' }),
    );
  });

  it('asks to accept an offer that is saved but not yet on the screen', async () => {
    const { session } = await renderDeal({ offer: { deleted: true } });
    await screen.findByText('No offers yet');
    await session.database.runTransaction(async (transaction) => {
      await transaction.update(offers).set({ deleted: false });
    });

    await pressButton('Move to Accepted');

    expect(await screen.findByText('Accept £612,000?')).toBeOnTheScreen();
  });

  it('edits the price', async () => {
    await renderDeal();

    await pressButton('More actions');
    await pressButton('Edit price');
    await fillField('Price', '500k');
    await pressButton('Save price');

    expect(await screen.findByText('£500,000')).toBeOnTheScreen();
    expect(screen.getByText('Ann Reed · 80% of asking')).toBeOnTheScreen();
  });

  it('reassigns the deal', async () => {
    await renderDeal();

    await pressButton(/Assigned to/);
    await pressControl('radio', /Megan Cole/);

    expect(await screen.findByRole('button', { name: /Megan Cole/ })).toBeOnTheScreen();
  });

  it('requires a reason for a fall-through', async () => {
    await renderDeal();
    await selectStage('Fallen through');
    await pressButton('Mark fallen through');
    await screen.findByText('Say why the deal fell through');

    await pressControl('radio', 'Chain collapsed');
    await pressButton('Mark fallen through');

    expect(await screen.findByText('Fell through: Chain collapsed')).toBeOnTheScreen();
  });

  it('offers to mark the property sold on completion', async () => {
    await renderDeal({ deal: { stage: 'progressing' }, property: { status: 'under_offer' } });

    await selectStage('Completed');
    await pressControl('radio', 'Mark as sold');
    await pressButton('Mark completed');

    expect(await screen.findByText('Sold')).toBeOnTheScreen();
  });

  it('shows the applicant of a completed let as its tenant', async () => {
    await renderDeal({
      deal: { stage: 'progressing' },
      property: { kind: 'let', status: 'sold_let' },
    });

    await selectStage('Completed');

    expect(await screen.findByText('Ann Reed is now a tenant')).toBeOnTheScreen();
    expect(await screen.findByText('Tenant')).toBeOnTheScreen();
  });

  it('offers to mark the property of an accepted deal under offer', async () => {
    await renderDeal({ deal: { stage: 'accepted' } });

    await pressButton('Mark under offer');

    expect(await screen.findByText('Under offer')).toBeOnTheScreen();
  });

  it('offers to close a deal whose property has been sold to someone else', async () => {
    await renderDeal({ property: { status: 'sold_let' }, rivalDeal: { stage: 'completed' } });
    await screen.findByText('The property has been sold.');

    await pressButton('Close deal');
    await pressControl('radio', 'Another offer won');
    await pressButton('Mark fallen through');

    expect(await screen.findByText('Fell through: Another offer won')).toBeOnTheScreen();
  });

  it('flags another accepted deal on the property', async () => {
    await renderDeal({ deal: { stage: 'accepted' }, rivalDeal: { stage: 'accepted' } });

    expect(
      await screen.findByText('This property has another accepted deal, with Tom Ashby.'),
    ).toBeOnTheScreen();
  });

  it('has no stage picker for a deleted deal', async () => {
    await renderDeal({ deal: { deleted: true } });

    expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Change stage' })).toBeNull();
  });
});

describe('offers', () => {
  it('lists a new offer beside the earlier one', async () => {
    await renderDeal();

    await pressButton('Record offer');
    await fillField('Amount', '620k');
    await pressButton('Save offer');

    expect(await screen.findByRole('button', { name: /£620,000/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /£612,000/ })).toBeOnTheScreen();
  });

  it('keeps the position and conditions of the previous offer in a raised one', async () => {
    const { reader } = await renderDeal({
      offer: { buyer_position: 'cash_buyer', conditions: 'Subject to survey' },
    });

    await pressButton('Record offer');
    await screen.findByDisplayValue('Subject to survey');
    await fillField('Amount', '620k');
    await pressButton('Save offer');
    await screen.findByText('Offer recorded');

    expect(await reader.select().from(offers)).toContainEqual(
      expect.objectContaining({
        amount: 62_000_000,
        buyer_position: 'cash_buyer',
        conditions: 'Subject to survey',
      }),
    );
  });

  it('keeps the conditions of the previous offer through Reload', async () => {
    const { deal, tables } = buildRivalOffers({ offer: { conditions: 'Subject to survey' } });
    const { server } = await renderApp(`/deal/${deal.id}`, { tables });
    await pressButton('Record offer');
    await screen.findByDisplayValue('Subject to survey');
    server.store.putRecord('deals', { ...deal, value: 61_500_000, updated_by_id: COLLEAGUE_ID });

    await pressButton('Reload');

    await waitFor(() => expect(screen.queryByText('Reload')).toBeNull());
    expect(screen.getByDisplayValue('Subject to survey')).toBeOnTheScreen();
  });

  it('offers to close the deal and relist the property when its accepted offer is withdrawn', async () => {
    await renderDeal({
      deal: { stage: 'accepted' },
      offer: { status: 'accepted' },
      property: { status: 'under_offer' },
    });

    await pressButton(/£612,000/);
    await pressButton('Withdraw');
    await pressControl('radio', 'Applicant withdrew');
    await pressControl('radio', 'Mark as available');
    await pressButton('Mark fallen through');

    expect(await findCurrentStage('Fallen through')).toBeOnTheScreen();
    expect(await screen.findByText('Available')).toBeOnTheScreen();
  });

  it('starts the first offer for a let at the advertised rent', async () => {
    await renderDeal({ property: { kind: 'let', price: 125_000 }, offer: { deleted: true } });

    await pressButton('Record offer');

    expect(await screen.findByLabelText('Monthly rent')).toHaveDisplayValue('1,250');
  });

  it('shows when the written confirmation is due', async () => {
    await renderDeal();

    expect(
      await screen.findByText('Confirm the £612,000 offer in writing by Mon 18 Jan'),
    ).toBeOnTheScreen();
  });

  it('opens a drafted e-mail without recording it as sent', async () => {
    const { dependencies, server, runSync } = await renderDeal();

    await pressButton('Confirm');
    await pressButton('Draft e-mail: Ann Reed');
    await runSync();

    expect(dependencies.systemLinks.openedUrls).toEqual([
      expect.stringMatching(/^mailto:ann@example\.com\?subject=Offer%20of%20%C2%A3612%2C000/),
    ]);
    expect(server.store.listRecords('offers')[0].applicant_confirmed_at).toBeNull();
  });

  it('records the confirmation of only the party marked as sent', async () => {
    await renderDeal();

    await pressButton('Confirm');
    await pressButton('Mark as sent: Iris Calloway');

    expect(await screen.findByText('Vendor · Sent Thu 14 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Applicant · Not sent yet')).toBeOnTheScreen();
  });

  it('rejects an offer', async () => {
    await renderDeal();

    await pressButton(/£612,000/);
    await pressButton('Reject');

    expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  });

  it('requires a decision on each rival offer before accepting', async () => {
    await renderDeal();

    await selectStage('Accepted');
    await pressButton('Accept offer');

    expect(await screen.findByText('Choose what happens to this offer')).toBeOnTheScreen();
  });

  it.each(['pending', 'withdrawn'] as const)(
    'asks before accepting a rent above the advertised one, with a %s offer',
    async (status) => {
      const { server, runSync } = await renderDeal({
        property: { kind: 'let', price: 125_000 },
        deal: { value: 130_000 },
        offer: { amount: 130_000, status },
      });

      await selectStage('Accepted');
      await screen.findByText(RENT_WARNING);
      await pressButton('Cancel');
      await runSync();

      expect(server.store.listRecords('stage_changes')).toEqual([]);
      expect(await findCurrentStage('Offer')).toBeOnTheScreen();
    },
  );
});
