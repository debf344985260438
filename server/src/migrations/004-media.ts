import type { Migration } from '../database';

// `ownerId` repeats the template's, because a cascading delete removes the template before the usage trigger runs.
export const up: Migration = ({ context }) =>
  context.runSql(`
    CREATE TABLE media (
      id uuid PRIMARY KEY,
      "ownerId" uuid NOT NULL,
      "ownerResponseId" uuid NOT NULL REFERENCES responses ON DELETE CASCADE,
      "questionId" uuid NOT NULL REFERENCES questions ON DELETE CASCADE,
      kind text NOT NULL CHECK (kind IN ('photo', 'annotatedPhoto', 'video', 'signature')),
      "publicId" text NOT NULL,
      "uploadState" text NOT NULL CHECK ("uploadState" IN ('pending', 'uploaded', 'failed')),
      "totalBytes" integer NOT NULL CHECK ("totalBytes" > 0),
      "receivedBytes" integer NOT NULL CHECK ("receivedBytes" BETWEEN 0 AND "totalBytes"),
      "chunkKeys" text[] NOT NULL DEFAULT '{}',
      bytes integer NOT NULL CHECK (bytes >= 0),
      "mimeType" text NOT NULL,
      width integer,
      height integer,
      "durationSec" double precision,
      "fileKey" text,
      "thumbnailKey" text,
      "thumbnailBytes" integer,
      "updatedAt" timestamptz NOT NULL,
      CHECK (("uploadState" = 'uploaded') = ("fileKey" IS NOT NULL)),
      CHECK (("uploadState" = 'uploaded') = ("receivedBytes" = "totalBytes")),
      CHECK (("thumbnailKey" IS NULL) = ("thumbnailBytes" IS NULL))
    );
    CREATE INDEX ON media ("ownerResponseId");
    CREATE INDEX ON media ("questionId");
  `);
