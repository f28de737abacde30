import type { MailSettings } from '@clubmatch/contract/notifications';
import type { NoticeKind } from '@clubmatch/domain/notices';
import { type Insertable, sql } from 'kysely';
import type { DB } from '../../../platform/database/schema.generated';
import type { MemberScope, Scope } from '../../../platform/database/scopes';
import { canMail } from '../../../platform/mail/mailer';
import { notFound } from '../../../platform/refusal';
import type { Services } from '../../../platform/services';
import { type MemberKey, findRecipient } from './recipients';

type Change = Omit<Insertable<DB['mailPreference']>, keyof MemberKey>;

export async function savePreference({ db }: Scope, key: MemberKey, change: Change) {
  await db
    .insertInto('mailPreference')
    .values({ clubId: key.clubId, memberId: key.memberId, ...change })
    .onConflict((conflict) => conflict.columns(['clubId', 'memberId']).doUpdateSet(change))
    .execute();
}

export async function switchMail({ db, memberId }: MemberScope, kind: NoticeKind, on: boolean) {
  await db
    .insertInto('mailPreference')
    .values({ memberId, choices: JSON.stringify({ [kind]: on }) })
    .onConflict((conflict) =>
      conflict
        .columns(['clubId', 'memberId'])
        .doUpdateSet({ choices: sql`mail_preference.choices || excluded.choices` }),
    )
    .execute();
}

/** The address on the club's list stays out of it: claiming a number does not show whose it is. */
export async function readMailSettings(services: Services, key: MemberKey): Promise<MailSettings> {
  const recipient = await findRecipient(services, key);
  if (!recipient) throw notFound();
  const { to, ownAddress, kinds } = recipient;
  return { to: canMail(services) ? to : 'unavailable', ownAddress, kinds };
}
