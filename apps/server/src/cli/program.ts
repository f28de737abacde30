import { Command } from '@commander-js/extra-typings';
import { version } from '../../package.json';
import { backupCommand, restoreCommand } from './backup';
import { checkCommand } from './check';
import { clubCommand } from './club';
import { courtCommand } from './court';
import { demoCommand } from './demo';
import { explain } from './explain';
import { importCommand } from './import';
import { memberCommand } from './member';
import { serveCommand } from './serve';

const commands = [
  demoCommand,
  serveCommand,
  clubCommand,
  memberCommand,
  courtCommand,
  importCommand,
  checkCommand,
  backupCommand,
  restoreCommand,
];

const program = new Command('clubmatch')
  .description('Find a clubmate of your level who is free when you are, with a free court.')
  .version(version)
  .addHelpText(
    'after',
    `
Settings are environment variables. The main ones:
  DATA_DIR      where the embedded database lives (default: ./data)
  DATABASE_URL  a PostgreSQL to use instead
  HOST, PORT    where to listen (default: 127.0.0.1, 3000)
  PUBLIC_URL    the address that members use, for the invitation and links in mail
  SMTP_URL      the server that sends mail
  METRICS_PORT  where to serve Prometheus metrics (default: nowhere)

Commands but restore work whether or not the server is running. For more: clubmatch COMMAND --help`,
  );
for (const command of commands) program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  console.error(process.env.LOG_LEVEL === 'debug' ? error : `error: ${explain(error)}`);
  process.exit(1);
}
