import type { NoticeKind } from '@clubmatch/domain/notices';
import type { MemberScope } from '../../platform/database/scopes';

export async function mutedKinds({ db, memberId }: MemberScope): Promise<NoticeKind[]> {
  const muted = await db
    .selectFrom('mutedNotice')
    .select('kind')
    .where('memberId', '=', memberId)
    .execute();
  return muted.map(({ kind }) => kind);
}

export async function switchKind(scope: MemberScope, kind: NoticeKind, on: boolean) {
  const { db, memberId } = scope;
  const change = on
    ? db.deleteFrom('mutedNotice').where('memberId', '=', memberId).where('kind', '=', kind)
    : db
        .insertInto('mutedNotice')
        .values({ memberId, kind })
        .onConflict((conflict) => conflict.doNothing());
  await change.execute();
}
