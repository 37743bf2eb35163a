import { screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/constants/accessibility';
import { setCurrentTime } from '@/testing/clock';
import { buildAppointment, buildPerson, buildTask, COLLEAGUE_ID } from '@/testing/factories';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const person = buildPerson();
const TABLES = {
  people: [person],
  tasks: [
    buildTask({ due_at: '2027-01-14T12:00:00.000Z', link_type: 'person', link_id: person.id }),
    buildTask({ title: 'Tidy the window' }),
    buildTask({
      title: 'Order a board',
      due_at: '2027-01-14T15:00:00.000Z',
      assignee_id: COLLEAGUE_ID,
    }),
  ],
};

function findTab(name: string) {
  return screen.findByRole(TAB_ROLE, { name });
}

describe('TasksScreen', () => {
  it('restores a completed task with Undo', async () => {
    await renderApp('/tasks', { tables: TABLES });
    await pressControl('checkbox', 'Complete Collect keys');
    await screen.findByText(/1 of 1 done today/);

    await pressButton('Undo');

    expect(
      await screen.findByLabelText('Collect keys · Today, 12:00 · Ann Reed'),
    ).toBeOnTheScreen();
  });

  it('moves a task to Overdue at midnight with no data change', async () => {
    await renderApp('/tasks', { tables: TABLES });
    await findTab('Today, 1');

    setCurrentTime('2027-01-15T00:00:01Z');

    expect(await findTab('Overdue, 1')).toBeOnTheScreen();
    expect(await findTab('Tasks, 1 overdue')).toBeOnTheScreen();
  });

  it('groups undated tasks under Upcoming', async () => {
    await renderApp('/tasks', { tables: TABLES });

    await pressControl(TAB_ROLE, 'Upcoming, 1');

    expect(await screen.findByRole('heading', { name: 'No date' })).toBeOnTheScreen();
  });

  it.each([
    ['Today, 0', 'Date: Thu 14 Jan'],
    ['Upcoming, 0', 'Date: Fri 15 Jan'],
  ])('starts a task from the empty tab "%s" with "%s"', async (tabName, expectedDateLabel) => {
    await renderApp('/tasks');
    await pressControl(TAB_ROLE, tabName);

    await pressButton('Add a task');

    expect(await screen.findByLabelText(expectedDateLabel)).toBeOnTheScreen();
  });

  it("names the assignee of a colleague's task in Branch", async () => {
    await renderApp('/tasks', { tables: TABLES });

    await pressControl('switch', 'Branch');

    expect(
      await screen.findByLabelText('Order a board · Today, 15:00 · Megan Cole'),
    ).toBeOnTheScreen();
  });
});

describe('TaskFormSheet', () => {
  async function openNewTaskForm() {
    const device = await renderApp('/tasks', { tables: { people: [person] } });
    await pressButton('Quick add');
    await pressButton('Task');
    return device;
  }

  it('saves the due shortcut and the chosen link', async () => {
    const { server, runSync } = await openNewTaskForm();
    await fillField('Title', '  Call   Ann ');
    await pressControl('radio', 'Tomorrow');
    await pressButton('Linked to: Nothing');
    await pressButton('Person');
    await pressButton(/Ann Reed/);

    await pressButton('Save task');
    await screen.findByText('Task saved');
    await runSync();

    expect(server.store.listRecords('tasks')).toMatchObject([
      {
        title: 'Call Ann',
        due_at: '2027-01-15T09:00:00.000Z',
        link_type: 'person',
        link_id: person.id,
      },
    ]);
  });

  it('rejects a blank title', async () => {
    await openNewTaskForm();

    await pressButton('Save task');

    expect(await screen.findByText('Enter what needs doing')).toBeOnTheScreen();
  });

  it('clears the link and the due date', async () => {
    const tables = { ...TABLES, tasks: TABLES.tasks.slice(0, 1) };
    const { server, runSync } = await renderApp('/tasks', { tables });
    await pressButton(/^Collect keys/);
    await pressButton('Clear Linked to');
    await pressControl('radio', 'No date');

    await pressButton('Save task');
    await screen.findByText('Task saved');
    await runSync();

    expect(server.store.listRecords('tasks')).toMatchObject([
      { due_at: null, link_type: null, link_id: null },
    ]);
  });

  it('deletes the task', async () => {
    await renderApp('/tasks', { tables: TABLES });
    await pressButton(/^Collect keys/);

    await pressButton('Delete');

    expect(await screen.findByText('Nothing left for today')).toBeOnTheScreen();
  });
});

describe('LinkedTasksSection', () => {
  const viewing = buildAppointment();
  const path = `/appointment/${viewing.id}`;

  it('lists only the tasks that are linked to the record', async () => {
    const linkedTask = buildTask({
      title: 'Send the brochure',
      link_type: 'appointment',
      link_id: viewing.id,
    });

    await renderApp(path, {
      tables: { ...TABLES, appointments: [viewing], tasks: [...TABLES.tasks, linkedTask] },
    });

    expect(await screen.findByRole('checkbox')).toHaveAccessibleName('Complete Send the brochure');
  });

  it('lists a task that Quick add linked to the open record', async () => {
    await renderApp(path, { tables: { appointments: [viewing] } });
    await pressButton('Quick add');
    await pressButton('Task');
    await fillField('Title', 'Send the brochure');

    await pressButton('Save task');

    expect(await screen.findByLabelText('Send the brochure · Today, 17:00')).toBeOnTheScreen();
  });
});
