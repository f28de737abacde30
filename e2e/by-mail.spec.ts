import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { putOnList } from '../apps/server/src/features/accounts/testing';
import { hostGame } from '../apps/server/src/features/games/testing';
import { nextRun } from '../apps/server/src/features/invitations/testing';
import { listAddress, mailsAfter } from '../apps/server/src/features/notifications/mail/testing';
import { score } from '../apps/server/src/features/results/testing';
import { openMailbox } from '../apps/server/src/platform/mail/testing';
import { expectAccessible } from './support/accessibility';
import { test as base, expect } from './support/test';

const test = base.extend<{ mailbox: Awaited<ReturnType<typeof openMailbox>> }>({
  async mailbox({ server }, use) {
    const mailbox = await openMailbox();
    server.services.settings.smtpUrl = mailbox.url;
    await use(mailbox);
    await mailbox.close();
  },
});

const EMAIL = 'robin@example.org';
const TUESDAY = '2027-01-05T19:00:00+01:00';
const LATER = '2027-01-05T20:30:00+01:00';

/** Nothing may stick out at a phone's width. The picture is kept with the test's results. */
async function look(page: Page, name: string) {
  const { width } = page.viewportSize();
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(
    width,
  );
  await page.screenshot({ path: test.info().outputPath(`${name}.png`), fullPage: true });
}

const WORDS = {
  en: {
    subject: 'Sanne de Vries invites you to play padel doubles',
    answer: 'Answer',
    level: 'Padel level',
    yes: "Yes, I'm in",
    isIn: 'You are in.',
    view: 'View',
    moved: /You now play on Tue 5 Jan, 20:30/,
    isOn: 'The match is on.',
    confirm: 'Confirm 4–6 3–6',
    confirmed: 'The result is confirmed.',
  },
  nl: {
    subject: 'Sanne de Vries nodigt je uit voor padel dubbel',
    answer: 'Antwoorden',
    level: 'Niveau padel',
    yes: 'Ja, ik doe mee',
    isIn: 'Je doet mee.',
    view: 'Bekijken',
    moved: /Jullie spelen nu op di 5 jan, 20:30/,
    isOn: 'De wedstrijd gaat door.',
    confirm: 'Bevestig 4–6 3–6',
    confirmed: 'De uitslag is bevestigd.',
  },
};

for (const [language, words] of Object.entries(WORDS)) {
  test(`journey: by mail (${language}), from a name on the list to a confirmed score`, async ({
    server,
    club,
    mailbox,
    open,
  }) => {
    const sanne = await club.member({ name: 'Sanne de Vries', admin: true, language });
    await putOnList(club, { fullName: 'Robin Kuipers', email: EMAIL });
    await sanne.api.invitations.allowByName({ allowed: true });
    const gameId = await hostGame(sanne, TUESDAY);
    const others = [
      await club.member({ name: 'Daan Bakker' }),
      await club.member({ name: 'Eva Smit' }),
    ];
    for (const other of others) await other.api.games.join({ id: gameId });
    const [name] = (await sanne.api.invitations.search({ name: 'robin' })).names;
    await sanne.api.invitations.toGame({ id: randomUUID(), name, gameId });

    // Robin has a mailbox and a browser without scripts, and so cannot open the app.
    const page = await open('about:blank', { javaScriptEnabled: false });
    const press = (label) => page.getByRole('button', { name: label }).click();
    async function answerNextMail(picture: string, label = words.answer) {
      const mail = (await mailsAfter(server, mailbox, EMAIL)).at(-1);
      await page.goto('about:blank');
      await page.setContent(mail.html);
      await look(page, `${picture}-mail`);
      await page.getByRole('link', { name: label, exact: true }).first().click();
      await look(page, `${picture}-page`);
      return mail;
    }

    expect((await answerNextMail('1-invited')).subject).toBe(words.subject);
    await expectAccessible(await open(page.url()));
    await page.getByLabel(words.level).selectOption('3');
    await page.getByRole('checkbox').check();
    await press(words.yes);
    await expect(page.getByText(words.isIn)).toBeVisible();
    await look(page, '2-in');

    const { matchId: id } = await sanne.api.games.get({ id: gameId });
    const { sides } = await sanne.api.matches.get({ id });
    const side = sides.a.some((player) => player.name === name) ? 'a' : 'b';
    const onSide = (wanted) =>
      [sanne, ...others].find((member) => sides[wanted].some((player) => player.id === member.id));
    const [partner, opponent] = [onSide(side), onSide(side === 'a' ? 'b' : 'a')];
    await partner.api.matches.proposeMove({ id, start: LATER });
    await opponent.api.matches.answerMove({ id, start: LATER, agree: true });
    const moved = await answerNextMail('3-moved', words.view);
    expect(moved.text).toMatch(words.moved);
    expect(moved.attachments[0].content.toString()).toContain('20270105T193000Z');
    await expect(page.getByText(words.isOn)).toBeVisible();

    server.clock.set('2027-01-05T22:30:00+01:00');
    await mailsAfter(server, mailbox, EMAIL);
    const lost = score(side === 'a' ? '4-6 3-6' : '6-4 6-3');
    await opponent.api.results.report({ id, reportId: randomUUID(), score: lost });
    await answerNextMail('4-score');
    await press(words.confirm);
    await expect(page.getByText(words.confirmed)).toBeVisible();
    expect(await sanne.api.matches.get({ id })).toMatchObject({ status: 'confirmed' });
  });
}

