import type { Sport } from '@clubmatch/domain/sports';
import type { ClubScope } from '../../platform/database/scopes';
import { refuseOn } from '../../platform/refusal';

/** Answers with the duo's id, which is the same as before for a pair that was a duo once. */
export async function pairUp(
  { db }: ClubScope,
  sport: Sport,
  one: string,
  other: string,
): Promise<string> {
  const [memberA, memberB] = one < other ? [one, other] : [other, one];
  const { id: duoId } = await db
    .insertInto('duo')
    .values({ sport, memberA, memberB })
    .onConflict((conflict) =>
      conflict.columns(['clubId', 'memberA', 'memberB', 'sport']).doUpdateSet({ sport }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('duoMember')
    .values([one, other].map((memberId) => ({ memberId, sport, duoId })))
    .execute()
    .catch(refuseOn({ one_duo_per_sport: 'already_in_duo' }));
  return duoId;
}
