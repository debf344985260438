import type { Migration } from '../database';

export const up: Migration = ({ context }) =>
  context.runSql(`
    CREATE TABLE media (
      id uuid PRIMARY KEY,
      "ownerResponseId" uuid NOT NULL REFERENCES responses ON DELETE CASCADE,
      "questionId" uuid NOT NULL REFERENCES questions ON DELETE CASCADE,
      kind text NOT NULL CHECK (kind IN ('photo', 'annotatedPhoto', 'video', 'signature')),
      "publicId" text NOT NULL,
      "uploadState" text NOT NULL CHECK ("uploadState" IN ('pending', 'uploaded', 'failed')),
      "receivedBytes" integer NOT NULL CHECK ("receivedBytes" >= 0),
      bytes integer NOT NULL CHECK (bytes > 0),
      "mimeType" text NOT NULL,
      width integer,
      height integer,
      "durationSec" double precision,
      "fileKey" text,
      "thumbnailKey" text,
      "updatedAt" timestamptz NOT NULL,
      CHECK (("uploadState" = 'uploaded') = ("fileKey" IS NOT NULL))
    );
    CREATE INDEX ON media ("ownerResponseId");
    CREATE INDEX ON media ("questionId");
  `);
