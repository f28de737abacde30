import type { TestClub, TestMember } from '../../testing/scenario';

/** Only the row: what the two had planned stays as it is. */
export const block = (blocker: TestMember, { federationNo: blockedNo }: TestMember) =>
  blocker.act(({ db }) =>
    db.insertInto('block').values({ blockerId: blocker.id, blockedNo }).execute(),
  );

export const makeJunior = (
  club: TestClub,
  member: TestMember,
  consent: 'juniors' | 'everyone' | null,
) =>
  club.act(async ({ db }) => {
    await db
      .updateTable('listEntry')
      .set({ birthDate: '2014-05-01' })
      .where('federationNo', '=', member.federationNo)
      .execute();
    await db.updateTable('member').set({ consent }).where('id', '=', member.id).execute();
  });
