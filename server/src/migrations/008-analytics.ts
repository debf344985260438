import type { Migration } from '../database';

// Analytics reads `answers_question` alone. Its columns have fixed widths, so no answer can exceed
// the size limit of an index entry. Frequent vacuums keep new rows eligible for index-only scans.
export const up: Migration = ({ context }) =>
  context.runSql(`
    CREATE INDEX answers_question ON answers ("questionId", "submittedAt", "responseId", "order" DESC)
      INCLUDE ("templateVersion", "choiceMask", "numberValue");
    ALTER TABLE answers SET (
      autovacuum_vacuum_insert_scale_factor = 0,
      autovacuum_vacuum_insert_threshold = 20000
    );
  `);
