import { idSchema, timestampSchema, type Task } from '@duebell/core';
import { and, asc, desc, eq, ilike, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { memoizeByConnection, type Database } from '../database/connection';
import { InvalidRequestError } from '../errors';
import { IS_OWNED_TASK, TASK_COLUMNS } from './queries';
import type { TaskQuery } from './requestSchemas';
import { DUE_SORT_KEY, IS_ACTIVE_TASK, tasks } from './tables';

/** The value of `DUE_SORT_KEY` for a task without a due time. */
const NO_DUE_TIME = 'infinity';

const cursorSchema = z.tuple([timestampSchema.or(z.literal(NO_DUE_TIME)), idSchema]);

const TASK_POSITION = sql`(${DUE_SORT_KEY}, ${tasks.id})`;
const CURSOR_POSITION = sql`(${sql.placeholder('cursorDueAt')}, ${sql.placeholder('cursorId')})`;
/** The ICU collation folds non-ASCII letters whatever the locale of the database. */
const TEXT_PATTERN = sql`${sql.placeholder('textPattern')} COLLATE "und-x-icu"`;

interface Filter {
  appliesTo(query: TaskQuery): boolean;
  condition: SQL | undefined;
}

const FILTERS: Filter[] = [
  {
    appliesTo: ({ status }) => status !== undefined,
    condition: sql`${tasks.status} = ANY(${sql.placeholder('status')})`,
  },
  {
    // Implied by the filter above. It lets PostgreSQL use the partial index and skip the history.
    appliesTo: ({ status }) =>
      status?.every(name => name === 'open' || name === 'snoozed') ?? false,
    condition: IS_ACTIVE_TASK,
  },
  {
    appliesTo: ({ dueFrom }) => dueFrom !== undefined,
    condition: and(isNotNull(tasks.dueAt), sql`${DUE_SORT_KEY} >= ${sql.placeholder('dueFrom')}`),
  },
  {
    appliesTo: ({ dueBefore }) => dueBefore !== undefined,
    condition: sql`${DUE_SORT_KEY} < ${sql.placeholder('dueBefore')}`,
  },
  {
    appliesTo: ({ seriesId }) => seriesId !== undefined,
    condition: eq(tasks.seriesId, sql.placeholder('seriesId')),
  },
  {
    appliesTo: ({ text }) => text !== undefined,
    condition: or(ilike(tasks.title, TEXT_PATTERN), ilike(tasks.notes, TEXT_PATTERN)),
  },
  {
    appliesTo: ({ cursor, order }) => cursor !== undefined && order === 'asc',
    condition: sql`${TASK_POSITION} > ${CURSOR_POSITION}`,
  },
  {
    appliesTo: ({ cursor, order }) => cursor !== undefined && order === 'desc',
    condition: sql`${TASK_POSITION} < ${CURSOR_POSITION}`,
  },
];

interface PageStatement {
  execute(parameters: Record<string, unknown>): Promise<Task[]>;
}

const getStatementCache = memoizeByConnection<Database, Map<string, PageStatement>>(
  () => new Map(),
);

/** Each combination of order and filters has its own statement, and so its own query plan. */
function preparePageSelection(database: Database, query: TaskQuery): PageStatement {
  const filters = FILTERS.filter(filter => filter.appliesTo(query));
  const filterIndexes = filters.map(filter => FILTERS.indexOf(filter));
  const name = ['select_task_page', query.order, ...filterIndexes].join('_');
  const applyOrder = query.order === 'asc' ? asc : desc;
  const statementByName = getStatementCache(database);
  const statement =
    statementByName.get(name) ??
    database
      .select(TASK_COLUMNS)
      .from(tasks)
      .where(
        and(IS_OWNED_TASK, isNull(tasks.deletedAt), ...filters.map(filter => filter.condition)),
      )
      .orderBy(applyOrder(DUE_SORT_KEY), applyOrder(tasks.id))
      .limit(sql.placeholder('rowCount'))
      .prepare(name);
  statementByName.set(name, statement);
  return statement;
}

function encodeCursor({ dueAt, id }: Task): string {
  return Buffer.from(`${dueAt ?? NO_DUE_TIME} ${id}`).toString('base64url');
}

function decodeCursor(cursor: string): { cursorDueAt: string; cursorId: string } {
  const { data } = cursorSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (data === undefined) {
    throw new InvalidRequestError('cursor: must be the nextCursor of a previous page');
  }
  const [cursorDueAt, cursorId] = data;
  return { cursorDueAt, cursorId };
}

function toSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Returns one page of the tasks of `ownerId`, ordered by due time and id. */
export async function selectTaskPage(
  database: Database,
  ownerId: string,
  query: TaskQuery,
): Promise<{ tasks: Task[]; nextCursor: string | null }> {
  const { cursor, text, limit } = query;
  const rows = await preparePageSelection(database, query).execute({
    ...query,
    ...(cursor !== undefined && decodeCursor(cursor)),
    ...(text !== undefined && { textPattern: toSubstringPattern(text) }),
    ownerId,
    // The extra row shows whether another page follows.
    rowCount: limit + 1,
  });
  const lastTask = rows.length > limit ? rows[limit - 1] : undefined;
  return { tasks: rows.slice(0, limit), nextCursor: lastTask ? encodeCursor(lastTask) : null };
}
