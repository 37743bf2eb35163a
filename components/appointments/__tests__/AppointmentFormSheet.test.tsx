import { screen } from '@testing-library/react-native';

import { appointments } from '@/services/database/schema';
import {
  ADMIN_ID,
  buildAppointment,
  buildPerson,
  buildProperty,
  COLLEAGUE_ID,
} from '@/testing/factories';
import { fillField, pickDateTime, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import type { RemoteTables } from '@/types/records';

const person = buildPerson();
const property = buildProperty();

async function openNewForm(tables: RemoteTables = {}) {
  const device = await renderApp('/tasks', { tables });
  await pressButton('Quick add');
  await pressButton('Appointment');
  return device;
}

async function openValuationAtOwnedProperty() {
  const properties = [{ ...property, owner_person_id: person.id }];
  const device = await openNewForm({ people: [person], properties });
  await pressControl('radio', 'Valuation');
  await pressButton('Property: Choose');
  await pressButton(/14 Alder Crescent/);
  await screen.findByRole('button', { name: 'Remove Ann Reed' });
  return device;
}

async function saveForm() {
  await pressButton('Save appointment');
  await screen.findByText('Appointment saved');
}

describe('AppointmentFormSheet', () => {
  it('books a viewing with a property, a person and notes at the next half hour', async () => {
    const { reader } = await openNewForm({ people: [person], properties: [property] });

    await pressButton('Property: Choose');
    await pressButton(/14 Alder Crescent/);
    await pressButton('People: Choose');
    await pressButton(/Ann Reed/);
    await pressButton('+ Notes');
    await fillField('Notes', ' Bring the loft key ');
    await saveForm();

    expect(await reader.select().from(appointments)).toMatchObject([
      {
        type: 'viewing',
        status: 'booked',
        starts_at: '2027-01-14T11:00:00.000Z',
        ends_at: '2027-01-14T11:30:00.000Z',
        property_id: property.id,
        person_ids: [person.id],
        assignee_id: ADMIN_ID,
        notes: 'Bring the loft key',
      },
    ]);
  });

  it('opens a new appointment from its toast', async () => {
    await openNewForm();
    await saveForm();

    await pressButton('Open');

    expect(await screen.findByText('Today, 11:00–11:30')).toBeOnTheScreen();
  });

  it('moves the end when the type changes', async () => {
    await openNewForm();

    await pressControl('radio', 'Valuation');

    expect(await screen.findByRole('button', { name: 'End: 12:00' })).toBeOnTheScreen();
  });

  it.each([
    ['Valuation', [person.id]],
    ['Viewing', []],
  ])('adds the property’s owner only to a valuation: %s', async (typeLabel, expectedIds) => {
    const { reader } = await openValuationAtOwnedProperty();

    await pressControl('radio', typeLabel);
    await saveForm();

    expect(await reader.select().from(appointments)).toMatchObject([{ person_ids: expectedIds }]);
  });

  it('does not add the owner to a valuation again after their removal', async () => {
    const { reader } = await openValuationAtOwnedProperty();

    await pressButton('Remove Ann Reed');
    await saveForm();

    expect(await reader.select().from(appointments)).toMatchObject([{ person_ids: [] }]);
  });

  it('names an overlap and moves to the next free time', async () => {
    const viewing = buildAppointment({ property_id: property.id, ends_at: '2027-01-14T11:15:00Z' });
    await openNewForm({ properties: [property], appointments: [viewing] });
    await screen.findByText(
      'Overlaps your 10:00 viewing at 14 Alder Crescent. You can still save.',
    );

    await pressButton('Move to 11:15');

    expect(await screen.findByRole('button', { name: 'End: 11:45' })).toBeOnTheScreen();
  });

  it('repeats the overlap warning after the save', async () => {
    await openNewForm({ appointments: [buildAppointment({ ends_at: '2027-01-14T11:15:00Z' })] });

    await saveForm();

    expect(await screen.findByText('Overlaps your 10:00 viewing.')).toBeOnTheScreen();
  });

  it('books overnight once the user asks for the next day', async () => {
    const { reader } = await openNewForm();
    await pickDateTime(/^Start:/, '2027-01-14T22:00:00Z');
    await pickDateTime(/^End:/, '2027-01-14T01:00:00Z');
    await screen.findByText('The end time must be after the start time');

    await pressButton('End at 01:00 the next day');
    await saveForm();

    expect(await reader.select().from(appointments)).toMatchObject([
      { ends_at: '2027-01-15T01:00:00.000Z' },
    ]);
  });

  it('does not let a negotiator reassign a colleague’s appointment', async () => {
    const viewing = buildAppointment();
    await renderApp(`/appointment/${viewing.id}`, {
      tables: { appointments: [viewing] },
      memberId: COLLEAGUE_ID,
    });

    await pressButton('Edit');

    expect(await screen.findByRole('button', { name: 'Assigned to: Priya Shah' })).toBeDisabled();
    expect(screen.getByText('Only Priya Shah or an admin can reassign this.')).toBeOnTheScreen();
  });
});
