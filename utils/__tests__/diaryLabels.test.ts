import { buildDiaryAppointment } from '@/testing/diaryFactories';
import { buildAppointment } from '@/testing/factories';

import { getStatusIndicator, listSubjects } from '../diaryLabels';

describe('getStatusIndicator for a viewing from 10:00 to 10:30', () => {
  it.each([
    ['booked', '08:59', false, undefined],
    ['booked', '09:37', false, 'In 23 min'],
    ['booked', '10:00', false, 'Now'],
    ['booked', '10:30', false, 'Feedback due'],
    ['booked', '10:30', true, undefined],
    ['attended', '10:20', false, 'Feedback due'],
    ['attended', '10:20', true, 'Attended'],
    ['cancelled', '09:37', false, 'Cancelled'],
    ['no_show', '11:00', false, 'No-show'],
  ] as const)(
    'labels status=%s at %s with has_feedback=%s as %s',
    (status, time, hasFeedback, expectedLabel) => {
      const viewing = { ...buildAppointment({ status }), has_feedback: hasFeedback };

      expect(getStatusIndicator(viewing, new Date(`2027-01-14T${time}Z`))?.label).toBe(
        expectedLabel,
      );
    },
  );
});

describe('listSubjects', () => {
  it('omits a missing property and counts the other people', () => {
    const person = { first_name: 'Ann', last_name: 'Reed', deleted: false };

    expect(listSubjects(buildDiaryAppointment({ person, person_count: 3 }))).toEqual([
      'Ann Reed +2',
    ]);
  });

  it('returns the first line of the notes when nothing is linked', () => {
    const appointment = buildDiaryAppointment({ notes_excerpt: 'Dentist\nBack by two' });

    expect(listSubjects(appointment)).toEqual(['Dentist']);
  });
});
