import { addCourt, markBookingsUpToDate } from '../apps/server/src/features/courts/testing';
import { formDuo } from '../apps/server/src/features/duos/testing';
import { playMatch } from '../apps/server/src/features/matches/testing';
import { expectAccessible } from './support/accessibility';
import { button, choose } from './support/controls';
import { expect, test } from './support/test';

const sport = 'padel';
const score = {
  format: 'sets',
  ending: 'finished',
  sets: [
    [6, 3],
    [6, 4],
  ],
  awardedTo: null,
};

/** Everybody is free on Tuesday from 19:00 to 21:00, and one padel court is. */
async function padelClub(club, names: string[], sports = { padel: 3 }) {
  await addCourt(club, 'Padel 1', { sport });
  await markBookingsUpToDate(club);
  const members = await Promise.all(names.map((name) => club.member({ name, sports })));
  for (const member of members) await freeOnTuesday(member, '19:00', '21:00');
  return members;
}
const freeOnTuesday = ({ api }, from, to) =>
  api.availability.saveWeek({ sport, blocks: [{ weekday: 1, from, to }] });

async function report({ api }, id: string) {
  const reportId = crypto.randomUUID();
  await api.results.report({ id, reportId, score });
  return { id, reportId };
}

test('check 3: a duo finds another with the window they share and its free court', async ({
  club,
  openAs,
}) => {
  const [anna, bram, cas, daan] = await padelClub(club, ['Anna', 'Bram', 'Cas', 'Daan']);
  for (const member of [cas, daan]) await freeOnTuesday(member, '19:30', '22:00');
  await formDuo(anna, bram, sport);
  await formDuo(cas, daan, sport);

  const phone = await openAs(anna, '/find');
  await expect(phone.getByRole('radio', { name: 'Singles' })).toHaveCount(0);
  await expect(button(phone, /Cas and Daan|Daan and Cas/)).toContainText(
    'Tue 5 Jan19:30–21:001 court free',
  );
  await expectAccessible(phone);
});

test('check 7: a confirmed padel result leaves the tennis ranking as it was', async ({
  club,
  openAs,
}) => {
  const [anna, bram, cas, daan] = await padelClub(club, ['Anna', 'Bram', 'Cas', 'Daan'], {
    padel: 3,
    tennis: 3,
  });
  const id = await playMatch(club, {
    sport,
    a: [anna, bram],
    b: [cas, daan],
    start: '2027-01-03T19:00:00+01:00',
  });
  await cas.api.results.confirm(await report(anna, id));

  const phone = await openAs(anna, '/ranking');
  const rowsWith = (rating) => phone.getByRole('button').filter({ hasText: rating });
  await choose(phone, 'Padel');
  await choose(phone, 'Doubles');
  await expect(rowsWith('980')).toHaveCount(2);
  await choose(phone, 'Tennis');
  for (const ranking of ['Doubles', 'Singles']) {
    await choose(phone, ranking);
    await expect(rowsWith('1,000').filter({ hasText: /Bram|Cas|Daan/ })).toHaveCount(3);
    await expect(rowsWith(/980|1,020/)).toHaveCount(0);
  }
});

