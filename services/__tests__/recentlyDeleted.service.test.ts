import times from 'lodash/times';

import { createTestDevice } from '@/testing/device';
import {
  buildActivity,
  buildAppointment,
  buildDeal,
  buildMember,
  buildOffer,
  buildPerson,
  buildPhoto,
  buildProperty,
  buildTask,
  buildViewingFeedback,
} from '@/testing/factories';
import type { RemoteTables } from '@/types/records';
import { describeDeletedRecord } from '@/utils/recentlyDeleted';

import { canRestorePhoto, listDeletedRecords } from '../recentlyDeleted.service';

const TODAY = new Date('2027-01-14T00:00:00Z');
const DELETED = { deleted: true, deleted_at: '2027-01-13T09:00:00.000Z' };
const person = buildPerson();
const property = buildProperty();
const deal = buildDeal({ property_id: property.id, applicant_id: person.id });
const links = { property_id: property.id, person_id: person.id };

async function listDescriptions(tables: RemoteTables) {
  const { reader } = await createTestDevice({
    tables: { people: [person], properties: [property], deals: [deal], ...tables },
  });
  const records = await listDeletedRecords(reader, TODAY, { offset: 0, limit: 40 });
  return records.map((record) => describeDeletedRecord(record, TODAY));
}

describe('listDeletedRecords', () => {
  it.each([
    ['people', person, 'Ann Reed', 'Person'],
    ['properties', property, '14 Alder Crescent', 'Property · BA1 5LP'],
    ['photos', buildPhoto({ property_id: property.id }), '14 Alder Crescent', 'Photo'],
    ['tasks', buildTask(), 'Collect keys', 'Task'],
    ['deals', deal, '14 Alder Crescent', 'Deal · Ann Reed'],
    [
      'offers',
      buildOffer({ deal_id: deal.id }),
      '14 Alder Crescent',
      'Offer · £612,000 · Ann Reed',
    ],
    ['activities', buildActivity(links), 'Prefers mornings', 'Note · Ann Reed'],
    ['activities', buildActivity({ ...links, type: 'call', body: null }), 'Call', 'Ann Reed'],
    [
      'viewing_feedback',
      buildViewingFeedback(links),
      '14 Alder Crescent',
      'Viewing feedback · Ann Reed',
    ],
    ['appointments', buildAppointment({ type: 'meeting' }), 'Meeting', 'Today, 10:00'],
    [
      'appointments',
      buildAppointment({ property_id: property.id, person_ids: [person.id] }),
      '14 Alder Crescent',
      'Viewing · Today, 10:00 · Ann Reed',
    ],
  ])('describes a deleted row of %s (case %#)', async (table, record, title, details) => {
    expect(await listDescriptions({ [table]: [{ ...record, ...DELETED }] })).toEqual([
      { title, details },
    ]);
  });

  it('lists a deal whose property and applicant are not on the device', async () => {
    expect(await listDescriptions({ deals: [buildDeal(DELETED)] })).toEqual([
      { title: 'Deal', details: '' },
    ]);
  });

  it('orders the tables together, the latest deletion first', async () => {
    const descriptions = await listDescriptions({
      people: [buildPerson(DELETED)],
      tasks: [
        buildTask({ title: 'Older', deleted: true, deleted_at: '2027-01-12T09:00:00Z' }),
        buildTask({ title: 'Newer', deleted: true, deleted_at: '2027-01-14T09:00:00Z' }),
      ],
    });

    expect(descriptions).toMatchObject([
      { title: 'Newer' },
      { title: 'Ann Reed' },
      { title: 'Older' },
    ]);
  });

  it.each([
    ['2026-12-15T00:00:00Z', 1],
    ['2026-12-14T23:59:00Z', 0],
  ])('lists a task deleted at %s %i times', async (deletedAt, expectedCount) => {
    const tasks = [buildTask({ deleted: true, deleted_at: deletedAt })];

    expect(await listDescriptions({ tasks })).toHaveLength(expectedCount);
  });

  it('omits an erased person, and the notes and feedback about them', async () => {
    const descriptions = await listDescriptions({
      people: [
        { ...person, ...DELETED, first_name: '', last_name: '', erased_at: DELETED.deleted_at },
      ],
      activities: [buildActivity({ ...links, ...DELETED })],
      viewing_feedback: [buildViewingFeedback({ ...links, ...DELETED })],
    });

    expect(descriptions).toEqual([]);
  });

  it('omits a removed member', async () => {
    expect(await listDescriptions({ members: [buildMember(DELETED)] })).toEqual([]);
  });

  it('pages rows with the same deleted_at without gaps or repeats', async () => {
    const { reader } = await createTestDevice({
      tables: {
        people: times(4, () => buildPerson(DELETED)),
        tasks: times(4, () => buildTask(DELETED)),
      },
    });

    const firstPage = await listDeletedRecords(reader, TODAY, { offset: 0, limit: 5 });
    const secondPage = await listDeletedRecords(reader, TODAY, { offset: 5, limit: 5 });

    expect([firstPage.length, secondPage.length]).toEqual([5, 3]);
    expect(new Set([...firstPage, ...secondPage].map(({ id }) => id)).size).toBe(8);
  });
});

describe('canRestorePhoto', () => {
  it.each([
    [19, true],
    [20, false],
  ])('with %i other photos of the property is %s', async (photoCount, expected) => {
    const deletedPhoto = buildPhoto({ property_id: property.id, ...DELETED });
    const otherPhotos = times(photoCount, () => buildPhoto({ property_id: property.id }));
    const { reader } = await createTestDevice({
      tables: { photos: [deletedPhoto, ...otherPhotos] },
    });

    expect(await canRestorePhoto(reader, deletedPhoto.id)).toBe(expected);
  });
});
