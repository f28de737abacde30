import { Command, InvalidArgumentError, Option } from '@commander-js/extra-typings';
import { playSeason } from './season';

function whole(typed: string): number {
  if (!/^\d+$/.test(typed)) throw new InvalidArgumentError('It must be a whole number.');
  return Number(typed);
}

// Exiting, rather than being killed by the signal, stops the servers that were started.
process.once('SIGINT', () => process.exit(130));

await new Command('npm run soak --')
  .description('play a season while servers and the database fail, then audit it')
  .addOption(new Option('--only <database>').choices(['postgres', 'embedded'] as const))
  .option('--members <count>', 'who all act at once', whole, 200)
  .option('--days <count>', 'each with a crash or, every sixth, an orderly restart', whole, 60)
  .option('--seed <number>', "of the members' choices", whole, 1)
  .action(async ({ only, members, days, seed }) => {
    for (const kind of only ? [only] : (['postgres', 'embedded'] as const)) {
      const onDay = (day: number) => console.error(`${kind}: day ${day + 1} of ${days}`);
      const plan = { kind, seed, members, days, actsADay: 2, mishaps: days, onDay };
      const { answered, counts, promises, breaches } = await playSeason(plan);
      const routes = Object.fromEntries([...answered].sort());
      const requests = [...answered.values()].reduce((sum, count) => sum + count);
      console.log(kind, { routes, requests, ...counts, writesChecked: promises.size });
      for (const breach of breaches) console.log(`BREACH ${breach}`);
      console.log(`${kind}: ${breaches.size} breaches in ${days} days`);
      if (breaches.size > 0) process.exitCode = 1;
    }
  })
  .parseAsync();
