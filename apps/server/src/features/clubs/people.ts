import type { Person } from '@clubmatch/contract/fields';
import { type RawBuilder, sql } from 'kysely';

/** For a row of `member` that is named `person`. */
export const asPerson = sql<Person>`case when person.guest_of is null
  then json_build_object('id', person.id, 'name', person.display_name, 'photoId', person.photo_id)
  else json_build_object('id', person.id, 'name', person.display_name, 'photoId', null, 'guest', true) end`;

/** The member or guest in this column as clubmates see them, for use in a select. */
export function personIn(memberIdColumn: string): RawBuilder<Person> {
  return sql`(select ${asPerson} from member person where person.id = ${sql.ref(memberIdColumn)})`;
}
