import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** The rules among those whose outcome depends on colours. */
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** Until then a sheet has no role, and not its true colours. */
export const sheetsFadedIn = (page: Page) =>
  page.locator('[aria-modal]:not([role])').waitFor({ state: 'detached' });

/** Checks what is on the screen now, so first wait for its content. */
export async function expectAccessible(page: Page, only?: 'colours'): Promise<void> {
  await sheetsFadedIn(page);
  // Sending axe to the page costs more than a check, so a page that has it keeps it.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const axe = new AxeBuilder({ page, axeSource })
    // The default mode opens a second page for every check, to reach frames that the app never has.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });
  const { violations } = await (
    only ? axe.withRules(COLOUR_RULES) : axe.withTags(WCAG_AA)
  ).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect(found, `accessibility of ${new URL(page.url()).pathname}`).toEqual([]);
}

/** The controls that the Tab key skips or takes out of turn. */
export const outOfKeyboardsReach = (page: Page) =>
  page.evaluate(() => {
    const roles = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab'];
    const controls = `input, textarea, ${roles.map((role) => `[role=${role}]`).join()}`;
    return [...document.querySelectorAll<HTMLElement>(controls)]
      .filter((control) => control.checkVisibility({ visibilityProperty: true }))
      .filter((control) => !control.closest('[aria-hidden=true], [aria-disabled=true], :disabled'))
      .filter((control) => control.tabIndex !== 0)
      .map((control) => control.outerHTML.slice(0, 200));
  });

/** The words of titles that run over two lines, and the labels of tabs that fill their tab. */
export const crampedWords = (page: Page) =>
  page.evaluate(() => {
    const boxesOf = (text: Node, from: number, to: number) => {
      const range = new Range();
      range.setStart(text, from);
      range.setEnd(text, to);
      return [...range.getClientRects()];
    };
    const broken = [...document.querySelectorAll('h1, [role=dialog] h2:first-child')].flatMap(
      ({ firstChild: text }) =>
        [...(text?.nodeValue ?? '').matchAll(/\p{L}+/gu)]
          .filter(({ 0: word, index }) => text && boxesOf(text, index, index + word.length)[1])
          .map(([word]) => word),
    );
    const touching = [...document.querySelectorAll<HTMLElement>('[role=tab]')]
      .filter((tab) => tab.checkVisibility())
      .filter((tab) => (tab.lastElementChild?.clientWidth ?? 0) > tab.clientWidth - 2)
      .map((tab) => tab.innerText);
    return [...broken, ...touching];
  });
