import type { Topic } from '@clubmatch/contract/live';
import type { ProfileForm } from '@clubmatch/contract/members';
import type { Language } from '@clubmatch/domain/languages';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { announce } from '../../platform/live/announce';
import { Refusal } from '../../platform/refusal';

/** The screens on which clubmates see somebody's name, photo or level. */
export const SHOWS_PEOPLE: Topic[] = ['find', 'ratings', 'duos', 'partners', 'games', 'agenda'];

export function announceProfile(scope: MemberScope): void {
  announce(scope, SHOWS_PEOPLE);
  announce(scope, ['members'], [scope.memberId]);
}

/** A level is the member's to set until their first rated result in that sport. */
export const readLevels = ({ db, memberId }: MemberScope) =>
  db
    .selectFrom('sportProfile')
    .select(['sport', 'selfLevel'])
    .select(
      sql<boolean>`exists (
        select from rating
        where holder_id = ${memberId} and rating.sport = sport_profile.sport and matches_played > 0
      )`.as('locked'),
    )
    .where('memberId', '=', memberId)
    .execute();

export async function saveProfile(
  scope: MemberScope,
  { name, sports }: ProfileForm,
): Promise<void> {
  const { db, memberId } = scope;
  for (const { sport, selfLevel, locked } of await readLevels(scope)) {
    const wanted = sports.find((chosen) => chosen.sport === sport);
    if (locked && wanted && wanted.selfLevel !== selfLevel) throw new Refusal('level_locked');
  }

  await db.updateTable('member').set({ displayName: name }).where('id', '=', memberId).execute();
  await db
    .updateTable('sportProfile')
    .set({ playing: false })
    .where('memberId', '=', memberId)
    .where('sport', '<>', sql<never>`all(${sports.map(({ sport }) => sport)}::text[])`)
    .execute();
  await db
    .insertInto('sportProfile')
    .values(sports.map(({ sport, selfLevel }) => ({ memberId, sport, selfLevel })))
    .onConflict((conflict) =>
      conflict
        .columns(['clubId', 'memberId', 'sport'])
        .doUpdateSet((row) => ({ selfLevel: row.ref('excluded.selfLevel'), playing: true })),
    )
    .execute();
  announceProfile(scope);
}

export async function setLanguage(scope: MemberScope, language: Language): Promise<void> {
  await scope.db.updateTable('member').set({ language }).where('id', '=', scope.memberId).execute();
  announce(scope, ['members'], [scope.memberId]);
}
