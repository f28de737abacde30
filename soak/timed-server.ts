// `clubmatch serve`, with a clock that the simulation moves.
import { serve } from '../apps/server/src/cli/serve';
import { readSettings } from '../apps/server/src/platform/settings';

let time = Number(process.env.START_TIME);
process.on('message', (next: number) => process.send?.((time = next)));
process.on('disconnect', () => process.exit());
process.channel?.unref();

await serve(readSettings(process.env), () => new Date(time));
