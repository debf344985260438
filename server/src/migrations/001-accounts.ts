import type { Migration } from '../database';

export const up: Migration = ({ context }) =>
  context.runSql(`
    CREATE TABLE users (
      id uuid PRIMARY KEY,
      email text NOT NULL UNIQUE CHECK (email = lower(email)),
      "displayName" text NOT NULL CHECK ("displayName" <> ''),
      "passwordHash" text,
      "emailVerifiedAt" timestamptz,
      plan text NOT NULL CHECK (plan IN ('free', 'premium')),
      "planRenewsAt" timestamptz,
      "renewingStoreName" text CHECK ("renewingStoreName" IN ('appStore', 'playStore')),
      "logoId" uuid UNIQUE,
      "createdAt" timestamptz NOT NULL
    );

    CREATE TABLE auth_tokens (
      "tokenHash" text PRIMARY KEY,
      "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      "codeVerifiedAt" timestamptz,
      "lastUsedAt" timestamptz NOT NULL
    );
    CREATE INDEX ON auth_tokens ("userId");

    CREATE TABLE login_codes (
      email text PRIMARY KEY,
      "codeHash" text NOT NULL,
      "attemptCount" integer NOT NULL,
      "expiresAt" timestamptz NOT NULL
    );

    CREATE TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );

    CREATE TABLE secrets (name text PRIMARY KEY, value text NOT NULL);
  `);
