/** A side plays as a duo when its two players are one, however the match came about. */
import { sql } from 'kysely';
import type { ClubScope } from '../../../platform/database/scopes';

/** A side that is marked already stays so: a duo's played match settles after it is dissolved. */
export async function markDuos({ db }: ClubScope, matchId: string): Promise<void> {
  await sql`
    update match_player player set duo_id = whole.duo_id
    from (
      select side, duo_member.duo_id
      from match_player join duo_member using (member_id)
      where match_id = ${matchId} and sport = (select sport from match where id = ${matchId})
      group by side, duo_member.duo_id having count(*) = 2
    ) whole
    where match_id = ${matchId} and player.side = whole.side and player.duo_id is null`.execute(db);
}

/** For a duo that is being dissolved: its matches to come that go ahead are not the duo's. */
export async function unmarkDuo({ db, now }: ClubScope, duoId: string): Promise<void> {
  await sql`
    update match_player set duo_id = null
    where member_id = any (array(select member_id from duo_member where duo_id = ${duoId}))
      and starts_at > ${now} and duo_id = ${duoId} and status = 'scheduled'`.execute(db);
}
