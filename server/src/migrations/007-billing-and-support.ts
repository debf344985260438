import type { Migration } from '../database';

export const up: Migration = ({ context }) =>
  context.runSql(`
    CREATE TABLE subscriptions (
      "storeName" text NOT NULL CHECK ("storeName" IN ('appStore', 'playStore')),
      "subscriptionId" text NOT NULL,
      "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      "entitledUntil" timestamptz NOT NULL,
      "isRenewing" boolean NOT NULL,
      "isReplaced" boolean NOT NULL,
      "verifiedAt" timestamptz NOT NULL,
      "nextVerificationAt" timestamptz,
      PRIMARY KEY ("storeName", "subscriptionId")
    );
    CREATE INDEX ON subscriptions ("userId");
    CREATE INDEX ON subscriptions ("nextVerificationAt");

    CREATE TABLE support_tickets (
      id uuid PRIMARY KEY,
      "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      message text NOT NULL CHECK (char_length(message) BETWEEN 10 AND 2000),
      status text NOT NULL CHECK (status IN ('open', 'answered')),
      reply text,
      "createdAt" timestamptz NOT NULL,
      "remindedAt" timestamptz
    );
    CREATE INDEX ON support_tickets ("userId", "createdAt", id);
    CREATE INDEX ON support_tickets ("createdAt") WHERE status = 'open';
  `);
