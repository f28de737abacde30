import { sql } from 'kysely';

/** For use in a query: the members who stay out of the Ranking and the Feed, and their duos. */
const holdersOffRanking = sql`(
  select id from member where off_ranking
  union all
  select duo_id from member join duo_member on duo_member.member_id = member.id where off_ranking)`;

/** Whether the member or duo in this column may be shown in the Ranking and the Feed. */
export const isOnRanking = (holderIdColumn: string) =>
  sql<boolean>`${sql.ref(holderIdColumn)} not in ${holdersOffRanking}`;
