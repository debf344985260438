import { Socket } from 'node:net';
import path from 'node:path';
import {
  ConnectionError,
  QueryTypes,
  Sequelize,
  type Options,
  type Transaction,
} from 'sequelize';
import { Umzug, type UmzugStorage } from 'umzug';
import { StartupError } from './config';
import { defineModels, type Models } from './models';
import { executeStatement, type PreparedStatement } from './preparedStatements';

export interface Database extends Models {
  url: string;
  sequelize: Sequelize;
  /** Runs `sql` with `$name` parameters bound, and returns its rows. */
  queryRows<Row extends object>(
    sql: string,
    bind?: Record<string, unknown>,
    transaction?: Transaction,
  ): Promise<Row[]>;
  queryPrepared<Row extends object>(
    statement: PreparedStatement,
    bind: Record<string, unknown>,
  ): Promise<Row[]>;
}

/** Probes detect a peer that vanished without closing the connection, as in a failover. */
export const KEEP_ALIVE_DELAY_MS = 10_000;

const SESSION_SETTINGS = [
  'timezone=UTC',
  'client_min_messages=warning',
  // JIT compilation costs the analytics aggregates more than it saves.
  'jit=off',
  // PostgreSQL then releases the locks of a vanished instance within a minute.
  'tcp_keepalives_idle=30',
  'tcp_keepalives_interval=10',
  'tcp_keepalives_count=3',
];

export function createDatabase(url: string, poolSize: number): Database {
  const options: Options & { keepDefaultTimezone: boolean } = {
    logging: false,
    define: { timestamps: false, freezeTableName: true },
    pool: { max: poolSize, acquire: 10_000 },
    // Sequelize would set these two by a query, whose failure it does not report as a connection error.
    keepDefaultTimezone: true,
    dialectOptions: {
      clientMinMessages: 'ignore',
      options: SESSION_SETTINGS.map(setting => `-c ${setting}`).join(' '),
      // Sequelize does not pass on pg's keep-alive delay, and the system's default is two hours.
      stream: () => new Socket().setKeepAlive(true, KEEP_ALIVE_DELAY_MS),
      connectionTimeoutMillis: 10_000,
    },
  };
  const sequelize = new Sequelize(url, options);
  return {
    ...defineModels(sequelize),
    url,
    sequelize,
    queryRows: (sql, bind, transaction) =>
      sequelize.query(sql, { bind, transaction, type: QueryTypes.SELECT }),
    queryPrepared: (statement, bind) =>
      executeStatement(sequelize, statement, bind),
  };
}

export async function assertConnection(sequelize: Sequelize): Promise<void> {
  try {
    await sequelize.authenticate();
  } catch (error) {
    if (!(error instanceof ConnectionError)) {
      throw error;
    }
    const { host, port } = sequelize.config;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${host}:${port} (${error.message || 'connection refused'}). Start it, or set DATABASE_URL.`,
    );
  }
}

interface MigrationContext {
  runSql: (sql: string) => Promise<unknown>;
}

export type Migration = (parameters: {
  context: MigrationContext;
}) => Promise<unknown>;

/** Applies all pending migrations in one transaction, under a lock that other instances wait for. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { sequelize } = database;
  await assertConnection(sequelize);
  await sequelize.transaction(async transaction => {
    const context: MigrationContext = {
      runSql: sql => sequelize.query(sql, { transaction }),
    };
    await context.runSql(
      `SELECT pg_advisory_xact_lock(hashtext('inkfield.migrations'))`,
    );
    await context.runSql(
      'CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)',
    );

    // Umzug's SequelizeStorage writes outside the transaction, so a crash could repeat a migration.
    const storage: UmzugStorage = {
      async executed() {
        const rows = await database.queryRows<{ name: string }>(
          'SELECT name FROM migrations',
          {},
          transaction,
        );
        return rows.map(row => row.name);
      },
      async logMigration({ name }) {
        await database.queryRows(
          'INSERT INTO migrations VALUES ($name)',
          { name },
          transaction,
        );
      },
      async unlogMigration({ name }) {
        await database.queryRows(
          'DELETE FROM migrations WHERE name = $name',
          { name },
          transaction,
        );
      },
    };
    await new Umzug({
      migrations: {
        glob: ['*.ts', { cwd: path.join(__dirname, 'migrations') }],
      },
      context,
      storage,
      logger: undefined,
    }).up();
  });
}
