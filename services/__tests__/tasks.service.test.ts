import { createTestDevice } from '@/testing/device';
import {
  ADMIN_ID,
  buildAppointment,
  buildDeal,
  buildPerson,
  buildProperty,
  buildTask,
  COLLEAGUE_ID,
} from '@/testing/factories';

import { listLinkCandidates } from '../taskLinks.service';
import { countTasks, listLinkedTasks, listTasks, searchTasks, setTaskDone } from '../tasks.service';

const FIRST_PAGE = { offset: 0, limit: 40 };
const SCOPE = { assigneeId: ADMIN_ID, today: new Date('2027-06-15T00:00:00+01:00') };

const person = buildPerson();
const property = buildProperty();
const deal = buildDeal({ property_id: property.id, applicant_id: person.id });
const appointment = buildAppointment({
  property_id: property.id,
  person_ids: [person.id],
  starts_at: '2027-06-19T08:00:00.000Z',
  ends_at: '2027-06-19T08:30:00.000Z',
});
const LINKED_TABLES = {
  people: [person],
  properties: [property],
  deals: [deal],
  appointments: [appointment],
};

const TAB_TASKS = [
  buildTask({ title: 'Undated' }),
  buildTask({ title: 'Next midnight', due_at: '2027-06-15T23:00:00.000Z' }),
  buildTask({ title: 'Last minute', due_at: '2027-06-15T22:59:00.000Z' }),
  buildTask({ title: 'Midnight', due_at: '2027-06-14T23:00:00.000Z' }),
  buildTask({ title: 'Before midnight', due_at: '2027-06-14T22:59:00.000Z' }),
  buildTask({ title: 'Done earlier', done: true, done_at: '2027-06-14T22:59:00.000Z' }),
  buildTask({ title: 'Done today', done: true, done_at: '2027-06-15T08:00:00.000Z' }),
  buildTask({ title: 'Deleted', due_at: '2027-06-15T09:00:00.000Z', deleted: true }),
  buildTask({ title: 'Colleague', due_at: '2027-06-15T09:00:00.000Z', assignee_id: COLLEAGUE_ID }),
];

function getTitles(tasks: { title: string }[]) {
  return tasks.map((task) => task.title);
}

describe('listTasks', () => {
  it.each([
    ['today', ['Midnight', 'Last minute']],
    ['overdue', ['Before midnight']],
    ['upcoming', ['Next midnight', 'Undated']],
    ['done', ['Done today', 'Done earlier']],
  ] as const)('bounds the %s tab at local midnight', async (tab, expectedTitles) => {
    const { reader } = await createTestDevice({ tables: { tasks: TAB_TASKS } });

    const tasks = await listTasks(reader, { ...SCOPE, tab }, FIRST_PAGE);

    expect(getTitles(tasks)).toEqual(expectedTitles);
  });

  it('includes colleagues when assigneeId is null', async () => {
    const { reader } = await createTestDevice({ tables: { tasks: TAB_TASKS } });

    const tasks = await listTasks(reader, { ...SCOPE, assigneeId: null, tab: 'today' }, FIRST_PAGE);

    expect(getTitles(tasks)).toEqual(['Midnight', 'Colleague', 'Last minute']);
  });

  it('pages from dated tasks into undated tasks', async () => {
    const { reader } = await createTestDevice({ tables: { tasks: TAB_TASKS } });

    const tasks = await listTasks(reader, { ...SCOPE, tab: 'upcoming' }, { offset: 1, limit: 1 });

    expect(getTitles(tasks)).toEqual(['Undated']);
  });

  it.each([
    ['person', 'Ann Reed', person.id, LINKED_TABLES],
    ['property', '14 Alder Crescent', property.id, LINKED_TABLES],
    ['deal', '14 Alder Crescent', deal.id, LINKED_TABLES],
    ['appointment', 'Ann Reed · Viewing, 19 Jun 09:00', appointment.id, LINKED_TABLES],
    ['appointment', 'Viewing, 19 Jun 09:00', appointment.id, { appointments: [appointment] }],
    ['person', 'Ann Reed (deleted)', person.id, { people: [{ ...person, deleted: true }] }],
    ['person', 'Person', person.id, {}],
  ] as const)('labels a link of type %s as "%s"', async (type, expectedLabel, id, tables) => {
    const tasks = [buildTask({ link_type: type, link_id: id })];
    const { reader } = await createTestDevice({ tables: { ...tables, tasks } });

    const [task] = await listTasks(reader, { ...SCOPE, tab: 'upcoming' }, FIRST_PAGE);

    expect(task.link_label).toBe(expectedLabel);
  });
});

