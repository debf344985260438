import type { Migration } from '../database';

// `questions.type` has no check constraint, so that a new question type needs no migration.
export const up: Migration = ({ context }) =>
  context.runSql(`
    CREATE TABLE templates (
      id uuid PRIMARY KEY,
      "ownerId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      kind text NOT NULL CHECK (kind IN ('form', 'survey')),
      title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
      description text CHECK (char_length(description) <= 1000),
      status text NOT NULL CHECK (status IN ('draft', 'published', 'closed')),
      "shareSlug" text UNIQUE,
      "sharedAt" timestamptz,
      "questionCount" integer NOT NULL CHECK ("questionCount" >= 0),
      version integer NOT NULL CHECK (version >= 1),
      "notifyOnResponse" boolean NOT NULL,
      "idempotencyKey" uuid,
      "updatedAt" timestamptz NOT NULL,
      "deletedAt" timestamptz,
      CHECK (status = 'draft' OR ("shareSlug" IS NOT NULL AND "sharedAt" IS NOT NULL))
    );
    CREATE INDEX ON templates ("ownerId", "updatedAt", id);
    CREATE INDEX ON templates ("deletedAt") WHERE "deletedAt" IS NOT NULL;

    CREATE TABLE template_versions (
      "templateId" uuid NOT NULL REFERENCES templates ON DELETE CASCADE,
      version integer NOT NULL,
      kind text NOT NULL,
      title text NOT NULL,
      description text,
      questions jsonb NOT NULL,
      "createdAt" timestamptz NOT NULL,
      PRIMARY KEY ("templateId", version)
    );

    CREATE TABLE questions (
      id uuid PRIMARY KEY,
      "templateId" uuid NOT NULL REFERENCES templates ON DELETE CASCADE,
      "order" integer NOT NULL,
      type text NOT NULL,
      label text NOT NULL CHECK (char_length(label) BETWEEN 1 AND 300),
      required boolean NOT NULL,
      options text[] CHECK (cardinality(options) BETWEEN 2 AND 30),
      "ratingMax" integer CHECK ("ratingMax" BETWEEN 3 AND 10),
      "helpText" text,
      "allowOther" boolean,
      "minValue" double precision,
      "maxValue" double precision CHECK ("maxValue" >= "minValue"),
      "maxPhotoCount" integer CHECK ("maxPhotoCount" BETWEEN 1 AND 20),
      "visibilityCondition" jsonb,
      "hiddenAt" timestamptz
    );
    CREATE INDEX ON questions ("templateId");
  `);
