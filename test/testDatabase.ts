import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../dev/postgres';

/** Creates an empty database on the PostgreSQL server of `DATABASE_URL`, and returns its URL. */
export async function createTestDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `inkfield_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
