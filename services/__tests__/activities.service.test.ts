import { DEFAULT_NOW, setCurrentTime } from '@/testing/clock';
import { createTestDevice } from '@/testing/device';
import { buildActivity, buildAppointment, buildDeal, buildPerson } from '@/testing/factories';
import type { RemoteTables } from '@/types/records';

import { findLastContactAt, logCall, saveNote } from '../activities.service';
import { pendingChanges } from '../database/schema';

const person = buildPerson();
const LINKS = { person_id: person.id, property_id: null, deal_id: null };

describe('logCall', () => {
  it('queues the call and its follow-up task in one group', async () => {
    setCurrentTime(DEFAULT_NOW);
    const { reader, runWrite } = await createTestDevice({ tables: { people: [person] } });

    await runWrite((writer) =>
      logCall(writer, LINKS, { call_outcome: 'no_answer', body: '', followUp: 'tomorrow' }),
    );

    const [call, task] = await reader.select().from(pendingChanges);
    expect(call.payload).toEqual({ ...LINKS, type: 'call', call_outcome: 'no_answer', body: null });
    expect(task).toMatchObject({
      group_id: call.group_id,
      payload: {
        title: 'Call Ann Reed again',
        due_at: '2027-01-15T09:00:00.000Z',
        link_id: person.id,
      },
    });
  });

  it('creates no task without a follow-up', async () => {
    const { reader, runWrite } = await createTestDevice({ tables: { people: [person] } });

    await runWrite((writer) =>
      logCall(writer, LINKS, { call_outcome: 'spoke', body: '', followUp: null }),
    );

    expect(await reader.select().from(pendingChanges)).toMatchObject([{ table: 'activities' }]);
  });
});

describe('saveNote', () => {
  const deal = buildDeal({ applicant_id: person.id });

  it.each([
    ['an erased person', LINKS],
    ['the deal of an erased applicant', { ...LINKS, person_id: null, deal_id: deal.id }],
  ])('rejects a note about %s', async (_name, links) => {
    const { runWrite } = await createTestDevice({
      tables: { people: [{ ...person, erased_at: '2027-01-05T09:00:00.000Z' }], deals: [deal] },
    });

    const write = runWrite((writer) =>
      saveNote(writer, null, { ...links, body: 'Rang the office' }),
    );

    await expect(write).rejects.toMatchObject({ code: 'person_erased' });
  });
});

describe('findLastContactAt', () => {
  const call = buildActivity({
    type: 'call',
    call_outcome: 'spoke',
    person_id: person.id,
    created_at: '2027-01-08T09:00:00.000Z',
  });
  const viewing = buildAppointment({ status: 'attended', person_ids: [person.id] });

  it.each<[string, RemoteTables, string | null]>([
    ['a call that reached them', { activities: [call] }, '2027-01-08T09:00:00.000Z'],
    [
      'a later attended viewing',
      { activities: [call], appointments: [viewing] },
      '2027-01-14T10:00:00.000Z',
    ],
    ['a message left', { activities: [{ ...call, call_outcome: 'left_message' }] }, null],
    ['a deleted call', { activities: [{ ...call, deleted: true }] }, null],
    ['a note', { activities: [buildActivity({ person_id: person.id })] }, null],
    ['a no-show', { appointments: [{ ...viewing, status: 'no_show' }] }, null],
    ['a deleted viewing', { appointments: [{ ...viewing, deleted: true }] }, null],
  ])('reads %s', async (_name, tables, expectedTime) => {
    setCurrentTime(DEFAULT_NOW);
    const { reader } = await createTestDevice({ tables });

    expect(await findLastContactAt(reader, person.id)).toBe(expectedTime);
  });

  it('does not read the future start of a viewing that was marked attended early', async () => {
    setCurrentTime('2027-01-11T15:00:00Z');
    const { reader } = await createTestDevice({ tables: { appointments: [viewing] } });

    expect(await findLastContactAt(reader, person.id)).toContain('2027-01-11T15:00');
  });
});
