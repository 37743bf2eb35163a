import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { getRecord } from '@/services/database/queries';
import {
  ADMIN_ID,
  buildAppointment,
  buildPerson,
  buildProperty,
  COLLEAGUE_ID,
} from '@/testing/factories';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import type { RemoteTables } from '@/types/records';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const applicant = buildPerson({ phones: ['07700 900123'] });
const owner = buildPerson({ first_name: 'Iris', last_name: 'Calloway', phones: ['07700 900852'] });
const property = buildProperty({ owner_person_id: owner.id, access_notes: 'Office keys, set 42' });
const viewing = buildAppointment({
  starts_at: '2027-01-14T14:00:00.000Z',
  ends_at: '2027-01-14T14:30:00.000Z',
  property_id: property.id,
  person_ids: [applicant.id],
  notes: 'Second viewing',
});

function renderViewing(tables: RemoteTables = {}, memberId = ADMIN_ID) {
  return renderApp(`/appointment/${viewing.id}`, {
    tables: {
      people: [applicant, owner],
      properties: [property],
      appointments: [viewing],
      ...tables,
    },
    memberId,
  });
}

describe('AppointmentDetailScreen', () => {
  it('labels only the owner as the vendor when the viewer is also selling', async () => {
    await renderViewing({ people: [{ ...applicant, roles: ['vendor'] }, owner] });

    expect(await screen.findAllByText('Vendor')).toHaveLength(1);
  });

  it('shows the fields of the appointment and its links', async () => {
    await renderViewing();

    expect(await screen.findByText('Today, 14:00–14:30')).toBeOnTheScreen();
    expect(await screen.findByText('Priya Shah')).toBeOnTheScreen();
    expect(screen.getByText('14 Alder Crescent')).toBeOnTheScreen();
    expect(screen.getByText('Ann Reed')).toBeOnTheScreen();
    expect(screen.getByText('Iris Calloway')).toBeOnTheScreen();
    expect(screen.getByText('Second viewing')).toBeOnTheScreen();
    expect(screen.getByText('Access: Office keys, set 42')).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 'Cancelled'],
    ['No-show', 'Book again'],
    ['Mark attended', 'Attended'],
  ])('returns to booked when "%s" is undone', async (buttonName, changedText) => {
    await renderViewing();
    await pressButton(buttonName);
    await screen.findAllByText(changedText, { includeHiddenElements: true });

    await pressButton('Undo');

    expect(await screen.findByText('Booked')).toBeOnTheScreen();
  });

  it('undoes a double-tapped status change', async () => {
    await renderViewing();
    const cancelButton = await screen.findByRole('button', { name: 'Cancel' });
    fireEvent.press(cancelButton);
    fireEvent.press(cancelButton);
    await screen.findByText('Cancelled');

    await pressButton('Undo');

    expect(await screen.findByText('Booked')).toBeOnTheScreen();
  });

  it('rebooks a cancelled appointment after warning of an overlap', async () => {
    await renderViewing({
      appointments: [
        { ...viewing, status: 'cancelled' },
        { ...viewing, id: 'meeting', type: 'meeting', property_id: null },
      ],
    });
    await screen.findByText('Overlaps your 14:00 meeting. You can still rebook.');

    await pressButton('Rebook');

    expect(await screen.findByText('Booked')).toBeOnTheScreen();
  });

  it('tells another negotiator who can change the status', async () => {
    await renderViewing({}, COLLEAGUE_ID);

    expect(
      await screen.findByText('Only Priya Shah or an admin can change the status.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Mark attended' })).toBeNull();
  });

  it('does not offer Delete to another negotiator', async () => {
    await renderViewing({}, COLLEAGUE_ID);

    await pressButton('More actions');
    await screen.findByText('Add follow-up task');

    expect(screen.queryByText('Delete')).toBeNull();
  });

  it('deletes the appointment', async () => {
    const { reader } = await renderViewing();

    await pressButton('More actions');
    await pressButton('Delete');
    await screen.findByText('Appointment deleted');

    expect(await getRecord(reader, 'appointments', viewing.id)).toMatchObject({ deleted: true });
  });

  it('copies the full address', async () => {
    await renderViewing();

    await pressButton('Copy address');
    await screen.findByText('Address copied');

    expect(setStringAsync).toHaveBeenCalledWith('14 Alder Crescent, Bath BA1 5LP');
  });

  it('calls the only attendee without asking', async () => {
    const { dependencies } = await renderViewing();

    await pressButton('Call');

    expect(dependencies.systemLinks.openedUrls).toEqual(['tel:07700900123']);
  });

  it('drafts a confirmation to the chosen person', async () => {
    const { dependencies } = await renderViewing();

    await pressButton('Text a confirmation');
    await pressButton(/07700 900852/);

    await waitFor(() =>
      expect(decodeURIComponent(dependencies.systemLinks.openedUrls[0])).toMatch(
        /^sms:07700900852.body=Hello Iris, .* 14 Alder Crescent, Bath BA1 5LP on Thursday 14 January at 14:00/,
      ),
    );
  });

  it('titles an appointment without links with the first line of its notes', async () => {
    await renderViewing({
      appointments: [
        { ...viewing, property_id: null, person_ids: [], notes: 'Dentist\nBack by 3' },
      ],
    });

    expect(await screen.findByText('Dentist')).toBeOnTheScreen();
  });

  it('says that linked records have not reached the device', async () => {
    await renderViewing({ people: [], properties: [] });

    expect(
      await screen.findByText('Some linked details haven’t reached this phone yet.'),
    ).toBeOnTheScreen();
  });
});