test('an admin of a nearly empty club invites the list, and a reader joins and opens the app', async ({
  server,
  club,
  mailbox,
  open,
  openAs,
}) => {
  const admin = await club.member({ name: 'Marijke', admin: true, language: 'nl' });
  await listAddress(club, admin);
  await putOnList(club, { fullName: 'Robin Kuipers', email: EMAIL });
  await putOnList(club, { fullName: 'Otto Dekker', email: 'otto@example.org' });
  await putOnList(club, { fullName: 'Puck van Dam', email: EMAIL, birthDate: '2014-01-01' });
  mailbox.unknown = ['otto@example.org'];

  const page = await openAs(admin, '/find', { locale: 'nl-NL' });
  await expect(page.getByText('Je bent hier de eerste')).toBeVisible();
  await look(page, '1-find');
  await page.getByRole('button', { name: 'Richt je club in' }).click();
  await page.getByRole('button', { name: /^Nodig je leden uit/ }).click();
  await page.getByRole('button', { name: /^Uitnodigen per mail/ }).click();
  await page.getByLabel('Je eigen woorden').fill('Tot op de baan!');
  await expect(page.getByText('Overgeslagen: 1 junior.')).toBeVisible();
  await expectAccessible(page);
  await look(page, '2-draft');
  await page.getByRole('button', { name: 'Stuur mezelf een test' }).click();
  await expect(page.getByText('De test is onderweg')).toBeVisible();
  await page.getByRole('button', { name: '2 leden uitnodigen' }).click();
  await page.getByRole('button', { name: 'Begin met versturen' }).click();
  await expect(page.getByText('Bezig met versturen: nog 2')).toBeVisible();
  await nextRun(server);
  await expect(page.getByText('1 verstuurd · 0 aangemeld · 1 niet bezorgd')).toBeVisible();
  await expect(page.getByText('Otto Dekker')).toBeVisible();
  await look(page, '3-progress');

  const mails = mailbox.take();
  expect(mails.map(({ to }) => to).toSorted()).toEqual([admin.email, EMAIL].toSorted());
  const robin = await open('about:blank', { locale: 'nl-NL' });
  await robin.setContent(mails.find(({ to }) => to === EMAIL).html);
  await look(robin, '4-mail');
  await robin.getByRole('link', { name: 'Doe mee' }).click();
  await robin.getByLabel('Niveau padel').selectOption('2');
  await robin.getByRole('checkbox').check();
  await look(robin, '5-join');
  await robin.getByRole('button', { name: 'Meld me aan' }).click();
  await look(robin, '6-joined');
  await robin.getByRole('link', { name: 'Open Clubmatch' }).click();
  await robin.getByRole('button', { name: 'Inloggen' }).click();
  await robin.getByRole('button', { name: 'Kijk wie er kan' }).click();
  await expect(robin).toHaveURL(/\/find/);

  // Robin has no password, and deletes the account with a mailed code.
  await robin.goto('/account/delete');
  await robin.getByRole('button', { name: 'Mail me een code' }).click();
  await expect(robin.getByRole('button', { name: 'Stuur een nieuwe code' })).toBeVisible();
  await server.jobs.runDue();
  await robin
    .getByLabel('Code uit de mail')
    .fill(/\b\w{4}-\w{4}\b/.exec(mailbox.take()[0].text)[0]);
  await look(robin, '7-delete');
  await robin.getByRole('button', { name: 'Verwijder mijn account' }).click();
  await robin.getByRole('dialog').getByRole('button', { name: 'Verwijder mijn account' }).click();
  await expect(robin).toHaveURL('/welcome');
});

