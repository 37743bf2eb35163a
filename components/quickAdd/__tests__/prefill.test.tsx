import { screen } from '@testing-library/react-native';

import { appointments, properties } from '@/services/database/schema';
import { buildAppointment, buildDeal, buildPerson, buildProperty } from '@/testing/factories';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import type { RemoteRecord } from '@/types/records';

const person = buildPerson();
const house = buildProperty();
const flat = buildProperty({ address_line: 'Flat 6', kind: 'let', status: 'sold_let' });

function renderAppointment(fields: Partial<RemoteRecord<'appointments'>>) {
  const appointment = buildAppointment({ person_ids: [person.id], ...fields });
  return renderApp(`/appointment/${appointment.id}`, {
    tables: { people: [person], properties: [house], appointments: [appointment] },
  });
}

async function openQuickAdd(choice: string) {
  await pressButton('Quick add');
  await pressButton(choice);
}

async function saveProperty() {
  await fillField('Address', '8 Mill Lane');
  await fillField('Postcode', 'BA1 1AA');
  await pressButton('Save property');
  await screen.findByText('Property saved');
}

function findCheckedRadio(name: string) {
  return screen.findByRole('radio', { name, checked: true });
}

describe('a new property', () => {
  it.each([
    ['viewing', { status: 'available', owner_person_id: null }],
    ['valuation', { status: 'draft', owner_person_id: person.id }],
    ['inspection', { kind: 'let', status: 'sold_let', owner_person_id: null }],
  ] as const)('is linked to a %s that has no property', async (type, expectedFields) => {
    const { reader } = await renderAppointment({ type });

    await openQuickAdd('Property');
    await saveProperty();

    const [appointment] = await reader.select().from(appointments);
    expect(await reader.select().from(properties)).toContainEqual(
      expect.objectContaining({
        id: appointment.property_id,
        address_line: '8 Mill Lane',
        ...expectedFields,
      }),
    );
  });

  it('does not replace the property of an appointment', async () => {
    const { reader } = await renderAppointment({ property_id: house.id });

    await openQuickAdd('Property');
    await saveProperty();

    expect(await reader.select().from(appointments)).toMatchObject([{ property_id: house.id }]);
  });

  it.each(['Appointment', 'Deal'])(
    'starts as available in the picker of a new %s',
    async (choice) => {
      await renderApp('/tasks');
      await openQuickAdd(choice);

      await pressButton('Property: Choose');
      await pressButton('New property');

      expect(await findCheckedRadio('Available')).toBeOnTheScreen();
    },
  );

  it("starts with a valuation's attendee as its vendor in the instruction's picker", async () => {
    await renderAppointment({ type: 'valuation', status: 'attended' });
    await pressButton('Instructed');

    await pressButton('Property: Choose');
    await pressButton('New property');

    expect(await screen.findByRole('button', { name: 'Vendor: Ann Reed' })).toBeOnTheScreen();
  });

  it("starts as available in a new agency's first steps", async () => {
    await renderApp('/');

    await pressButton(/Set up your agency/);
    await pressButton(/Add your first property/);

    expect(await findCheckedRadio('Available')).toBeOnTheScreen();
  });

  it('starts as a let in an agency that has only lets', async () => {
    await renderApp('/tasks', { tables: { properties: [flat] } });

    await openQuickAdd('Property');

    expect(await findCheckedRadio('To let')).toBeOnTheScreen();
  });

  it('is saved as a sale for a vendor, in an agency that has only lets', async () => {
    const vendor = buildPerson({ roles: ['vendor'] });
    const { reader } = await renderApp(`/person/${vendor.id}`, {
      tables: { people: [vendor], properties: [flat] },
    });

    await openQuickAdd('Property');
    await saveProperty();

    expect(await reader.select().from(properties)).toContainEqual(
      expect.objectContaining({ owner_person_id: vendor.id, kind: 'sale' }),
    );
  });

  it('starts as a let while the list is filtered to lets', async () => {
    await renderApp('/properties', { tables: { properties: [house, flat] } });
    await pressButton('Sale or let');
    await pressControl('radio', 'To let');

    await openQuickAdd('Property');

    expect(await screen.findByLabelText('Monthly rent')).toBeOnTheScreen();
  });

  it('is saved as a sale from the list of sales, in an agency that has only lets', async () => {
    await renderApp('/properties', { tables: { properties: [flat] } });
    await pressButton('Sale or let');
    await pressControl('radio', 'For sale');

    await openQuickAdd('Property');
    await saveProperty();

    expect(await screen.findByRole('button', { name: /8 Mill Lane/ })).toBeOnTheScreen();
  });
});

describe('a new deal', () => {
  it.each([
    ['viewing', 'Applicant: Ann Reed'],
    ['valuation', 'Applicant: Choose'],
  ] as const)('from a %s starts with "%s"', async (type, expectedName) => {
    await renderAppointment({ type, property_id: house.id });

    await openQuickAdd('Deal');

    expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
  });
});

describe('a new appointment', () => {
  it('at a let property starts as an inspection with its latest tenant', async () => {
    const formerTenant = buildPerson({ first_name: 'Tom' });
    const tenancy = { property_id: flat.id, kind: 'let', stage: 'completed' } as const;
    const deals = [
      buildDeal({
        ...tenancy,
        applicant_id: formerTenant.id,
        stage_entered_at: '2025-01-06T09:00:00.000Z',
      }),
      buildDeal({ ...tenancy, applicant_id: person.id }),
    ];
    await renderApp(`/property/${flat.id}`, {
      tables: { people: [formerTenant, person], properties: [flat], deals },
    });

    await pressButton('Book');

    expect(await findCheckedRadio('Inspection')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Remove Ann Reed' })).toBeOnTheScreen();
  });
});
