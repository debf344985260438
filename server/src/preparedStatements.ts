import type { Client } from 'pg';
import { DatabaseError, type Sequelize } from 'sequelize';
import { hashText } from './utils/tokens';

/** SQL that each connection parses and plans once. For a submit, those steps cost as much as running it. */
export interface PreparedStatement {
  name: string;
  text: string;
  parameterNames: string[];
}

const PARAMETER_NAME_PATTERN = /(?<=\$)\w+/g;

/** `sql` has `$name` parameters, as for `queryRows`. */
export function prepareStatement(sql: string): PreparedStatement {
  const parameterNames = [...new Set(sql.match(PARAMETER_NAME_PATTERN))];
  return {
    name: hashText(sql),
    text: sql.replace(PARAMETER_NAME_PATTERN, name =>
      String(parameterNames.indexOf(name) + 1),
    ),
    parameterNames,
  };
}

/** `sequelize.query` cannot name a statement, so this calls the driver on a connection from the same pool. */
export async function executeStatement<Row extends object>(
  { connectionManager }: Sequelize,
  { name, text, parameterNames }: PreparedStatement,
  bind: Record<string, unknown>,
): Promise<Row[]> {
  const values = parameterNames.map(parameterName => bind[parameterName]);
  const client = (await connectionManager.getConnection({
    type: 'write',
  })) as Client;
  const { rows } = await client
    .query<Row>({ name, text, values })
    .catch((error: Error) => {
      throw new DatabaseError(Object.assign(error, { sql: text }));
    })
    .finally(() => connectionManager.releaseConnection(client));
  return rows;
}
