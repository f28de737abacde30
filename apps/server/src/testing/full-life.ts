/** A small club around one member, Zoë, who has something in every feature. */
import { randomUUID } from 'node:crypto';
import { sports } from '@clubmatch/domain/sports';
import sharp from 'sharp';
import { arrangeMatch, challenge } from '../features/challenges/testing';
import { say } from '../features/chat/testing';
import { addCourt, markBookingsUpToDate } from '../features/courts/testing';
import { formDuo } from '../features/duos/testing';
import { hostGame } from '../features/games/testing';
import { confirmedMatch, reportedMatch } from '../features/results/testing';
import type { TestMember } from './scenario';
import type { TestServer } from './test-server';

/** An evening in the week that tests start in. */
export const evening = (day: number) => `2027-01-${String(day).padStart(2, '0')}T19:00:00+01:00`;

async function freeEveryEvening({ api }: TestMember) {
  const blocks = Array.from({ length: 7 }, (_, weekday) => ({
    weekday,
    from: '18:00',
    to: '22:00',
  }));
  for (const sport of sports) await api.availability.saveWeek({ sport, blocks });
}

async function fillProfile({ api }: TestMember, color: string) {
  const photo = sharp({ create: { width: 8, height: 8, channels: 3, background: color } });
  await api.members.setPhoto({ content: (await photo.png().toBuffer()).toString('base64') });
  await api.availability.saveException({
    id: randomUUID(),
    available: false,
    sport: null,
    firstDate: '2027-02-01',
    lastDate: '2027-02-07',
    from: '07:00',
    to: '23:00',
  });
  await api.notifications.switchKind({ kind: 'reminders', on: false });
  return { photoId: (await api.members.me()).photoId, calendar: await api.calendar.renew() };
}

/** Her name and everything that she writes hold `mark`, which nothing else in the database does. */
export async function fullLife(server: TestServer) {
  const mark = randomUUID().replaceAll('-', '');
  const club = await server.club();
  const zoe = await club.member({ name: `Zoë ${mark}` });
  const admin = await club.member({ admin: true });
  const [partner, rival, other] = [await club.member(), await club.member(), await club.member()];
  for (const member of [zoe, admin, partner, rival, other]) await freeEveryEvening(member);
  const court = await addCourt(club, 'Centre court');
  await markBookingsUpToDate(club);
  const { photoId, calendar } = await fillProfile(zoe, `#${mark.slice(0, 6)}`);

  const played = await confirmedMatch(zoe, rival);
  await zoe.api.feed.setKudos({ id: await confirmedMatch(partner, rival), given: true });
  const disputed = await reportedMatch(rival, zoe);
  await zoe.api.results.dispute({ ...disputed, reason: `Reason ${mark}` });
  const reported = await reportedMatch(zoe, partner);

  const sent = randomUUID();
  await zoe.api.challenges.send({
    id: sent,
    sport: 'pickleball',
    format: 'singles',
    opponentId: rival.id,
    moments: [{ start: evening(5), minutes: 60 }],
    note: `Note ${mark}`,
  });
  const received = await challenge(partner, zoe, [evening(6)]);
  const match = await arrangeMatch(zoe, rival, evening(7));
  const duo = await formDuo(zoe, partner, 'padel');
  const invite = randomUUID();
  await zoe.api.duos.invite({ id: invite, sport: 'pickleball', memberId: rival.id });
  const game = await hostGame(zoe, evening(8), { note: `Game ${mark}` });
  await rival.api.games.join({ id: game });

  await zoe.api.partners.save({ sport: 'tennis', weekdays: [1], level: 3, body: `Post ${mark}` });
  const post = (await zoe.api.partners.board({ sport: 'tennis' })).own?.id ?? '';
  const { threadId: thread } = await other.api.partners.reply({ id: post });
  await say(other, thread, 'Shall we try?');
  const { id: message } = await say(zoe, thread, `Message ${mark}`);

  return {
    mark,
    club,
    zoe,
    admin,
    partner,
    rival,
    /** Has only chatted with her, about her post. */
    other,
    calendarPath: new URL(calendar.url).pathname,
    ids: {
      ...{ member: zoe.id, photo: photoId, court, duo, invite, game, post, thread, message },
      ...{ sent, received, match, played, disputed: disputed.id, reported: reported.id },
      report: disputed.reportId,
    },
  };
}
