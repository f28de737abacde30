// What the database says about itself. Backups go by this, so a new table needs no change here.
import type { PoolClient } from 'pg';

export interface Table {
  name: string;
  /** Without the generated ones, which the database works out again. */
  columns: { name: string; type: string }[];
}

export async function listTables(client: PoolClient): Promise<Table[]> {
  const { rows } = await client.query<Table>(`
    select relname as name, json_agg(
      json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum
    ) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r' and relname <> 'migration'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
  return rows;
}

export async function listSequences(client: PoolClient): Promise<Record<string, string>> {
  const { rows } = await client.query<{ name: string; value: string }>(`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

async function statements(client: PoolClient, query: string) {
  return (await client.query<{ apply: string; undo?: string }>(query)).rows;
}

/** Drops the tables, views, functions, sequences and types. Extensions and roles stay. */
export async function dropEverything(client: PoolClient): Promise<void> {
  const drops = await statements(
    client,
    `select format('drop %s if exists %s cascade', kind, name) as apply from (
      select oid, relnamespace as schema, oid::regclass::text as name,
        case relkind when 'r' then 'table' when 'v' then 'view' else 'sequence' end as kind,
        case relkind when 'S' then 2 else 1 end as turn
      from pg_class where relkind in ('r', 'v', 'S')
      union all
      select oid, pronamespace, oid::regprocedure::text, 'routine', 3 from pg_proc
      union all
      select pg_type.oid, typnamespace, pg_type.oid::regtype::text, 'type', 4
      from pg_type left join pg_class on pg_class.oid = typrelid
      where typtype in ('d', 'e', 'r') or relkind = 'c'
    ) object
    where schema = current_schema()::regnamespace
      and not exists (select from pg_depend where objid = object.oid and deptype in ('e', 'i'))
    order by turn`,
  );
  for (const { apply } of drops) await client.query(apply);
}

/**
 * Lets `load` put rows in as they are and in any order, with the rights of the tables' owner alone.
 * Foreign keys are checked when they come back.
 */
export async function withRulesLifted<T>(client: PoolClient, load: () => Promise<T>): Promise<T> {
  const rules = await statements(
    client,
    `select format('alter table %s %s', target::regclass, lift) as apply,
      format('alter table %s %s', target::regclass, restore) as undo
    from (
      select conrelid as target, format('drop constraint %I', conname) as lift,
        format('add constraint %I %s', conname, pg_get_constraintdef(oid)) as restore, 1 as turn
      from pg_constraint where contype = 'f'
      union all
      select oid, 'disable trigger user', 'enable trigger user', 2 from pg_class where relkind = 'r'
      union all
      select oid, 'no force row level security', 'force row level security', 3
      from pg_class where relforcerowsecurity
    ) rule join pg_class on pg_class.oid = target
    where relnamespace = current_schema()::regnamespace order by turn`,
  );
  await client.query(rules.map(({ apply }) => apply).join(';'));
  await client.query('set constraints all immediate');
  const result = await load();
  await client.query(rules.map(({ undo }) => undo).join(';'));
  return result;
}
