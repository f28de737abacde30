import type { TestMember } from '../../testing/scenario';
import type { TestServer } from '../../testing/test-server';
import { givePhones } from '../notifications/testing';
import { hostGame } from './testing';

export const THURSDAY = '2027-01-07T19:00:00+01:00';

export const ids = (people: { id: string }[]) => people.map(({ id }) => id).sort();

/** Members of these padel levels, who also play tennis. Everybody is free on Thursday evening. */
export async function padelClub(world: TestServer, levels: number[]) {
  const club = await world.club();
  const members = await Promise.all(
    levels.map((padel) => club.member({ sports: { padel, tennis: 3 } })),
  );
  const blocks = [{ weekday: 3, from: '18:00', to: '23:00' }];
  await Promise.all(
    members.map(({ api }) => api.availability.saveWeek({ sport: 'padel', blocks })),
  );
  const pushesTo = await givePhones(world, ...members);
  const heard = new Map<string, string[]>();

  /** Who was pushed this title since it was last asked for. */
  async function whoHears(title: string) {
    for (const member of members)
      for (const push of await pushesTo(member))
        heard.set(push.title, [...(heard.get(push.title) ?? []), member.id]);
    const hearers = heard.get(title) ?? [];
    heard.delete(title);
    return hearers.sort();
  }
  return { club, members, whoHears, pushesTo };
}

/** A game on Thursday that has become a match: the first two against the last two. */
export async function matchOfFour(host: TestMember, partner: TestMember, ...others: TestMember[]) {
  const invitees = [partner, ...others];
  const gameId = await hostGame(host, THURSDAY, {
    inviteeIds: ids(invitees),
    partnerId: partner.id,
  });
  for (const { api } of invitees) await api.games.join({ id: gameId });
  return { gameId, id: (await host.api.games.get({ id: gameId })).matchId as string };
}
