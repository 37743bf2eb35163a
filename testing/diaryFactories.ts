import type { DiaryAppointment } from '@/types/diary';

import { buildAppointment } from './factories';

export function buildDiaryAppointment(overrides: Partial<DiaryAppointment>): DiaryAppointment {
  return {
    ...buildAppointment(),
    property: null,
    person: null,
    person_count: 0,
    has_feedback: false,
    notes_excerpt: null,
    ...overrides,
  };
}
