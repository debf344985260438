import type { Migration } from '../database';

export const up: Migration = ({ context }) =>
  context.runSql(`
    ALTER TABLE responses ADD COLUMN "secureLinkTimeZone" text;

    CREATE TABLE response_mail_schedules (
      "templateId" uuid PRIMARY KEY REFERENCES templates ON DELETE CASCADE,
      "attemptedAt" timestamptz NOT NULL,
      delay interval NOT NULL
    );
  `);
