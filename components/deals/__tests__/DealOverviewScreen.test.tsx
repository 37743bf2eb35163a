import { screen } from '@testing-library/react-native';

import { offers } from '@/services/database/schema';
import { findCurrentStage, renderDeal, selectStage } from '@/testing/dealScreen';
import { buildDeal, COLLEAGUE_ID } from '@/testing/factories';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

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
