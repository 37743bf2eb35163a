import { type SQL, sql } from 'drizzle-orm';

import type { LocalTableName } from './database/database';

/** The tables that `COVER_PHOTO_ID` reads. */
export const PHOTO_TABLES: LocalTableName[] = ['photos', 'photo_uploads'];

/** The id of the cover photo, uploaded or not, of the enclosing query's `properties` row. */
export const COVER_PHOTO_ID: SQL<string | null> = sql`(
  SELECT id FROM (
    SELECT id, position, created_at FROM photos
    WHERE property_id = properties.id AND deleted = 0
    UNION ALL
    SELECT id, position, created_at FROM photo_uploads
    WHERE property_id = properties.id AND deleted = 0 AND error_code IS NULL
  ) ORDER BY position, created_at LIMIT 1
)`;
