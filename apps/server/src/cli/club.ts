import { ClubForm, type ClubSettings } from '@clubmatch/contract/clubs';
import { EntryForm } from '@clubmatch/contract/members';
import { DEFAULT_ZONE } from '@clubmatch/domain/zone';
import { Command } from '@commander-js/extra-typings';
import { handOverCode } from '../features/accounts/claim-codes';
import { createClub, listClubs, setAffiliated } from '../features/clubs/affiliation';
import { listInterest } from '../features/clubs/interest';
import { addEntry, setAdmin } from '../features/members/list';
import { inClub, inSystem, visitClub } from '../platform/database/scopes';
import { clubOption, findClub } from './club-option';
import { checkInput } from './explain';
import { printCode } from './member';
import { defineOperation } from './operation';

const create = defineOperation(
  'club create',
  (services, { settings, admin }: { settings: ClubSettings; admin: EntryForm }) =>
    inSystem(services, async (system) =>
      visitClub(system, await createClub(system, settings), async (scope) => {
        await addEntry(scope, admin);
        await setAdmin(scope, admin.federationNo, true);
        return handOverCode(scope, admin.federationNo);
      }),
    ),
);
const list = defineOperation('club list', (services) => inSystem(services, listClubs));
const interest = defineOperation('club interest', (services) => inSystem(services, listInterest));
const affiliate = defineOperation(
  'club affiliate',
  async (services, { club, on }: { club?: string; on: boolean }) =>
    inClub(services, await findClub(services, club), 'write', (scope) => setAffiliated(scope, on)),
);

export const clubCommand = new Command('club').description('affiliate and list clubs');

clubCommand
  .command('create')
  .description("affiliate a club, and print its first admin's claim code")
  .requiredOption('--name <name>', "the club's name")
  .requiredOption('--city <city>', 'where it is')
  .requiredOption('--admin-number <number>', "the first admin's federation number")
  .requiredOption('--admin-name <name>', "the first admin's name")
  .option('--zone <zone>', "the club's time zone", DEFAULT_ZONE)
  .action(async ({ name, city, zone, adminNumber, adminName }) => {
    const settings = checkInput(
      ClubForm,
      { name, city, zone, contactEmail: '', bookingUrl: '' },
      { name: '--name', city: '--city', zone: '--zone' },
    );
    const admin = checkInput(
      EntryForm,
      { federationNo: adminNumber, fullName: adminName, email: '', birthDate: '' },
      { federationNo: '--admin-number', fullName: '--admin-name' },
    );
    const code = await create({ settings, admin });
    console.log(`${settings.name} is affiliated.`);
    printCode(admin.federationNo, code);
  });

clubCommand
  .command('list')
  .description('list the clubs')
  .action(async () => console.table(await list(undefined)));
clubCommand
  .command('interest')
  .description('list the requests from members of other clubs')
  .action(async () => console.table(await interest(undefined)));
clubCommand
  .command('end')
  .description('end an affiliation: the data stays, and nobody can sign in')
  .addOption(clubOption())
  .action(async ({ club }) =>
    console.log(`${await affiliate({ club, on: false })} is no longer affiliated.`),
  );
clubCommand
  .command('resume')
  .description('affiliate such a club again')
  .addOption(clubOption())
  .action(async ({ club }) => console.log(`${await affiliate({ club, on: true })} is affiliated.`));
