import { screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import { setCurrentTime } from '@/testing/clock';
import {
  buildAppointment,
  buildMember,
  buildPerson,
  buildProperty,
  COLLEAGUE_ID,
} from '@/testing/factories';
import { pickDateTime, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const person = buildPerson();
const property = buildProperty();
const TABLES = {
  people: [person],
  properties: [property],
  appointments: [
    buildAppointment({ property_id: property.id, person_ids: [person.id] }),
    buildAppointment({ type: 'meeting', assignee_id: COLLEAGUE_ID }),
    buildAppointment({
      type: 'inspection',
      starts_at: '2027-02-01T22:00:00.000Z',
      ends_at: '2027-02-02T01:00:00.000Z',
    }),
  ],
};

describe('DiaryScreen', () => {
  it.each(['day', 'threeDay', 'week'] as const)(
    'shows the type, time, address and contact in mode=%s',
    async (diaryMode) => {
      await renderApp('/', { tables: TABLES, preferences: { diaryMode } });

      const block = await screen.findByLabelText(
        'Viewing · 10:00–10:30 · 14 Alder Crescent · Ann Reed · Feedback due',
      );

      expect(block).toHaveTextContent(/14 Alder Crescent.*Ann Reed/);
    },
  );

  it.each(['day', 'week'] as const)('shows the empty state in mode=%s', async (diaryMode) => {
    await renderApp('/', { preferences: { diaryMode } });

    expect(await screen.findByText('No appointments – tap + to add')).toBeOnTheScreen();
  });

  it('labels the second day of an overnight appointment with its whole time range', async () => {
    await renderApp('/', { tables: TABLES });

    await pickDateTime(/^Go to a date/, '2027-02-02T00:00Z');

    expect(await screen.findByText('22:00–01:00')).toBeOnTheScreen();
  });

  it('returns from another date with the Today button', async () => {
    await renderApp('/', { tables: TABLES });
    await pickDateTime(/^Go to a date/, '2027-03-02T00:00Z');

    await pressButton('Go to today');

    expect(await screen.findByText('Today · 1 appointment')).toBeOnTheScreen();
  });

  it('advances to the next day at midnight', async () => {
    await renderApp('/', { tables: TABLES });
    await screen.findByText('Today · 1 appointment');

    setCurrentTime('2027-01-15T00:00:01Z');

    expect(
      await screen.findByRole('radio', { name: /^Friday 15 January/, checked: true }),
    ).toBeOnTheScreen();
  });

  it('saves the mode and scope as preferences', async () => {
    const { runtime } = await renderApp('/');

    await pressControl('radio', 'Week');
    await pressControl('radio', 'Branch');

    expect(runtime.preferences.state.getState()).toMatchObject({
      diaryMode: 'week',
      diaryScope: 'branch',
    });
  });

  it('filters the branch by colleague', async () => {
    await renderApp('/', { tables: TABLES, preferences: { diaryScope: 'branch' } });
    await screen.findByLabelText(/^Viewing.*Priya Shah/);

    await pressButton('Filter by colleague');
    await pressControl('radio', /Megan Cole/);

    await waitFor(() => expect(screen.queryAllByLabelText(/^Viewing/).length).toBe(0));
    expect(await screen.findByLabelText('Meeting · 10:00–10:30')).toBeOnTheScreen();
  });

  it('shows everyone once the filtered colleague is removed', async () => {
    const { server } = await renderApp('/', { preferences: { diaryScope: 'branch' } });
    await pressButton('Filter by colleague');
    await pressControl('radio', /Megan Cole/);
    await screen.findByText('Show everyone');

    server.store.putRecord('members', buildMember({ id: COLLEAGUE_ID, deleted: true }));

    await waitFor(() => expect(screen.queryAllByText('Show everyone').length).toBe(0));
  });

  it('lists ten simultaneous appointments from their group block', async () => {
    const appointments = times(10, () => buildAppointment({ type: 'meeting' }));
    await renderApp('/', {
      tables: { appointments },
      preferences: { diaryMode: 'threeDay', diaryScope: 'branch' },
    });

    await pressButton('10 appointments from 10:00');

    expect(await screen.findAllByLabelText('Meeting · 10:00–10:30 · Priya Shah')).toHaveLength(10);
  });

  it('opens the appointment form at the time of a free slot', async () => {
    await renderApp('/');

    await pressButton('Book 14:30, Thu 14 Jan');

    expect(await screen.findByLabelText('Start: 14:30')).toBeOnTheScreen();
  });

  it('prefills Quick add with the selected day', async () => {
    await renderApp('/');
    await pressControl('radio', /^Saturday 16 January/);

    await pressButton('Quick add');
    await pressButton('Appointment');

    expect(await screen.findByLabelText('Date: Sat 16 Jan')).toBeOnTheScreen();
  });
});
