import { randomUUID } from 'node:crypto';
import { CourtForm } from '@clubmatch/contract/courts';
import { DEFAULT_OPENING_HOURS } from '@clubmatch/domain/court-limits';
import { sports } from '@clubmatch/domain/sports';
import { Command, Option } from '@commander-js/extra-typings';
import { logAdminAction } from '../features/clubs/admin-log';
import { saveCourt } from '../features/courts/courts';
import { inClub } from '../platform/database/scopes';
import { clubOption, findClub } from './club-option';
import { checkInput } from './explain';
import { defineOperation } from './operation';

const add = defineOperation(
  'court add',
  async (services, { club, courts }: { club?: string; courts: CourtForm[] }) =>
    inClub(services, await findClub(services, club), 'write', async (scope) => {
      for (const court of courts) {
        await saveCourt(scope, randomUUID(), court);
        await logAdminAction(scope, 'court_saved', court.name);
      }
    }),
);

export const courtCommand = new Command('court').description("enter a club's courts");

courtCommand
  .command('add <names...>')
  .description('add one or more courts')
  .addOption(
    new Option('--sport <sport>', 'what is played on them').choices(sports).makeOptionMandatory(),
  )
  .option('--opens <HH:MM>', 'when they open', DEFAULT_OPENING_HOURS.opens)
  .option('--closes <HH:MM>', 'when they close', DEFAULT_OPENING_HOURS.closes)
  .addOption(clubOption())
  .action(async (names, { club, ...shared }) => {
    await add({
      club,
      courts: names.map((name) =>
        checkInput(
          CourtForm,
          { ...shared, name, linkedIds: [] },
          { name: "A court's name", opens: '--opens', closes: '--closes' },
        ),
      ),
    });
    console.log(`Added ${names.join(', ')}.`);
  });
