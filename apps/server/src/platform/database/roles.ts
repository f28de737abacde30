/**
 * The migrations name two roles, clubmatch_member and clubmatch_system. Roles belong to the cluster,
 * so a dump lacks them, and another owner's database may have taken those names. Sharing them
 * would let each owner read the other's data, so a second owner's roles get another prefix.
 */
import { hash } from 'node:crypto';
import type { PoolClient } from 'pg';

export const USUAL_PREFIX = 'clubmatch';

const rolesOf = (prefix: string) => [`${prefix}_member`, `${prefix}_system`];

export const withRoles = (sql: string, prefix: string) =>
  sql.replaceAll(/\bclubmatch_(member|system)\b/g, `${prefix}_$1`);

/** Undefined before the first migration, and after a dump was restored without rights or policies. */
export async function prefixInUse(client: PoolClient): Promise<string | undefined> {
  const { rows } = await client.query<{ role: string }>(`
    select roles[1]::text as role from pg_policies
    where schemaname = current_schema() and tablename = 'job' and policyname = 'every_row'
      and has_table_privilege(roles[1], to_regclass('job'), 'select')`);
  return rows[0]?.role.replace(/_system$/, '');
}

/** For each of the roles that exists: whether this user may switch to it. */
async function mayTake(client: PoolClient, prefix: string): Promise<boolean[]> {
  const { rows } = await client.query<{ may: boolean }>(
    `select pg_has_role(oid,
      case when current_setting('server_version_num')::int >= 160000 then 'set' else 'member' end) as may
    from pg_roles where rolname = any($1)`,
    [rolesOf(prefix)],
  );
  return rows.map(({ may }) => may);
}

/** The prefix that the database has, else the usual one, else one of this owner's own. */
export async function choosePrefix(client: PoolClient): Promise<string> {
  for (const prefix of [await prefixInUse(client), USUAL_PREFIX]) {
    if (prefix && (await mayTake(client, prefix)).every(Boolean)) return prefix;
  }
  const { rows } = await client.query<{ owner: string }>('select current_user::text as owner');
  return `${USUAL_PREFIX}_${hash('sha256', rows[0]?.owner ?? '').slice(0, 8)}`;
}

const MODEL = 'clubmatch_model';

/** What in the current schema names a role, as the statements that would make it. */
const ACCESS_RULES = `
  select format('create policy %I on %I as %s for %s to %s', policyname, tablename, permissive, cmd,
      array_to_string(roles, ', '))
    || coalesce(' using (' || qual || ')', '') || coalesce(' with check (' || with_check || ')', '')
    as statement
  from pg_policies where schemaname = current_schema()
  union all
  select format('grant %s %s on %I to %s', privilege_type, columns, relname, grantee::regrole)
  from pg_class, lateral (
    select '' as columns, relacl as rights
    union all
    select format('(%I)', attname), attacl from pg_attribute where attrelid = pg_class.oid
  ) as granted, aclexplode(rights)
  where relnamespace = current_schema()::regnamespace and grantee::regrole::text = any($1)
  union all
  select replace(pg_get_functiondef(oid), current_schema() || '.', '') from pg_proc
  where pronamespace = current_schema()::regnamespace and concat(prosrc, proconfig) ~ '\\mclubmatch\\w*_(member|system)\\M'`;

const OLD_RULES = `
  select format('drop policy %I on %I', policyname, tablename) as statement
  from pg_policies where schemaname = current_schema()
  union all
  select distinct format('revoke all on %I from %s', relname, grantee::regrole)
  from pg_class, aclexplode(relacl)
  where relnamespace = current_schema()::regnamespace and grantee <> relowner
    and grantee::regrole::text ~ '^clubmatch\\w*_(member|system)$'`;

/**
 * Gives a migrated database its roles, rights and policies back, inside a transaction. To learn what
 * they are, it runs the applied migrations in a schema that it then throws away.
 */
export async function restoreAccess(client: PoolClient, applied: string[], prefix: string) {
  const list = async (query: string, values?: unknown[]) =>
    (await client.query<{ statement: string }>(query, values)).rows.map((row) => row.statement);

  const missing = await list(
    `select format('create role %I nologin; grant %1$I to current_user', name) as statement
    from unnest($1::text[]) as name where to_regrole(name) is null`,
    [rolesOf(prefix)],
  );
  for (const statement of missing) await client.query(statement);

  await client.query(`savepoint model; create schema ${MODEL};
    grant usage on schema ${MODEL} to public; set local search_path = ${MODEL}`);
  for (const sql of applied) await client.query(withRoles(sql, prefix));
  const rules = await list(ACCESS_RULES, [rolesOf(prefix)]);
  await client.query('rollback to model');

  for (const statement of [...(await list(OLD_RULES)), ...rules]) await client.query(statement);
}