describe('countTasks', () => {
  it('counts each tab and the tasks completed today', async () => {
    const { reader } = await createTestDevice({ tables: { tasks: TAB_TASKS } });

    const counts = await countTasks(reader, SCOPE);

    expect(counts).toEqual({ today: 2, overdue: 1, upcoming: 2, done: 2, doneToday: 1 });
  });
});

describe('searchTasks', () => {
  const tasks = [
    buildTask({ title: 'Thank Siân', done: true, done_at: '2027-06-15T08:00:00.000Z' }),
    buildTask({ title: 'Call Siân O’Dowd' }),
    buildTask({ title: 'Write to Siân', deleted: true }),
  ];

  it.each([
    ['sian', ['Call Siân O’Dowd', 'Thank Siân']],
    ['odowd  CALL ', ['Call Siân O’Dowd']],
    ['%', []],
  ])('matches "%s", with open tasks first', async (searchText, expectedTitles) => {
    const { reader } = await createTestDevice({ tables: { tasks } });

    expect(getTitles(await searchTasks(reader, searchText, FIRST_PAGE))).toEqual(expectedTitles);
  });
});

describe('listLinkedTasks', () => {
  const tasks = [
    buildTask({ title: 'Person', link_type: 'person', link_id: person.id }),
    buildTask({ title: 'Property', link_type: 'property', link_id: property.id }),
    buildTask({ title: 'Deal', link_type: 'deal', link_id: deal.id }),
    buildTask({ title: 'Appointment', link_type: 'appointment', link_id: appointment.id }),
  ];

  it.each([
    ['person', person.id, ['Appointment', 'Deal', 'Person']],
    ['property', property.id, ['Appointment', 'Deal', 'Property']],
    ['deal', deal.id, ['Deal']],
  ] as const)('lists the tasks related to a %s', async (type, id, expectedTitles) => {
    const { reader } = await createTestDevice({ tables: { ...LINKED_TABLES, tasks } });

    const linkedTasks = await listLinkedTasks(reader, { type, id }, FIRST_PAGE);

    expect(getTitles(linkedTasks).sort()).toEqual(expectedTitles);
  });
});

describe('listLinkCandidates', () => {
  it.each([
    ['deal', 'reed alder', ['Ann Reed · Enquiry']],
    ['deal', 'bloom', []],
    ['appointment', 'ann', ['14 Alder Crescent · Ann Reed']],
    ['appointment', 'bloom', []],
  ] as const)('searches type=%s for "%s"', async (type, searchText, expectedDescriptions) => {
    const { reader } = await createTestDevice({ tables: LINKED_TABLES });
    const filter = { type, searchText, today: SCOPE.today };

    const candidates = await listLinkCandidates(reader, filter, FIRST_PAGE);

    expect(candidates.map((candidate) => candidate.description)).toEqual(expectedDescriptions);
  });
});

describe('setTaskDone', () => {
  it('clears done_at when the completion is undone', async () => {
    const task = buildTask();
    const { reader, runWrite } = await createTestDevice({ tables: { tasks: [task] } });
    const { undoOperation } = await runWrite((writer) => setTaskDone(writer, task, true));

    await runWrite(undoOperation);

    expect(await searchTasks(reader, '', FIRST_PAGE)).toMatchObject([
      { done: false, done_at: null },
    ]);
  });
});
