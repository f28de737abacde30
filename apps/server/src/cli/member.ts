import { Email } from '@clubmatch/contract/fields';
import { Command } from '@commander-js/extra-typings';
import { handOverCode } from '../features/accounts/claim-codes';
import { makeResetLink } from '../features/accounts/password-reset';
import { setAdmin } from '../features/members/list';
import { inClub, inSystem } from '../platform/database/scopes';
import { clubOption, findClub } from './club-option';
import { defineOperation } from './operation';

interface Listed {
  club?: string;
  number: string;
}

const appoint = defineOperation('member appoint', async (services, { club, number }: Listed) =>
  inClub(services, await findClub(services, club), 'write', (scope) =>
    setAdmin(scope, number, true),
  ),
);
const claimCode = defineOperation('member code', async (services, { club, number }: Listed) =>
  inClub(services, await findClub(services, club), 'write', (scope) => handOverCode(scope, number)),
);
const resetLink = defineOperation('member reset-link', (services, email: string) =>
  inSystem(services, (scope) => makeResetLink(scope, email)),
);

export function printCode(
  number: string,
  { code, expiresAt }: { code: string; expiresAt: string },
) {
  console.log(`Claim code for ${number}: ${code} (valid until ${expiresAt.slice(0, 10)})`);
}

export const memberCommand = new Command('member').description('help a member get in');

memberCommand
  .command('appoint <number>')
  .description('make somebody on the member list an admin')
  .addOption(clubOption())
  .action(async (number, { club }) => {
    await appoint({ club, number });
    console.log(`${number} is an admin.`);
  });

memberCommand
  .command('code <number>')
  .description('print a claim code, with which to register')
  .addOption(clubOption())
  .action(async (number, { club }) => printCode(number, await claimCode({ club, number })));

memberCommand
  .command('reset-link <email>')
  .description('print a link with which to choose a new password')
  .action(async (email) => {
    const link = await resetLink(Email.assert(email));
    if (!link) throw new Error(`There is no account for ${email}.`);
    console.log(link);
  });
