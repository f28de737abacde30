import type { ProfileForm } from '@clubmatch/contract/members';
import { type ListRatings, listRatingOf } from '@clubmatch/domain/known-levels';
import type { Language } from '@clubmatch/domain/languages';
import { type Format, type Sport, formatsOf } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal } from '../../platform/refusal';

/** A level is the member's to set until their first rated result in that sport. */
const readLevels = ({ db, memberId }: MemberScope) =>
  db
    .selectFrom('sportProfile')
    .select(['sport', 'selfLevel', 'singlesRating', 'doublesRating'])
    .select(
      sql<boolean>`exists (
        select from rating
        where holder_id = ${memberId} and rating.sport = sport_profile.sport 
          and matches_played + evenings_played > 0
      )`.as('locked'),
    )
    .where('memberId', '=', memberId)
    .orderBy('sport')
    .execute();

/** What the profile form starts from. `listed` serves for the sports that the member adds. */
export async function readProfileStart(scope: MemberScope) {
  const own = await scope.db
    .selectFrom('member')
    .innerJoin('listEntry', 'listEntry.federationNo', 'member.federationNo')
    .select('member.gender')
    // An unconfirmed member may be a stranger, who must learn nothing from the list.
    .select(sql<ListRatings>`case when confirmed then ratings else '{}' end`.as('listed'))
    .where('member.id', '=', scope.memberId)
    .executeTakeFirstOrThrow();
  return { ...own, items: await readLevels(scope) };
}

const LEVEL_FIELDS = ['selfLevel', 'singlesRating', 'doublesRating'] as const;

/**
 * Answers with the sports that the member gave up. A gender or a rating that is left out stays as it
 * is, and a new sport then takes the list's rating.
 */
export async function saveProfile(
  scope: MemberScope,
  { name, gender, sports }: ProfileForm,
): Promise<Sport[]> {
  const { db, memberId } = scope;
  const { items, listed } = await readProfileStart(scope);
  const profiles = sports.map((wanted) => {
    const { sport, selfLevel } = wanted;
    const saved = items.find((each) => each.sport === sport);
    const ratingIn = (format: Format) => {
      const typed = wanted[`${format}Rating`];
      if (!formatsOf(sport).includes(format)) return null;
      if (typed !== undefined) return typed;
      return saved ? saved[`${format}Rating`] : (listed[listRatingOf(sport, format)] ?? null);
    };
    const levels = {
      selfLevel,
      singlesRating: ratingIn('singles'),
      doublesRating: ratingIn('doubles'),
    };
    if (saved?.locked && LEVEL_FIELDS.some((field) => levels[field] !== saved[field])) {
      throw new Refusal('level_locked');
    }
    return { memberId, sport, ...levels };
  });

  await db
    .updateTable('member')
    .set({ displayName: name, gender })
    .where('id', '=', memberId)
    .execute();
  const unticked = await db
    .updateTable('sportProfile')
    .set({ playing: false })
    .where('memberId', '=', memberId)
    .where('sport', '<>', sql<never>`all(${sports.map(({ sport }) => sport)}::text[])`)
    .where('playing', '=', true)
    .returning('sport')
    .execute();
  await db
    .insertInto('sportProfile')
    .values(profiles)
    .onConflict((conflict) =>
      conflict.columns(['clubId', 'memberId', 'sport']).doUpdateSet((row) => ({
        selfLevel: row.ref('excluded.selfLevel'),
        singlesRating: row.ref('excluded.singlesRating'),
        doublesRating: row.ref('excluded.doublesRating'),
        playing: true,
      })),
    )
    .execute();
  return unticked.map(({ sport }) => sport);
}

export async function setLanguage(scope: MemberScope, language: Language): Promise<void> {
  await scope.db.updateTable('member').set({ language }).where('id', '=', scope.memberId).execute();
}
