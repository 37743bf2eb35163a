import { screen } from '@testing-library/react-native';

import { openSheet } from '@/hooks/sheetStore';
import { ADMIN_ID, buildPerson, buildProperty, COLLEAGUE_ID } from '@/testing/factories';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import type { RemoteTables } from '@/types/records';

import { PersonFormSheet } from '../PersonFormSheet';
import { PersonPickerSheet } from '../PersonPickerSheet';

const PROPERTY = buildProperty();
const PROPERTY_PREFILL = {
  source: { type: 'property', id: PROPERTY.id, name: '14 Alder Crescent' },
} as const;
const CONTACT = {
  first_name: 'Tom',
  last_name: 'Ashby',
  phones: ['+44 7700 900222'],
  emails: [],
  address: '5 Mill Lane, Bath',
  postcode: 'BA1 2AB',
};

async function openForm(tables: RemoteTables = {}, sheet = <PersonFormSheet />) {
  const device = await renderApp('/people', { tables });
  await screen.findByRole('button', { name: 'Quick add' });
  openSheet(sheet);

  async function saveForm() {
    await pressButton('Save person');
    await screen.findByText('Person saved');
    await device.runSync();
    return device.server.store.listRecords('people');
  }
  return { ...device, saveForm };
}

describe('PersonFormSheet', () => {
  it('saves several phones and roles', async () => {
    const { saveForm } = await openForm();

    await fillField('Last name', 'Reed');
    await fillField('Phone', '07700900123');
    await pressButton('Add another phone');
    await fillField('Phone 2', '+33 6 39 98 12 34');
    await pressControl('checkbox', 'Applicant');
    await pressControl('checkbox', 'Vendor');

    expect(await saveForm()).toMatchObject([
      {
        phones: ['07700 900123', '+33 6 39 98 12 34'],
        roles: ['applicant', 'vendor'],
        owner_id: ADMIN_ID,
      },
    ]);
  });

  it('saves the fields that start collapsed', async () => {
    const { saveForm } = await openForm();

    await fillField('Last name', 'Reed');
    await pressButton('+ Address, notes and more');
    await fillField('Postcode', 'ba12ab');
    await pressButton(/^Looked after by/);
    await pressControl('radio', /Megan Cole/);

    expect(await saveForm()).toMatchObject([{ postcode: 'BA1 2AB', owner_id: COLLEAGUE_ID }]);
  });

  it('warns of a duplicate number and still saves', async () => {
    const { saveForm } = await openForm({ people: [buildPerson({ phones: ['07700 900123'] })] });

    await fillField('First name', 'Tom');
    await fillField('Phone', '+447700900123');
    await screen.findByText('Ann Reed already has this number. You can still save.');

    expect(await saveForm()).toHaveLength(2);
  });

  it('lets a picker select the existing person instead of a duplicate', async () => {
    const person = buildPerson({ emails: ['ann@example.com'] });
    const onSelect = jest.fn();
    await openForm({ people: [person] }, <PersonPickerSheet title="Vendor" onSelect={onSelect} />);

    await pressButton('New person');
    await fillField('E-mail', 'ANN@example.com');
    await pressButton('Use them');

    expect(onSelect).toHaveBeenCalledWith(person.id);
  });

  it("starts a picker's new person with the searched name", async () => {
    await openForm({}, <PersonPickerSheet title="Vendor" onSelect={jest.fn()} />);
    await screen.findByText('New person');
    await fillField('Name, phone, e-mail or postcode', 'tom ashby');
    await screen.findByText('Nothing found');

    await pressButton('New person');

    expect(await screen.findByLabelText('Last name')).toHaveDisplayValue('Ashby');
  });

  it('opens a new person from the toast', async () => {
    await openForm();
    await fillField('First name', 'Tom');
    await pressButton('Save person');

    await pressButton('Open');

    expect(await screen.findByRole('heading', { name: 'Tom' })).toBeOnTheScreen();
  });

  it('fills the form from a phone contact', async () => {
    const { dependencies, saveForm } = await openForm();
    dependencies.contactPicker.setResult({ status: 'picked', contact: CONTACT });

    await pressButton('Fill from phone contacts');
    await screen.findByDisplayValue('5 Mill Lane, Bath');

    expect(await saveForm()).toMatchObject([CONTACT]);
  });

  it('keeps typed details when the user declines to replace them', async () => {
    const { dependencies } = await openForm();
    dependencies.contactPicker.setResult({ status: 'picked', contact: CONTACT });
    await fillField('First name', 'Ann');

    await pressButton('Fill from phone contacts');
    await pressButton('Cancel');

    expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Ann');
  });

  it('links to the system settings when contacts permission is denied', async () => {
    const { dependencies } = await openForm();
    dependencies.contactPicker.setResult({ status: 'denied' });

    await pressButton('Fill from phone contacts');
    await pressButton('Open settings');

    expect(dependencies.systemLinks.openedUrls).toEqual(['app-settings:']);
  });

  it('makes a person added from a property without an owner its vendor', async () => {
    const { server, saveForm } = await openForm(
      { properties: [PROPERTY] },
      <PersonFormSheet prefill={PROPERTY_PREFILL} />,
    );

    await fillField('First name', 'Iris');
    const [person] = await saveForm();

    expect(person).toMatchObject({ roles: ['vendor'] });
    expect(server.store.listRecords('properties')).toMatchObject([{ owner_person_id: person.id }]);
  });

  it('leaves the property unchanged when the link is unticked', async () => {
    const { server, saveForm } = await openForm(
      { properties: [PROPERTY] },
      <PersonFormSheet prefill={PROPERTY_PREFILL} />,
    );

    await fillField('First name', 'Iris');
    await pressControl('checkbox', 'Make them this property’s owner');
    await saveForm();

    expect(server.store.listRecords('properties')).toMatchObject([{ owner_person_id: null }]);
  });
});
