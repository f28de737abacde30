/** WebKitGTK, which has Safari's engine, on a screen of its own and driven over WebDriver. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Builder, By, error, type WebDriver, type WebElement } from 'selenium-webdriver';
import { freePort } from '../../apps/server/src/testing/free-port';
import { test as base, expect } from '../support/test';

const PATIENCE_MS = 30_000;

function controlsOf(driver: WebDriver, origin: string) {
  /** Screens further back in the stack stay in the page, so only what is displayed counts. */
  async function displayed(xpath: string) {
    for (const element of await driver.findElements(By.xpath(xpath)))
      if (await element.isDisplayed()) return element;
    return undefined;
  }

  /** Waits until the element is there and can be acted on. */
  async function use(xpath: string, act?: (element: WebElement) => Promise<unknown>) {
    const attempt = async () => {
      const element = await displayed(xpath);
      if (element) await act?.(element);
      return element;
    };
    const notYet = (failure: unknown) => {
      if (failure instanceof error.StaleElementReferenceError) return undefined;
      if (failure instanceof error.ElementClickInterceptedError) return undefined;
      if (failure instanceof error.ElementNotInteractableError) return undefined;
      throw failure;
    };
    const found = await driver
      .wait(() => attempt().catch(notYet), PATIENCE_MS)
      .catch(async (cause: unknown) => {
        const text = await driver.findElement(By.css('body')).getText();
        throw new Error(`Waited for ${xpath} on a page that says:\n${text}`, { cause });
      });
    return found as WebElement;
  }

  const named = (name: string) => `[contains(@aria-label, "${name}") or contains(., "${name}")]`;
  return {
    driver,
    use,
    open: (path: string) => driver.get(origin + path),
    see: (text: string) => use(`//*[text()[contains(., "${text}")]]`),
    tap: (name: string) =>
      use(`//*[@role="button" or @role="tab"][not(@aria-disabled="true")]${named(name)}`, (one) =>
        one.click(),
      ),
    type: (label: string, ...keys: string[]) =>
      use(`//*[self::input or self::textarea][@aria-label="${label}"]`, (one) =>
        one.sendKeys(...keys),
      ),
  };
}

export const test = base.extend<{ display: string; webkit: ReturnType<typeof controlsOf> }>({
  async display({}, use) {
    const xvfb = spawn('Xvfb', ['-displayfd', '1', '-screen', '0', '600x1000x24']);
    // It picks a free display, and prints its number once it is ready.
    const [number] = (await once(xvfb.stdout, 'data')) as [Buffer];
    await use(`:${number.toString().trim()}`);
    xvfb.kill();
  },

  async webkit({ server, display }, use) {
    const port = await freePort();
    const address = `http://127.0.0.1:${port}`;
    const service = spawn('WebKitWebDriver', [`--port=${port}`], {
      stdio: 'ignore',
      env: {
        ...process.env,
        DISPLAY: display,
        LANGUAGE: 'en_GB',
        // There is no graphics card, and no desktop whose services could be waited for.
        WEBKIT_DISABLE_COMPOSITING_MODE: '1',
        NO_AT_BRIDGE: '1',
      },
    });
    try {
      await expect(() => fetch(`${address}/status`)).toPass({ timeout: PATIENCE_MS });
      const driver = await new Builder()
        .disableEnvironmentOverrides()
        .usingServer(address)
        .withCapabilities({ browserName: 'MiniBrowser' })
        .build();
      await driver.manage().window().setRect({ width: 480, height: 1000 });
      await use(controlsOf(driver, server.url));
      await driver.quit();
    } finally {
      service.kill();
    }
  },
});