test('journey: duo, from a partner post to a confirmed padel result', async ({
  server,
  club,
  openAs,
}) => {
  const [anna, bram, cas, daan] = await padelClub(club, ['Anna', 'Bram', 'Cas', 'Daan']);
  await formDuo(cas, daan, sport);

  const hers = await openAs(anna, '/find');
  await button(hers, /^Partner board/).click();
  await button(hers, 'Look for a partner').click();
  await hers.getByLabel('Who are you looking for?').fill('Somebody for <b>Tuesdays</b>');
  await button(hers, 'Post').click();
  await expect(hers.getByText('Choose at least 1')).toBeVisible();
  await hers.getByRole('checkbox', { name: 'Tue' }).click();
  await expectAccessible(hers);
  await button(hers, 'Post').click();

  const his = await openAs(bram, '/partners');
  await expect(his.getByText('Somebody for <b>Tuesdays</b>')).toBeVisible();
  await expectAccessible(his);
  await button(his, 'Reply').click();
  await his.getByRole('textbox').fill('Count me in');
  await button(his, 'Send').click();
  await button(his, 'Back').click();
  await button(his, 'Invite Anna').click();

  await button(hers, 'Back').click();
  await hers.getByRole('tab', { name: /Agenda/ }).click();
  await button(hers, 'Form the duo').click();
  await hers.getByRole('tab', { name: /Find/ }).click();
  await button(hers, /Cas and Daan|Daan and Cas/).click();
  await button(hers, 'Send challenge').click();
  await expect(hers.getByText('Waiting for an answer')).toBeVisible();

  const [{ id, theirMoments }] = (await daan.api.agenda.get()).challenges;
  const { matchId } = await daan.api.challenges.accept({ id, start: theirMoments[0].start });
  server.clock.set('2027-01-05T21:00:00+01:00');
  await report(cas, matchId);
  await his.goto('/agenda');
  await button(his, /^Confirm/).click();
  await his.getByRole('tab', { name: /Feed/ }).click();
  await expect(his.getByText(/Padel doubles/).filter({ visible: true })).toBeVisible();
  const { items } = await anna.api.ratings.ranking({ sport, ranking: 'duo' });
  expect(items.map(({ rating }) => rating)).toEqual([1020, 980]);
  expect((await anna.api.chat.conversations({})).items).toMatchObject([
    { last: { body: 'Count me in' } },
  ]);
});

test('journey: four, with a drop-out, a substitute and four ratings that move', async ({
  server,
  club,
  openAs,
}) => {
  const [anna, ...others] = await padelClub(club, ['Anna', 'Bram', 'Cas', 'Daan', 'Eva']);
  const hers = await openAs(anna, '/find');
  await expect(hers.getByText('Even teams')).toBeVisible();
  await expectAccessible(hers);
  await button(hers, 'Invite these three').click();
  await expect(hers.getByText('Invited', { exact: true })).toHaveCount(3);
  await expectAccessible(hers);

  const [{ id, invited }] = (await anna.api.agenda.get()).games;
  const [leaver, ...stayers] = others.filter((other) =>
    invited.some((each) => each.id === other.id),
  );
  const substitute = others.find((other) => other !== leaver && !stayers.includes(other));
  for (const { api } of stayers) await api.games.join({ id });
  const theirs = await openAs(leaver, '/agenda');
  await button(theirs, 'Join').click();
  await button(theirs, /find a substitute$/).click();
  await button(theirs.getByRole('dialog'), /find a substitute$/).click();
  await expect(theirs.getByText('Looking for a substitute for you')).toBeVisible();
  await expectAccessible(theirs);

  const last = await openAs(substitute, `/game/${id}`);
  await button(last, 'Join').click();
  await expect(last.getByText('Scheduled')).toBeVisible();
  await button(hers, 'Open the match').click();
  await expect(
    hers.getByText(new RegExp(substitute.name)).filter({ visible: true }).first(),
  ).toBeVisible();

  server.clock.set('2027-01-05T21:00:00+01:00');
  const [{ id: matchId, sides, mySide }] = (await anna.api.agenda.get()).matches;
  await report(
    others.find((other) => other.id === sides[mySide === 'a' ? 'b' : 'a'][0].id),
    matchId,
  );
  await hers.reload();
  await button(hers, /^Confirm/).click();
  await expect(button(hers, /^Confirm/)).toHaveCount(0);
  const { items } = await anna.api.ratings.ranking({ sport, ranking: 'doubles' });
  expect(items.map(({ rating }) => rating)).toEqual([1020, 1020, 980, 980, 1000]);
  expect(items.at(-1).holderId).toBe(leaver.id);
});
