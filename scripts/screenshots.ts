import { join } from 'node:path';
import { languages } from '@clubmatch/domain/languages';
import { Command, Option } from '@commander-js/extra-typings';
import type { Page } from '@playwright/test';
import { photograph, tourDemo } from '../e2e/support/demo-tour';
import { type Stop, arriveAt } from '../e2e/support/screens';

const ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const slug = (text: string) => text.replace(ID, '').match(/\w+/g)?.join('-').toLowerCase();

await new Command('npm run screenshots --')
  .description('take pictures of the demo')
  .argument(
    '[screens...]',
    'a path, then any texts to tap: "/find > Padel". Without any, every screen',
  )
  .option('--as <name>', 'sanne, daan, fatima, henk, marijke (admin) or nobody', 'sanne')
  .addOption(new Option('--language <codes...>').choices(languages).default(['en' as const]))
  .addOption(
    new Option('--theme <names...>')
      .choices(['light', 'dark'] as const)
      .default(['light' as const]),
  )
  .option('--width <pixels...>', '320 and 390 are phones, and 1280 is a laptop', ['390'])
  .option('--height <pixels>', 'of the window', '844')
  .option('--out <folder>', 'where they go', '.cache/screenshots')
  .action((screens, { as, height, out, ...looks }) =>
    tourDemo(async (open, everyScreen) => {
      const asked = screens.map((screen): Stop => {
        const [path = '/', ...taps] = screen.split(/\s*>\s*/);
        return { as, path, taps };
      });
      for (const language of looks.language) {
        let page: Page | undefined;
        for (const [index, stop] of (asked.length > 0 ? asked : everyScreen).entries()) {
          // On the whole tour a member keeps their browser. A screen that was asked for starts afresh.
          if (!page || asked.length > 0 || stop.as !== everyScreen[index - 1]?.as) {
            await page?.context().close();
            page = await open(stop.as, language);
          }
          await arriveAt(page, stop);
          const name = `${String(index).padStart(2, '0')}-${slug([stop.path.split('?')[0], ...(stop.taps ?? [])].join(' '))}`;
          for (const width of looks.width) {
            await page.setViewportSize({ width: Number(width), height: Number(height) });
            for (const colorScheme of looks.theme) {
              await page.emulateMedia({ colorScheme });
              await photograph(
                page,
                join(out, `${language}-${colorScheme}-${width}`, `${name}.png`),
              );
            }
          }
        }
        await page?.context().close();
      }
    }),
  )
  .parseAsync();
