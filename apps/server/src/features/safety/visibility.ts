/** Who can find a member: their own choice to hide, and for a junior their guardian's consent. */
import { type Consent, consentOf } from '@clubmatch/domain/safety';
import { wallTime } from '@clubmatch/domain/zone';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal, notFound } from '../../platform/refusal';
import { logAdminAction } from '../clubs/admin-log';
import { nameAndNumber } from '../members/list';

export async function readVisibility({ db, zone, now }: MemberScope, memberId: string) {
  const { birthDate, consent, ...member } = await db
    .selectFrom('member')
    .innerJoin('listEntry as entry', 'entry.federationNo', 'member.federationNo')
    .select(['hidden', 'offRanking', 'consent', 'birthDate', 'fullName', 'entry.federationNo'])
    .where('id', '=', memberId)
    .where('endedAt', 'is', null)
    .executeTakeFirstOrThrow(notFound);
  return { ...member, consent: consentOf(birthDate, consent, wallTime(zone, now).date) };
}

export async function setVisibility(
  scope: MemberScope,
  choice: { hidden: boolean } | { offRanking: boolean },
): Promise<void> {
  await scope.db.updateTable('member').set(choice).where('id', '=', scope.memberId).execute();
}

export async function recordConsent(scope: MemberScope, memberId: string, consent: Consent) {
  const junior = await readVisibility(scope, memberId);
  if (junior.consent === null) throw new Refusal('not_a_junior');
  if (junior.consent === consent) return;
  await scope.db
    .updateTable('member')
    .set({ consent: consent === 'nobody' ? null : consent })
    .where('id', '=', memberId)
    .execute();
  await logAdminAction(scope, `consent_${consent}`, nameAndNumber(junior));
}
