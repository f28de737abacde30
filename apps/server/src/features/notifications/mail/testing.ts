import { MINUTE } from '@clubmatch/domain/dates';
import type { TestClub, TestMember } from '../../../testing/scenario';
import type { TestServer } from '../../../testing/test-server';
import type { openMailbox } from '../../../platform/mail/testing';
import { LEAST_GAP } from './timing';

type Mailbox = Awaited<ReturnType<typeof openMailbox>>;

/** Puts an address on the member's list entry, their own unless another is given. */
export const listAddress = (club: TestClub, member: TestMember, email = member.email) =>
  club.act(({ db }) =>
    db
      .updateTable('listEntry')
      .set({ email })
      .where('federationNo', '=', member.federationNo)
      .execute(),
  );

/** Lets time pass, by default enough for what is urgent, and gives the mails for this address. */
export async function mailsAfter(
  server: TestServer,
  mailbox: Mailbox,
  address: string,
  wait = LEAST_GAP + MINUTE,
) {
  await server.jobs.runDue();
  server.clock.advance(wait);
  await server.jobs.runDue();
  return mailbox.take().filter(({ to }) => to === address);
}

/** The paths of the links in a mail's text that have this purpose, such as `answer`. */
export const linksIn = ({ text }: { text: string }, purpose: string) =>
  text.match(new RegExp(`/api/${purpose}/\\S+`, 'g')) ?? [];

async function read(response: Response) {
  const markup = await response.text();
  const plain = (part: string) =>
    part
      .replace(/<style>.*<\/style>|<[^>]+>/gs, ' ')
      .replace(/&#(\d+);/g, (_, code: string) => String.fromCharCode(Number(code)))
      .replace(/\s+/g, ' ')
      .trim();
  const buttons = [...markup.matchAll(/<button[^>]*value="([^"]*)"\s*>(.*?)<\/button/gs)];
  return {
    status: response.status,
    markup,
    text: plain(markup),
    /** The key of each button, by its label. */
    buttons: Object.fromEntries(buttons.map(([, key = '', label = '']) => [plain(label), key])),
  };
}

export const openPage = async ({ url }: { url: string }, path: string) =>
  read(await fetch(url + path));

export const submit = async ({ url }: { url: string }, path: string, choice: string) =>
  read(await fetch(url + path, { method: 'POST', body: new URLSearchParams({ choice }) }));

/** Opens a page, and presses the button with this label. */
export async function press(server: TestServer, path: string, label: string | RegExp) {
  const { buttons, text } = await openPage(server, path);
  const [, key] = Object.entries(buttons).find(([shown]) => shown.match(label)) ?? [];
  if (!key) throw new Error(`No button ${label} on: ${text}`);
  return submit(server, path, key);
}
