import type { Migration } from '../database';

export const up: Migration = ({ context }) =>
  context.runSql(`
    CREATE TABLE responses (
      id uuid PRIMARY KEY,
      "templateId" uuid NOT NULL,
      "templateVersion" integer NOT NULL,
      "tokenHash" text NOT NULL,
      "isViaLink" boolean NOT NULL,
      "respondentUserId" uuid REFERENCES users ON DELETE SET NULL,
      "respondentName" text,
      status text NOT NULL DEFAULT 'draft'
        CHECK (status IN ('draft', 'submitting', 'submitted', 'failed')),
      "startedAt" timestamptz NOT NULL,
      "submittedAt" timestamptz,
      "clientSubmittedAt" timestamptz,
      "answersHash" text,
      "searchText" text,
      "hiddenQuestionIndexes" integer[],
      "secureToken" text CHECK (char_length("secureToken") = 32),
      "secureLinkRevoked" boolean NOT NULL DEFAULT false,
      "secureLinkTimeZone" text,
      "isNotificationPending" boolean NOT NULL DEFAULT false,
      FOREIGN KEY ("templateId", "templateVersion") REFERENCES template_versions ON DELETE CASCADE,
      CHECK ((status = 'submitted') = ("submittedAt" IS NOT NULL))
    );
    CREATE INDEX responses_submitted ON responses ("templateId", "submittedAt", id)
      INCLUDE ("templateVersion") WHERE status = 'submitted';
    CREATE INDEX ON responses ("templateId", "templateVersion", status);
    CREATE INDEX ON responses ("respondentUserId") WHERE "respondentUserId" IS NOT NULL;
    CREATE INDEX ON responses ("templateId") WHERE "isNotificationPending";
    CREATE UNIQUE INDEX ON responses ("secureToken") WHERE "secureToken" IS NOT NULL;

    CREATE TABLE response_mail_schedules (
      "templateId" uuid PRIMARY KEY REFERENCES templates ON DELETE CASCADE,
      "attemptedAt" timestamptz NOT NULL,
      delay interval NOT NULL
    );
  `);
