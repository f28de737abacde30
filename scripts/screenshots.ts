import { join } from 'node:path';
import { languages } from '@clubmatch/domain/languages';
import { Command, Option } from '@commander-js/extra-typings';
import { photograph, tourDemo } from '../e2e/support/demo-tour';

await new Command('npm run screenshots --')
  .description('take pictures of the demo')
  .argument('<screens...>', 'a path, then any texts to tap: "/find > Padel > Challenge"')
  .option('--as <name>', 'sanne, daan, fatima, henk, marijke (admin) or nobody', 'sanne')
  .addOption(new Option('--language <codes...>').choices(languages).default(['en' as const]))
  .addOption(new Option('--theme <names...>').choices(['light', 'dark']).default(['light']))
  .option('--width <pixels>', '390 for a phone', Number)
  .option('--height <pixels>', '844 for a phone', Number)
  .option('--out <folder>', 'where they go', '.cache/screenshots')
  .action((screens, { as, width, height, out, ...looks }) =>
    tourDemo(async (open) => {
      for (const screen of screens) {
        const [path = '/', ...taps] = screen.split(/\s*>\s*/);
        for (const language of looks.language) {
          for (const theme of looks.theme) {
            const page = await open(path, { as, language, dark: theme === 'dark', width, height });
            for (const text of taps) {
              await page.getByText(text).filter({ visible: true }).first().click();
            }
            const words = [screen, as, language, theme, width].join(' ').match(/\w+/g) ?? [];
            await photograph(page, join(out, `${words.join('-').toLowerCase()}.png`));
            await page.context().close();
          }
        }
      }
    }),
  )
  .parseAsync();
