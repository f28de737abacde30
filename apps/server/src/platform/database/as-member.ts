import type { Language } from '@clubmatch/domain/languages';
import { sql } from 'kysely';
import { notFound } from '../refusal';
import type { ClubScope, MemberScope } from './scopes';

/** The scope of an active member who is not signed in. It never has an admin's rights. */
export async function asMember(scope: ClubScope, memberId: string): Promise<MemberScope> {
  const member = await scope.db
    .selectFrom('activeMember')
    .select(sql<string>`account_id`.as('accountId'))
    .select(sql<Language>`language`.as('language'))
    .select(sql<string[]>`blocked_with(id)::text[]`.as('blockedIds'))
    .where('id', '=', memberId)
    .where(sql<boolean>`(select affiliated from club)`)
    .executeTakeFirstOrThrow(notFound);
  return { ...scope, ...member, memberId, sessionId: '', confirmed: true, isAdmin: false };
}
