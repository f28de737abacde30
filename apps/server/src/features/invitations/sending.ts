/** Mails the club's invitations that are waiting: a few each minute, and each address at most once. */
import type { InvitationForm } from '@clubmatch/contract/invitations';
import { DAY, HOUR, MINUTE } from '@clubmatch/domain/dates';
import { sql } from 'kysely';
import { type ClubScope, type Scope, inClub, inSystem } from '../../platform/database/scopes';
import { defineJob, defineRecurringJob } from '../../platform/jobs/job';
import { MailRefused, MailUnanswered, canMail, sendMail } from '../../platform/mail/mailer';
import type { Services } from '../../platform/services';
import { issuePersonalLink } from '../accounts/personal-links';
import { bulkMailsLeft } from '../notifications/mail/hourly-limit';
import { type MemberKey, findRecipient } from '../notifications/mail/recipients';
import { entryAddress, readSetting, selectInvitable } from './listed';
import { clubInvitationMail } from './mails';

const MOST_TRIES = 12;
/** So many failures in a row say that the mail server is the trouble, and end this minute's run. */
const MOST_FAILURES = 3;

const retryDelay = (tries: number) => Math.min(2 ** tries * 2 * MINUTE, 6 * HOUR);

/** No try is put off for a day, so a later time was set while the clock was ahead. */
const isDue = (now: Date) => sql<boolean>`(due_at <= ${now} or due_at > ${new Date(+now + DAY)})`;

interface Address {
  clubId: string;
  address: Buffer;
}

async function dueAddresses(scope: Scope): Promise<Address[]> {
  const { db, now, services } = scope;
  const perMinute = Math.ceil(services.settings.invitationsPerHour / 60);
  return db
    .selectFrom('clubInvitation')
    .select(['clubId', 'address'])
    .where('state', '=', sql.lit('waiting'))
    .where(isDue(now))
    .orderBy('dueAt')
    .orderBy('federationNo')
    .limit(Math.min(perMinute, await bulkMailsLeft(scope)))
    .execute();
}

/** Moves the rows on to their next try first, so that a second process leaves them alone. */
async function takeLetter(scope: ClubScope, address: Buffer) {
  const { db, now } = scope;
  const taken = await db
    .updateTable('clubInvitation')
    .set({ tries: sql`tries + 1`, triedAt: now, dueAt: new Date(+now + retryDelay(1)) })
    .where('address', '=', address)
    .where('state', '=', 'waiting')
    .where(isDue(now))
    .returning(['federationNo', 'isReminder', 'tries'])
    .execute();
  if (taken.length === 0) return undefined;
  const numbers = taken.map(({ federationNo }) => federationNo);
  const people = await selectInvitable(scope)
    .where('entry.federationNo', '=', sql<string>`any(${numbers})`)
    .where(entryAddress, '=', address)
    .orderBy('entry.fullName')
    .execute();
  const dropped = numbers.filter((number) => !people.some((one) => one.federationNo === number));
  if (dropped.length > 0)
    await db.deleteFrom('clubInvitation').where('federationNo', 'in', dropped).execute();
  const [first] = people;
  if (!first) return undefined;

  const setting = await readSetting(scope);
  const { language } = setting;
  const stopUrl = await issuePersonalLink(scope, first, { purpose: 'stop-invitations', language });
  const linked = [];
  for (const person of people) {
    const url = await issuePersonalLink(scope, person, { purpose: 'join', language });
    linked.push({ ...person, url });
  }
  const isReminder = taken.every((row) => row.isReminder);
  const mail = clubInvitationMail({ ...setting, stopUrl, isReminder }, linked);
  return { to: first.email, mail, numbers, tries: Math.max(...taken.map((row) => row.tries)) };
}

function stateAfter(error: unknown, tries: number) {
  if (error instanceof MailUnanswered) return 'unsure';
  if (error instanceof MailRefused) return error.isAboutRecipient ? 'refused' : 'failed';
  return tries < MOST_TRIES ? 'waiting' : 'failed';
}

/** Answers with whether the mail server did its work, which refusing an address is too. */
async function mailTo(services: Services, { clubId, address }: Address): Promise<boolean> {
  const letter = await inClub(services, clubId, 'unlocked', (scope) => takeLetter(scope, address));
  if (!letter) return true;
  const { to, mail, numbers, tries } = letter;
  const mark = (state: string) =>
    inClub(services, clubId, 'unlocked', ({ db, now }) =>
      db
        .updateTable('clubInvitation')
        .set({ state, dueAt: new Date(+now + retryDelay(tries)) })
        .where('federationNo', '=', sql<string>`any(${numbers})`)
        .where('address', '=', address)
        .execute(),
    );
  // Marked before the mail leaves, so that not even a crash at that moment sends it twice.
  const state = await sendMail(services, to, mail, () => mark('unsure')).then(
    () => 'sent',
    (err: unknown) => {
      services.log.warn({ err, tries }, 'an invitation was not delivered');
      return stateAfter(err, tries);
    },
  );
  await mark(state);
  return state === 'sent' || state === 'refused';
}

/** One job for all of them, so that they take one worker of their lane at most. */
export const sendInvitations = defineRecurringJob('send invitations', MINUTE, async (services) => {
  if (!canMail(services)) return;
  const until = +services.now() + MINUTE;
  let failures = 0;
  for (const address of await inSystem(services, dueAddresses)) {
    failures = (await mailTo(services, address)) ? 0 : failures + 1;
    if (failures === MOST_FAILURES || +services.now() > until) return;
  }
});

/** The admin has registered already, so the links of this copy just open Clubmatch. */
export const mailTestInvitation = defineJob<MemberKey & InvitationForm>(
  'mail test invitation',
  async (services, { language, note, ...admin }) => {
    const recipient = await findRecipient(services, admin);
    if (!recipient?.address) return;
    const { clubName, name: fullName, address } = recipient;
    const url = services.settings.publicUrl;
    const mail = clubInvitationMail({ language, note, clubName, stopUrl: url }, [
      { fullName, url },
    ]);
    await sendMail(services, address, { ...mail, subject: `[Test] ${mail.subject}`, headers: {} });
  },
);
