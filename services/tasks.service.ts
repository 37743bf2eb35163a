import { and, eq, isNull, lt } from 'drizzle-orm';

import { isActive } from './database/conditions';
import type { Reader } from './database/database';
import { countRows } from './database/queries';
import { tasks } from './database/schema';

export function countOverdueTasks(
  reader: Reader,
  assigneeId: string,
  today: Date,
): Promise<number> {
  return countRows(
    reader,
    tasks,
    and(
      isActive(tasks),
      isNull(tasks.done_at),
      lt(tasks.due_at, today.toISOString()),
      eq(tasks.assignee_id, assigneeId),
    ),
  );
}
