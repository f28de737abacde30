import { Email, FederationNo } from '@clubmatch/contract/fields';
import { Command } from '@commander-js/extra-typings';
import { handOverCode } from '../features/accounts/claim-codes';
import { makeResetLink } from '../features/accounts/password-reset';
import { setAdmin } from '../features/members/list';
import { type ClubScope, inClub, inSystem } from '../platform/database/scopes';
import { Refusal } from '../platform/refusal';
import { clubOption, findClub } from './club-option';
import { checkInput, NO_PUBLIC_URL } from './explain';
import { defineOperation } from './operation';

interface Listed {
  club?: string;
  number: string;
}

const ABOUT_A_NUMBER: Partial<Record<Refusal['code'], string>> = {
  not_found: 'is not on the member list',
  number_registered: 'has registered already. For a lost password, see "member reset-link"',
  entry_inactive: 'is inactive on the member list',
};

const forListed = <T>(name: string, work: (scope: ClubScope, number: string) => Promise<T>) =>
  defineOperation(name, async (services, { club, number }: Listed) =>
    inClub(services, await findClub(services, club), 'write', (scope) =>
      work(scope, checkInput(FederationNo, number, 'A federation number')),
    ).catch((cause: unknown) => {
      const reason = cause instanceof Refusal && ABOUT_A_NUMBER[cause.code];
      throw reason ? new Error(`${number} ${reason}.`, { cause }) : cause;
    }),
  );

const appoint = forListed('member appoint', (scope, number) => setAdmin(scope, number, true));
const claimCode = forListed('member code', handOverCode);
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
    const link = await resetLink(checkInput(Email, email, 'The argument'));
    if (!link) throw new Error(`There is no account for ${email}.`);
    console.log(link);
    if (new URL(link).hostname === 'localhost') console.error(NO_PUBLIC_URL);
  });
