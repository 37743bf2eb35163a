import { act, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import { TAB_ROLE } from '@/constants/accessibility';
import { buildActivity, buildPerson, COLLEAGUE_ID } from '@/testing/factories';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import type { RemoteTables } from '@/types/records';

const person = buildPerson({ phones: ['07700 900123'] });
const note = buildActivity({ person_id: person.id, created_by_id: COLLEAGUE_ID });

async function openTimeline(tables: RemoteTables = {}) {
  const device = await renderApp(`/person/${person.id}`, {
    tables: { people: [person], ...tables },
  });
  await pressControl(TAB_ROLE, 'Activity');
  return device;
}

async function returnFromCall() {
  const device = await openTimeline();
  await pressButton('Call');
  await act(async () => device.dependencies.systemEvents.emitForeground());
  await screen.findByText('How did the call go?');
  return device;
}

describe('Timeline', () => {
  it('shows who wrote a note and when', async () => {
    await openTimeline({ activities: [note] });

    expect(await screen.findByText('Megan Cole · Mon 4 Jan, 09:00')).toBeOnTheScreen();
  });

  it('loads earlier entries on request', async () => {
    await openTimeline({ activities: times(31, () => buildActivity({ person_id: person.id })) });

    await pressButton('Show earlier activity');

    await waitFor(() => expect(screen.getAllByText('Prefers mornings')).toHaveLength(31));
  });

  it('offers no editing for an erased person', async () => {
    await openTimeline({
      people: [{ ...person, first_name: '', last_name: '', erased_at: '2027-01-05T09:00:00.000Z' }],
      activities: [{ ...note, body: null }],
    });

    await screen.findByText('Note erased');

    expect(screen.queryByRole('button', { name: /Add note|Log call|Note erased/ })).toBeNull();
  });
});

describe('NoteFormSheet', () => {
  it('edits a note', async () => {
    const { server, runSync } = await openTimeline({ activities: [note] });

    await pressButton(/Prefers mornings/);
    await fillField('Note', 'Prefers evenings');
    await pressButton('Save note');
    await screen.findByText('Note saved');
    await act(runSync);

    expect(server.store.listRecords('activities')).toMatchObject([
      { id: note.id, body: 'Prefers evenings' },
    ]);
  });

  it('deletes a note, and Undo restores it', async () => {
    await openTimeline({ activities: [note] });

    await pressButton(/Prefers mornings/);
    await pressButton('Delete');
    await screen.findByText('No activity yet');
    await pressButton('Undo');

    expect(await screen.findByText('Prefers mornings')).toBeOnTheScreen();
  });

  it('requires a subject when opened from a tab', async () => {
    await renderApp('/tasks');

    await pressButton('Quick add');
    await pressButton('Note');
    await fillField('Note', 'Rang the office');
    await pressButton('Save note');

    expect(
      await screen.findByText('Choose the person or the property that this note is about'),
    ).toBeOnTheScreen();
  });
});

describe('CallLogPrompt', () => {
  it('preselects no answer', async () => {
    await returnFromCall();

    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(8);
  });

  it('requires an outcome', async () => {
    await returnFromCall();

    await pressButton('Save call');

    expect(await screen.findByText('Choose how the call went')).toBeOnTheScreen();
  });

  it('does not ask again about a skipped call', async () => {
    const { dependencies } = await returnFromCall();

    await pressButton('Skip');
    await act(async () => dependencies.systemEvents.emitForeground());

    expect(screen.queryByText('How did the call go?')).toBeNull();
  });
});
