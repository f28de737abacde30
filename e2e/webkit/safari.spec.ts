import { Key, Origin } from 'selenium-webdriver';
import { say } from '../../apps/server/src/features/chat/testing';
import { givePassword } from '../../apps/server/src/testing/passwords';
import { expect, PASSWORD } from '../support/test';
import { test } from './webkit';

test('in WebKit, a member signs in, paints the grid, challenges, chats and reloads', async ({
  server,
  club,
  webkit: { driver, open, use, see, tap, type },
}) => {
  const [sanne, daan] = [await club.member({ name: 'Sanne' }), await club.member({ name: 'Daan' })];
  const blocks = [{ weekday: 1, from: '09:00', to: '11:00' }];
  await daan.api.availability.saveWeek({ sport: 'tennis', blocks });
  await givePassword(server.services, sanne, PASSWORD);

  await test.step('sign in', async () => {
    await open('/sign-in');
    await type('E-mail address', sanne.email);
    await type('Password', PASSWORD, Key.ENTER);
    await see('Agenda');
  });

  await test.step('paint the grid', async () => {
    await open('/availability');
    const { x, y, width, height } = await (await use('//*[@data-testid="week-grid"]')).getRect();
    const onTuesday = (slot) => ({
      origin: Origin.VIEWPORT,
      x: Math.round(x + (width * 1.5) / 7),
      y: Math.round(y + (height * (slot + 0.5)) / 32),
    });
    await driver.actions().move(onTuesday(4)).press().move(onTuesday(7)).release().perform();
    await see('Saved');
    expect((await sanne.api.availability.get()).weeks).toContainEqual({ sport: 'tennis', blocks });
  });

  await test.step('challenge', async () => {
    await open('/find');
    await tap('Daan');
    await use('//*[@role="checkbox"][@aria-checked="true"]');
    await tap('Send challenge');
    await see('Waiting for an answer');
  });
  const [{ threadId, theirMoments }] = (await daan.api.agenda.get()).challenges;
  expect(theirMoments).toMatchObject([{ start: '2027-01-05T09:00:00+01:00' }]);

  await test.step('chat', async () => {
    await open(`/chat/${threadId}`);
    await type('Message', 'Court 3?');
    await tap('Send');
    await expect
      .poll(async () => (await daan.api.chat.messages({ id: threadId })).items)
      .toMatchObject([{ body: 'Court 3?' }]);
    await say(daan, threadId, 'See you there');
    await see('See you there');
  });

  await test.step('reload', async () => {
    await type('Message', 'Half a sentence');
    await driver.navigate().refresh();
    await see('See you there');
    const field = await use('//textarea[@aria-label="Message"]');
    await expect.poll(() => field.getAttribute('value')).toBe('Half a sentence');
    await say(daan, threadId, 'Still signed in');
    await see('Still signed in');
  });
});
