import type { Duo } from '@clubmatch/contract/duos';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { personIn } from '../clubs/people';

/** A member's active duos. */
export const duosOf = ({ db }: ClubScope, memberId: string): Promise<Duo[]> =>
  db
    .selectFrom('duoMember as own')
    .select(['duoId as id', 'sport'])
    .select(
      sql<Duo['partner']>`(
        select ${personIn('other.memberId')} from duo_member other
        where other.duo_id = own.duo_id and other.member_id <> own.member_id)`.as('partner'),
    )
    .where('memberId', '=', memberId)
    .orderBy('sport', 'desc')
    .execute();

/** Empty for a duo that is dissolved. */
export async function membersOfDuo({ db }: ClubScope, duoId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('duoMember')
    .select('memberId')
    .where('duoId', '=', duoId)
    .execute();
  return rows.map(({ memberId }) => memberId);
}
