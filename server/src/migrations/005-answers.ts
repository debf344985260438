import type { Migration } from '../database';

// The `mediaId` check is deferred, because deleting a template cascades to media and answers in either order.
// Analytics reads `answers_question` alone. Its columns have fixed widths, so no answer can exceed
// the size limit of an index entry. Frequent vacuums keep new rows eligible for index-only scans.
export const up: Migration = ({ context }) =>
  context.runSql(`
    CREATE TABLE answers (
      id uuid NOT NULL DEFAULT gen_random_uuid(),
      "responseId" uuid NOT NULL REFERENCES responses ON DELETE CASCADE,
      "questionId" uuid NOT NULL REFERENCES questions ON DELETE CASCADE,
      "order" integer NOT NULL,
      "dateValue" date,
      "submittedAt" timestamptz NOT NULL,
      "numberValue" double precision,
      "templateVersion" integer NOT NULL,
      "choiceMask" integer,
      "mediaId" uuid REFERENCES media DEFERRABLE INITIALLY DEFERRED,
      "choiceValues" text[],
      "textValue" text,
      PRIMARY KEY ("responseId", "order"),
      CHECK (num_nonnulls("textValue", "numberValue", "choiceValues", "dateValue", "mediaId") > 0)
    ) WITH (autovacuum_vacuum_insert_scale_factor = 0, autovacuum_vacuum_insert_threshold = 20000);
    CREATE UNIQUE INDEX ON answers ("mediaId") WHERE "mediaId" IS NOT NULL;
    CREATE INDEX answers_question ON answers ("questionId", "submittedAt", "responseId", "order" DESC)
      INCLUDE ("templateVersion", "choiceMask", "numberValue");
  `);
