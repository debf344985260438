import { userInfo } from 'node:os';
import { QueryTypes, Sequelize } from 'sequelize';
import { assertConnection } from '../server/src/database';
import { environment } from './environment';

export function getDevDatabaseUrl(): string {
  const username = encodeURIComponent(
    environment.PGUSER || userInfo().username,
  );
  return (
    environment.DATABASE_URL ||
    `postgres://${username}@localhost:5432/inkfield_dev`
  );
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runOnMaintenanceDatabase(
  databaseUrl: string,
  run: (sequelize: Sequelize, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const sequelize = new Sequelize(
    replaceDatabaseName(databaseUrl, 'postgres'),
    { logging: false },
  );
  try {
    await assertConnection(sequelize);
    await run(
      sequelize,
      decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
    );
  } finally {
    await sequelize.close();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(
    databaseUrl,
    async (sequelize, databaseName) => {
      const rows = await sequelize.query(
        'SELECT 1 FROM pg_database WHERE datname = $databaseName',
        {
          bind: { databaseName },
          type: QueryTypes.SELECT,
        },
      );
      if (rows.length === 0) {
        const identifier = sequelize
          .getQueryInterface()
          .quoteIdentifier(databaseName);
        await sequelize.query(
          `CREATE DATABASE ${identifier} ENCODING 'UTF8' TEMPLATE template0`,
        );
      }
    },
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, (sequelize, databaseName) =>
    sequelize.query(
      `DROP DATABASE IF EXISTS ${sequelize.getQueryInterface().quoteIdentifier(databaseName)} WITH (FORCE)`,
    ),
  );
}
