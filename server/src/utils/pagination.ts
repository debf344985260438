import { isUuid, LIMITS, type Page } from '@inkfield/core';
import { stringField } from '@inkfield/core/schemas';
import {
  Op,
  type Attributes,
  type Model,
  type ModelStatic,
  type WhereOptions,
} from 'sequelize';
import { number, object } from 'yup';
import { createFieldError } from '../errors';

export const pageQuerySchema = object({
  cursor: stringField,
  limit: number()
    .typeError('limit must be a number.')
    .integer()
    .min(1)
    .max(LIMITS.maxPageSize)
    .default(LIMITS.defaultPageSize),
});

export interface PageQuery {
  cursor?: string;
  limit: number;
}

/** The sort key of the last row of a page. */
export interface Keyset {
  time: Date;
  id: string;
}

export function decodeCursor(cursor: string | undefined): Keyset | null {
  if (!cursor) {
    return null;
  }
  const [, milliseconds, id] = /^(\d{1,13})_(.+)$/.exec(cursor) ?? [];
  if (!isUuid(id)) {
    throw createFieldError(
      'cursor',
      'cursor must be the nextCursor of an earlier page.',
    );
  }
  return { time: new Date(Number(milliseconds)), id };
}

/** Builds a page from `rows` that were queried with `limit + 1`. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getKeyset: (row: Row) => Keyset,
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  const keyset = lastRow && getKeyset(lastRow);
  return {
    items: rows.slice(0, limit),
    nextCursor: keyset ? `${keyset.time.getTime()}_${keyset.id}` : null,
  };
}

/** Returns a page of the rows of `model` that match `where`, latest `timeField` first. */
export async function findPage<
  TimeField extends string,
  Row extends Model & { id: string } & Record<TimeField, Date>,
>(
  model: ModelStatic<Row>,
  timeField: TimeField,
  where: WhereOptions<Attributes<Row>>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const keyset = decodeCursor(cursor);
  const keysetWhere: WhereOptions = keyset
    ? {
        [Op.or]: [
          { [timeField]: { [Op.lt]: keyset.time } },
          { [timeField]: keyset.time, id: { [Op.lt]: keyset.id } },
        ],
      }
    : {};
  const rows = await model.findAll({
    where: { [Op.and]: [where, keysetWhere] },
    order: [
      [timeField, 'DESC'],
      ['id', 'DESC'],
    ],
    limit: limit + 1,
  });
  return createPage(rows, limit, row => ({ time: row[timeField], id: row.id }));
}
