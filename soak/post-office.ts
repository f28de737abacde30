// The mail server of a season, and what it has delivered to each member.
import { openMailbox } from '../apps/server/src/platform/mail/testing';

export async function openPostOffice() {
  const mailbox = await openMailbox();
  const delivered = new Map<string, string[]>();
  const expected: { address: string; words: string }[] = [];

  /** The text of every mail to this address so far, oldest first. */
  function mailsTo(address: string): string[] {
    for (const { to, text } of mailbox.take())
      delivered.set(to, [...(delivered.get(to) ?? []), text]);
    return delivered.get(address) ?? [];
  }

  return {
    url: mailbox.url,
    close: mailbox.close,
    mailsTo,
    /** While it is busy, it asks every sender to try again later. */
    setBusy: (isBusy: boolean) => void (mailbox.refusing = isBusy),
    /** By the end of the season, a mail with these words must have reached this address. */
    expect: (address: string, words: string) => void expected.push({ address, words }),
    missing: () =>
      expected.filter(
        ({ address, words }) => !mailsTo(address).some((text) => text.includes(words)),
      ),
    count: () => [...delivered.values()].reduce((sum, mails) => sum + mails.length, 0),
  };
}
