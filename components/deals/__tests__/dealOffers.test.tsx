import { screen, waitFor } from '@testing-library/react-native';

import { offers } from '@/services/database/schema';
import { buildRivalOffers } from '@/testing/dealFixtures';
import { findCurrentStage, renderDeal, RENT_WARNING, selectStage } from '@/testing/dealScreen';
import { COLLEAGUE_ID } from '@/testing/factories';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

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
