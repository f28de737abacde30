import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Until then a sheet has no role, and not its true colours. */
export const sheetsFadedIn = (page: Page) =>
  page.locator('[aria-modal]:not([role])').waitFor({ state: 'detached' });

/** Checks what is on the screen now, so first wait for its content. */
export async function expectAccessible(page: Page): Promise<void> {
  await sheetsFadedIn(page);
  // The default mode opens a second page for every check, to reach frames that the app never has.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_AA).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect(found, `accessibility of ${new URL(page.url()).pathname}`).toEqual([]);
}
