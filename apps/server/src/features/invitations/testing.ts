import { MINUTE } from '@clubmatch/domain/dates';
import type { TestServer } from '../../testing/test-server';

/** Lets the minute pass after which invitations go out. */
export async function nextRun({ clock, jobs }: TestServer, wait = MINUTE): Promise<void> {
  clock.advance(wait);
  await jobs.runDue();
}

/** Fills in the page behind a personal link, and follows where that leads. */
export async function joinAt(
  { url }: TestServer,
  path: string,
  fields: Record<string, string> = {},
) {
  const body = new URLSearchParams({
    choice: 'join',
    tennis: '3',
    padel: '2',
    rules: 'on',
    ...fields,
  });
  const response = await fetch(url + path, { method: 'POST', body });
  return { status: response.status, url: response.url, markup: await response.text() };
}
