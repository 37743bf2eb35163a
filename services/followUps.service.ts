import truncate from 'lodash/truncate';

import { MAX_SHORT_TEXT_LENGTH } from '@/constants/limits';
import type { RecordLink } from '@/types/records';
import { type FollowUpChoice, getFollowUpDueAt } from '@/utils/followUps';

import type { RecordWriter } from './records/RecordWriter';

interface FollowUp {
  choice: FollowUpChoice | null;
  title: string;
  link: RecordLink;
}

/** Creates a task for the writer, unless `choice` asks for none. */
export async function createFollowUpTask(
  writer: RecordWriter,
  { choice, title, link }: FollowUp,
): Promise<void> {
  const dueAt = getFollowUpDueAt(choice, new Date());
  if (dueAt === null) {
    return;
  }
  await writer.insertRecord('tasks', {
    title: truncate(title, { length: MAX_SHORT_TEXT_LENGTH }),
    due_at: dueAt,
    done: false,
    assignee_id: writer.memberId,
    link_type: link.type,
    link_id: link.id,
  });
}
