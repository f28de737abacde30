import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { TUESDAYS } from '../../apps/server/src/features/groups/testing';
import { type Act, dateIn, often, words } from './turn';

/** The club's first member keeps one group going, whose first date is three days off. */
export const keepAGroup: Act = async (turn) => {
  const { api, club, logbook, id: me } = turn;
  if ((await api.groups.list()).items.length > 0) return;
  const id = randomUUID();
  const ids = club.members.flatMap((member) => (member.id === me ? [] : member.id));
  await api.groups.create({
    ...TUESDAYS,
    id,
    name: words(),
    sport: 'padel',
    format: 'doubles',
    firstDate: dateIn(turn, 3),
    time: '16:00',
    deadlineDays: 1,
    regularIds: ids.slice(0, 6),
    reserveIds: ids.slice(6, 8),
    inByDefault: true,
  });
  logbook.promise(`group ${id}`, sql`standing_group where series_id = ${id}`);
};

const playInGroup: Act = async ({ api, logbook, random, id: me }) => {
  const [group] = (await api.groups.list()).items;
  if (!group) return;
  const { id, mine, next } = group;
  if (mine?.state === 'invited') {
    await api.groups.join({ id, inByDefault: random.chance(0.8) });
    logbook.promise(
      `in ${id} ${me}`,
      sql`group_member where series_id = ${id} and member_id = ${me} and state = 'joined'`,
    );
    return;
  }
  await api.groups.get({ id });
  if (!next) return;
  if (next.actions.includes('playShort'))
    return api.groups.settleShort({ id: next.id, play: true });
  const answer = next.actions.includes('in') ? 'in' : random.chance(0.2) && 'out';
  if (!answer) return;
  await api.groups.answer({ id: next.id, answer });
  logbook.promise(
    `answer ${next.id} ${me}`,
    sql`group_answer where game_id = ${next.id} and member_id = ${me} and is_in = ${answer === 'in'}`,
  );
};

export const inGroups = often(5, playInGroup);
