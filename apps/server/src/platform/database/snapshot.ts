/** Reads every table as it was at one moment, while the server goes on working. */
import { setImmediate as letOthersIn } from 'node:timers/promises';
import pg, { type PoolClient } from 'pg';
import { type ClientPool, type Connection, inTransaction, withClient } from './pool';

type Row = (string | null)[];

interface Snapshot<Known> {
  /** What `atTheMoment` found. */
  known: Known;
  /** The table's rows as text, from so many of its pages at a time. */
  rowsOf: (table: string, columns: string[], pagesAtOnce: number) => AsyncGenerator<Row[]>;
}

interface Reader<Known, T> {
  /** Runs at the very moment of the snapshot, as the database's owner. */
  atTheMoment(client: PoolClient): Promise<Known>;
  read(snapshot: Snapshot<Known>): Promise<T>;
}

/** A table, and those of its pages that one query reads. */
type Slice = { table: string; from: number; to: number };

const id = pg.escapeIdentifier;
const TABLES = `pg_class where relkind = 'r' and relnamespace = current_schema()::regnamespace`;

const inSlice = ({ from, to }: Slice) => `ctid >= '(${from},0)' and ctid < '(${to},0)'`;

const selectSlice = (columns: string, slice: Slice) =>
  `select ${columns} from ${id(slice.table)} where ${inSlice(slice)}`;

/** Waits behind the requests that have come in. */
async function inOwnTurn(pool: ClientPool, text: string) {
  await letOthersIn();
  return withClient(pool, (client) => client.query<Row>({ text, rowMode: 'array' }));
}

/** Notes how long each table is now. `fetch` selects these columns from one slice of it. */
async function slicing(
  client: PoolClient,
  fetch: (columns: string, slice: Slice) => Promise<{ rows: Row[] }>,
): Promise<Snapshot<unknown>['rowsOf']> {
  const { rows: sizes } = await client.query<{ name: string; pages: number }>(
    `select relname as name, pg_relation_size(oid) / current_setting('block_size')::int as pages
    from ${TABLES}`,
  );
  return async function* (table, columns, pagesAtOnce) {
    const asText = columns.map((column) => `${id(column)}::text`).join(', ');
    const pages = sizes.find(({ name }) => name === table)?.pages ?? 0;
    for (let from = 0; from < pages; from += pagesAtOnce) {
      const { rows } = await fetch(asText, { table, from, to: from + pagesAtOnce });
      if (rows.length > 0) yield rows;
    }
  };
}

function inOneTransaction<Known, T>(connection: Connection, reader: Reader<Known, T>): Promise<T> {
  const begin = 'begin isolation level repeatable read read only';
  return inTransaction(connection.pool, begin, async (client) => {
    const known = await reader.atTheMoment(client);
    const rowsOf = await slicing(client, (columns, slice) =>
      client.query<Row>({ text: selectSlice(columns, slice), rowMode: 'array' }),
    );
    // The first release forced row-level security on the owner, and is backed up before its upgrade.
    await client.query(`set local role ${id(connection.systemRole())}`);
    return reader.read({ known, rowsOf });
  });
}

const KEEP_REPLACED_ROWS = `
  create schema snapshot;
  create unlogged table snapshot.replaced (name name, page int, made_by xid, content text);
  create index on snapshot.replaced (name, page);
  create function snapshot.keep() returns trigger language plpgsql security definer as $$
  begin
    insert into snapshot.replaced values (tg_table_name, (old.ctid::text::point)[0], old.xmin, old::text);
    return null;
  end $$;
  do $$
  declare
    name regclass;
  begin
    for name in select oid from ${TABLES} loop
      execute format('create trigger keep_for_snapshot after update or delete on %s
        for each row execute function snapshot.keep()', name);
    end loop;
  end $$`;

/** Also for what a crash during a backup left behind. */
export async function forgetSnapshot(pool: ClientPool): Promise<void> {
  await inTransaction(pool, 'begin read write', (client) =>
    client.query('drop schema if exists snapshot cascade'),
  );
}

/**
 * The embedded database has one session, so a long transaction would hold up every request. Each
 * slice is a turn of its own instead. It leaves out the rows that were written after the moment,
 * and adds those that were changed or deleted since, of which triggers keep a copy.
 */
async function inTurns<Known, T>({ pool }: Connection, reader: Reader<Known, T>): Promise<T> {
  try {
    const snapshot = await inTransaction(pool, 'begin', async (client) => {
      const known = await reader.atTheMoment(client);
      await client.query(KEEP_REPLACED_ROWS);
      const { rows } = await client.query<{ xid: string }>(
        'select pg_current_xact_id()::xid as xid',
      );
      const isOlder = (column: string) => `age(${column}) > age('${rows[0]?.xid}'::xid)`;
      const rowsOf = await slicing(client, (columns, slice) => {
        const text = `
          ${selectSlice(columns, slice)} and ${isOlder('xmin')}
          union all
          select ${columns} from (
            select was.* from snapshot.replaced as kept, unnest(array[kept.content::public.${id(slice.table)}]) as was
            where kept.name = ${pg.escapeLiteral(slice.table)} and ${isOlder('kept.made_by')}
              and kept.page >= ${slice.from} and kept.page < ${slice.to}
          ) as earlier`;
        return inOwnTurn(pool, text);
      });
      return { known, rowsOf };
    });
    return await reader.read(snapshot);
  } finally {
    await forgetSnapshot(pool);
  }
}

/** On a full disk there is no room to keep replaced rows, and no need: nothing can be written. */
async function inTurnsUnchanged<Known, T>({ pool }: Connection, reader: Reader<Known, T>) {
  const snapshot = await inTransaction(pool, 'begin', async (client) => ({
    known: await reader.atTheMoment(client),
    rowsOf: await slicing(client, (columns, slice) => inOwnTurn(pool, selectSlice(columns, slice))),
  }));
  return reader.read(snapshot);
}

const latest = new WeakMap<Connection, Promise<unknown>>();

/** One at a time. */
export function withSnapshot<Known, T>(
  connection: Connection,
  reader: Reader<Known, T>,
): Promise<T> {
  const { folder } = connection;
  function take(): Promise<T> {
    if (!folder) return inOneTransaction(connection, reader);
    if (!folder.isFull()) return inTurns(connection, reader);
    return folder.stayingFull(() => inTurnsUnchanged(connection, reader));
  }
  const result = (latest.get(connection) ?? Promise.resolve()).then(take, take);
  latest.set(connection, result);
  return result;
}