test('an admin allows inviting by name and posts an announcement, and a member uses both', async ({
  server,
  club,
  mailbox,
  openAs,
}) => {
  const admin = await club.member({ name: 'Marijke', admin: true, language: 'nl' });
  await putOnList(club, { fullName: 'Robin Kuipers', email: EMAIL });
  const page = await openAs(admin, '/admin', { locale: 'nl-NL' });
  await page.getByRole('button', { name: /^Kies of leden op naam/ }).click();
  await expectAccessible(page);
  await look(page, '1-allow');
  await page.getByRole('radio', { name: 'Ja, dat mag' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Mededelingen' }).click();
  await page.getByRole('button', { name: 'Nieuwe mededeling' }).click();
  await page.getByLabel('Bericht').fill('Banen dicht: vorst');
  await expectAccessible(page);
  await look(page, '2-announce');
  await page.getByRole('button', { name: 'Plaatsen en melden' }).click();
  await expect(page.getByText('Vastgezet tot en met Wo 6 jan')).toBeVisible();

  await page.goto('/feed');
  await expect(page.getByText('Banen dicht: vorst')).toBeVisible();
  await look(page, '3-feed');
  await page.goto('/find');
  await page.getByRole('button', { name: 'Uitnodigen op naam' }).click();
  await page.getByLabel('Naam van je clubgenoot').fill('kuip');
  await page.getByRole('button', { name: 'Zoek op de ledenlijst' }).click();
  await expect(page.getByRole('checkbox', { name: 'Robin Kuipers' })).toBeChecked();
  await page.getByRole('button', { name: 'Moment toevoegen' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Toevoegen' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);
  await look(page, '4-by-name');
  await page.getByRole('button', { name: 'Uitnodiging sturen' }).click();
  await expect(page.getByRole('button', { name: 'Intrekken' })).toBeVisible();
  await look(page, '5-sent');
  expect(await mailsAfter(server, mailbox, EMAIL)).toHaveLength(1);
});

test('a shared game link names the club, and leads to the game after signing in from a mail', async ({
  server,
  club,
  mailbox,
  open,
}) => {
  const [sanne, daan] = [await club.member(), await club.member()];
  const id = await hostGame(sanne, TUESDAY);
  const page = await open(`/game/${id}`);
  await expect(page.getByText('This link is for a game at TV De Smash.')).toBeVisible();
  await look(page, 'welcome');
  await server.stranger.accounts.requestSignInMail({ email: daan.email, language: 'en' });
  await server.jobs.runDue();
  const fromMail = await page.context().newPage();
  await fromMail.goto(/http\S+/.exec(mailbox.take()[0].text)[0]);
  await fromMail.getByRole('button', { name: 'Sign in' }).click();
  await expect(fromMail).toHaveURL(new RegExp(`/game/${id}`));
});
