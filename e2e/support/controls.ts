import type { FileChooser, Locator, Page } from '@playwright/test';
import { PASSWORD } from './test';

type Name = string | RegExp;

export const button = (within: Page | Locator, name: Name) =>
  within.getByRole('button', { name, exact: true });

export const field = (page: Page, name: Name) => page.getByRole('textbox', { name, exact: true });

export const tap = (within: Page | Locator, name: Name) => button(within, name).click();

export const choose = (page: Page, name: Name) =>
  page.getByRole('radio', { name, exact: true }).click();

export const openTab = (page: Page, name: Name) => page.getByRole('tab', { name }).click();

export const sheet = (page: Page) => page.getByRole('dialog');

/** Screens that are further back stay in the page, hidden, and may hold the same text. */
export const shown = (page: Page, text: Name) => page.getByText(text).filter({ visible: true });

export async function chooseFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  await (await chooser).setFiles(file);
}

/** The page that the service worker has saved for starting offline. */
export const savedPage = (page: Page) =>
  page.evaluate(async () => (await caches.match('/'))?.text());

/** Presses a button, and then the one of the same name in the question that follows. */
export async function tapAndConfirm(page: Page, name: Name, answer = name) {
  await tap(page, name);
  await tap(page.getByRole('dialog', { name: /\?$/ }), answer);
}

/** Fills in the Register screen and sends it. */
export async function register(
  page: Page,
  number: string,
  email = `${number}@example.org`,
  password = PASSWORD,
) {
  await field(page, 'Federation number').fill(number);
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(password);
  await page.getByRole('checkbox', { name: 'I accept the house rules' }).check();
  await tap(page, 'Create account');
}

/** From the Register screen to Find, as a tennis player who is free every evening. */
export async function becomeMember(page: Page, number: string, code?: string) {
  await register(page, number);
  if (code) {
    await field(page, 'Claim code').fill(code);
    await tap(page, 'Create account');
  }
  await setUpProfile(page);
}

export async function setUpProfile(page: Page) {
  await page.getByRole('checkbox', { name: 'Tennis' }).click();
  await page.getByRole('radio', { name: 'Club player' }).click();
  await tap(page, 'Continue');
  await tap(page, '+ Evenings');
  await page.getByText('Saved').waitFor();
  await tap(page, 'Find a game');
}
