import { screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import { buildRivalOffers } from '@/testing/dealFixtures';
import { buildDeal, buildProperty, COLLEAGUE_ID } from '@/testing/factories';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

function findStageHeading(name: string) {
  return screen.findByRole('heading', { name });
}

async function selectProperty(address: RegExp) {
  await pressButton(/^Property:/);
  await pressButton(address);
}

async function startNewDeal(address: RegExp) {
  await pressButton('Quick add');
  await pressButton('Deal');
  await selectProperty(address);
  await pressButton(/^Applicant:/);
  await pressButton(/Ann Reed/);
}

function buildAgencyWithFlat() {
  const { tables } = buildRivalOffers({ rivalDeal: { assignee_id: COLLEAGUE_ID } });
  tables.properties.push(buildProperty({ address_line: 'Flat 6', kind: 'let', price: 125_000 }));
  return { tables };
}

describe('PipelineScreen', () => {
  it('opens the deal form from the empty state', async () => {
    await renderApp('/pipeline');

    await pressButton('Add a deal');
    await pressButton('Save deal');

    expect(await screen.findByText('Choose a property')).toBeOnTheScreen();
    expect(screen.getByText('Choose an applicant')).toBeOnTheScreen();
  });

  it('totals every deal of a stage although it renders only the visible ones', async () => {
    const deals = times(500, () => buildDeal({ value: 10_000_050 }));
    await renderApp('/pipeline', { tables: { deals } });

    expect(await findStageHeading('Enquiry: 500 deals, £50,000,250')).toBeOnTheScreen();
    expect((await screen.findAllByText('£100,001')).length).toBeLessThan(30);
  });

  it('has no Sales/Lettings switch with only sales', async () => {
    await renderApp('/pipeline', buildRivalOffers());

    expect(await screen.findByText('£1,217,000 in open sales')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Lettings' })).toBeNull();
  });

  it('hides closed deals until "Show closed" is on', async () => {
    await renderApp('/pipeline', { tables: { deals: [buildDeal({ stage: 'completed' })] } });
    await screen.findByText('No deals to show');

    await pressControl('switch', 'Show closed');

    expect(await findStageHeading('Completed: 1 deal, £612,000')).toBeOnTheScreen();
  });

  it('filters by assignee', async () => {
    await renderApp('/pipeline', buildAgencyWithFlat());

    await pressButton('Everyone');
    await pressControl('radio', /Megan Cole/);

    expect(await findStageHeading('Offer: 1 deal, £605,000')).toBeOnTheScreen();
    expect(await screen.findByText('Tom Ashby · with Megan')).toBeOnTheScreen();
  });

  it('marks a deal after 14 days in its stage', async () => {
    await renderApp(
      '/pipeline',
      buildRivalOffers({
        deal: { stage_entered_at: '2026-12-30T09:00:00Z' },
        rivalDeal: { stage_entered_at: '2026-12-31T09:00:00Z' },
      }),
    );

    expect(await screen.findByLabelText(/without moving/)).toHaveTextContent('15 days');
    expect(screen.getByText('14 days')).toBeOnTheScreen();
  });

  it('flags two accepted deals on one property', async () => {
    await renderApp(
      '/pipeline',
      buildRivalOffers({ deal: { stage: 'accepted' }, rivalDeal: { stage: 'progressing' } }),
    );

    await waitFor(() => expect(screen.getAllByText('Rival deal also accepted')).toHaveLength(2));
  });

  it('briefly names the colleague who moved a deal', async () => {
    const { tables, deal } = buildRivalOffers();
    const { server } = await renderApp('/pipeline', { tables });
    await screen.findByText('Ann Reed · with Priya');

    server.store.putRecord('deals', { ...deal, stage: 'accepted', updated_by_id: COLLEAGUE_ID });

    expect(await screen.findByText('Moved by Megan just now')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryAllByText('Moved by Megan just now').length).toBe(0));
  });
});

describe('DealFormSheet', () => {
  it('brings a new deal into view, valued at the asking price', async () => {
    await renderApp('/pipeline', buildAgencyWithFlat());
    await pressButton('Everyone');
    await pressControl('radio', /Megan Cole/);

    await startNewDeal(/Flat 6/);
    await pressButton('Save deal');

    expect(await findStageHeading('Enquiry: 1 deal, £1,250 pcm')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Lettings' })).toBeChecked();
  });

  it('replaces an unedited value when the property changes', async () => {
    await renderApp('/pipeline', buildAgencyWithFlat());
    await startNewDeal(/Flat 6/);

    await selectProperty(/14 Alder Crescent/);

    expect(await screen.findByDisplayValue('625,000')).toBeOnTheScreen();
  });

  it('keeps a typed value when the property changes', async () => {
    await renderApp('/pipeline', buildAgencyWithFlat());
    await startNewDeal(/Flat 6/);
    await fillField('Monthly rent', '600k');

    await selectProperty(/14 Alder Crescent/);

    expect(await screen.findByLabelText('Price')).toHaveDisplayValue('600k');
  });

  it('warns of an open deal for the same pair, and still saves', async () => {
    await renderApp('/pipeline', buildRivalOffers());

    await startNewDeal(/14 Alder Crescent/);
    await screen.findByText(/already has an open deal on this property, at Offer/);
    await pressButton('Save deal');

    expect(await findStageHeading('Enquiry: 1 deal, £625,000')).toBeOnTheScreen();
  });
});
