import { screen } from '@testing-library/react-native';

import { getRecord } from '@/services/database/queries';
import { tasks } from '@/services/database/schema';
import { buildAppointment, buildPerson, buildProperty } from '@/testing/factories';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import type { RemoteTables } from '@/types/records';

const property = buildProperty({ status: 'draft', price: 0 });
const valuation = buildAppointment({
  type: 'valuation',
  status: 'attended',
  property_id: property.id,
  suggested_price: 45_000_000,
});
const BASE_TABLES = { properties: [property], appointments: [valuation] };

function renderValuation(tables: RemoteTables = {}) {
  return renderApp(`/appointment/${valuation.id}`, { tables: { ...BASE_TABLES, ...tables } });
}

async function saveInstruction() {
  await pressButton('Save instruction');
  await screen.findByText('Instructed and on the market');
}

describe('a valuation', () => {
  it('asks for the suggested price, notes and a follow-up when marked attended', async () => {
    const { reader } = await renderValuation({
      appointments: [{ ...valuation, status: 'booked', suggested_price: null }],
    });

    await pressButton('Mark attended');
    await fillField('Suggested price', '475k');
    await fillField('Notes', 'New roof');
    await pressControl('radio', 'Next week');
    await pressButton('Save valuation');
    await screen.findByText('Valuation saved');

    expect(await getRecord(reader, 'appointments', valuation.id)).toMatchObject({
      status: 'attended',
      suggested_price: 47_500_000,
      notes: 'New roof',
    });
    expect(await reader.select().from(tasks)).toMatchObject([
      { due_at: '2027-01-21T09:00:00.000Z' },
    ]);
  });

  it('makes the property available and keeps the suggested price when instructed', async () => {
    const { reader } = await renderValuation();

    await pressButton('Instructed');
    await fillField('Asking price', '£465,000');
    await saveInstruction();

    expect(await getRecord(reader, 'properties', property.id)).toMatchObject({
      status: 'available',
      price: 46_500_000,
    });
    expect(await getRecord(reader, 'appointments', valuation.id)).toMatchObject({
      valuation_outcome: 'instructed',
      suggested_price: 45_000_000,
    });
  });

  it('links the vendor who attended to a property without an owner when instructed', async () => {
    const people = [buildPerson({ roles: ['tenant'] }), buildPerson({ roles: ['vendor'] })];
    const { reader } = await renderValuation({
      people,
      appointments: [{ ...valuation, person_ids: [people[0].id, people[1].id] }],
    });

    await pressButton('Instructed');
    await saveInstruction();

    expect(await getRecord(reader, 'properties', property.id)).toMatchObject({
      owner_person_id: people[1].id,
    });
  });

  it('restores the property when the instruction is undone', async () => {
    await renderValuation();
    await pressButton('Instructed');
    await saveInstruction();
    await screen.findByText('Available');

    await pressButton('Undo');

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
    expect(await screen.findByText('Undecided')).toBeOnTheScreen();
  });

  it('asks for a missing property, and for a rent if it is a let', async () => {
    await renderValuation({
      properties: [{ ...property, kind: 'let' }],
      appointments: [{ ...valuation, property_id: null, suggested_price: 120_000 }],
    });

    await pressButton('Instructed');
    await pressButton('Property: Choose');
    await pressButton(/14 Alder Crescent/);
    await fillField('Asking monthly rent', '1250');
    await saveInstruction();

    expect(await screen.findByText('£1,250 pcm')).toBeOnTheScreen();
  });

  it('records why it was lost and leaves the open valuations', async () => {
    await renderApp('/open-valuations', { tables: BASE_TABLES });
    await pressButton(/14 Alder Crescent/);

    await pressButton('Lost');
    await pressControl('radio', 'Fee too high');
    await pressButton('Mark as lost');
    await screen.findByText('Valuation marked as lost');
    await screen.findByText('Fee too high');
    await pressButton('Back');

    expect(await screen.findByText('No open valuations')).toBeOnTheScreen();
  });

  it('can be reopened after it was lost', async () => {
    await renderValuation({ appointments: [{ ...valuation, valuation_outcome: 'lost' }] });

    await pressButton('More actions');
    await pressButton(/Reopen valuation/);

    expect(await screen.findByRole('button', { name: 'Instructed' })).toBeOnTheScreen();
  });
});
