/** The account's routes that reach into every feature. */
import { actOnMember } from '../features/accounts/credentials';
import { otherMembership } from '../features/accounts/memberships';
import { authenticate } from '../features/accounts/passwords';
import { inSystem } from '../platform/database/scopes';
import { forAnyone, forSlowWork } from '../platform/http/implement';
import { networkOf } from '../platform/http/network';
import { Refusal } from '../platform/refusal';
import { downloadData } from './data-download';
import { deleteAccount, eraseMemberships } from './erasure';

export const accountRoutes = {
  download: forSlowWork.accounts.download.handler(async ({ context }) => ({
    json: await downloadData(context.caller),
  })),

  leaveClub: forSlowWork.accounts.leaveClub.handler(({ context: { services, caller }, input }) =>
    inSystem(services, async (scope) =>
      eraseMemberships(scope, await otherMembership(scope, caller, { clubId: input.clubId })),
    ),
  ),
  removeMember: forSlowWork.accounts.removeMember.handler(
    ({ context: { caller, request }, input: { id, password } }) =>
      actOnMember(caller, networkOf(request), { memberId: id, password }, async (scope) =>
        eraseMemberships(scope, await otherMembership(scope, caller, { id })),
      ),
  ),

  delete: forAnyone.accounts.delete.handler(async ({ context: { services, request }, input }) => {
    const account = await authenticate(services, networkOf(request), input, { orMailedCode: true });
    if (!account) throw new Refusal('wrong_credentials');
    await inSystem(services, (scope) => deleteAccount(scope, account.id));
  }),
};
