import { sql } from 'drizzle-orm';

/** SQLite uses an expression index only for a query that repeats its expression exactly. */
export const IS_DEAL_OPEN = sql`(stage <> 'completed' AND stage <> 'fallen_through')`;
