// Writes the types of the tables that the migrations make. With --check, only compares.
import { readFileSync, writeFileSync } from 'node:fs';
import { Kysely, PostgresDialect, sql } from 'kysely';
import * as codegen from 'kysely-codegen';
import { createTestDatabase } from '../src/testing/database';

const FILE = 'apps/server/src/platform/database/schema.generated.ts';

/** A column whose domain lists its values, as in `check (value in ('a', 'b'))`, becomes a union. */
const withListedValues: codegen.PostprocessFunction = async ({ db, metadata }) => {
  const { rows } = await sql<{ column: string; rule: string }>`
    select a.attrelid::regclass || '.' || a.attname as column, pg_get_constraintdef(c.oid) as rule
    from pg_attribute a
    join pg_type t on t.oid = a.atttypid
    join pg_constraint c on c.contypid in (t.oid, t.typelem) and c.contypid <> 0
    where pg_get_constraintdef(c.oid) like 'CHECK ((VALUE = ANY (ARRAY[''%'`.execute(db);
  const rules = new Map(rows.map((row) => [row.column.replaceAll('"', ''), row.rule]));

  for (const table of metadata.tables) {
    for (const column of table.columns) {
      const values = rules.get(`${table.name}.${column.name}`)?.match(/'[^']*'/g);
      if (values) column.enumValues = values.map((value) => value.slice(1, -1));
    }
  }
  return metadata;
};

const { connection } = await createTestDatabase();
const types = await codegen.generate({
  db: new Kysely({ dialect: new PostgresDialect({ pool: connection.pool }) }),
  dialect: new codegen.PostgresDialect({ dateParser: 'string', domains: true }),
  camelCase: true,
  excludePattern: 'migration',
  outFile: null,
  postprocess: withListedValues,
  typeMapping: { int8: 'number', numeric: 'number', timestamptz: 'Date' },
});
await connection.close();

if (!process.argv.includes('--check')) writeFileSync(FILE, types);
else if (readFileSync(FILE, 'utf8') !== types) {
  console.error(`${FILE} is behind the migrations. Run: npm run db:types`);
  process.exitCode = 1;
}
