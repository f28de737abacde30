/** Whom a change to the member list would shut out, and which plans that would end. */
import type { ImportedEntry, Losses, NamedPlan } from '@clubmatch/contract/member-imports';
import { toClubIso, wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import { deactivates, type EntryChange } from '../features/imports/member-import';
import { firstOf } from '../features/imports/findings';
import { whoLosesReach } from '../features/members/saving';
import type { ClubScope } from '../platform/database/scopes';

/** Holds no names, so that it can be kept for an Undo. */
export interface Plan extends Pick<NamedPlan, 'kind' | 'sport'> {
  id: string;
  /** In milliseconds since 1970. */
  start: number | null;
  playerIds: string[];
}

export const toListEntry = ({ number, name, ...entry }: ImportedEntry) => ({
  ...entry,
  federationNo: number,
  fullName: name,
});

/** Everything that these members have coming, soonest first. */
async function plansOf({ db, now }: ClubScope, memberIds: string[]): Promise<Plan[]> {
  const { rows } = await sql<Plan>`
    select kind, id, sport, date_part('epoch', starts_at) * 1000 as start, player_ids from (
      select 'match' as kind, id, sport, starts_at, array(
        select member_id from match_player where match_id = match.id and not dropped_out
        order by side, member_id) as player_ids
      from match where starts_at > ${now} and status = 'scheduled'
        and not exists (select from game where match_id = match.id and date_id is not null)
      union all
      select 'game', id, sport, starts_at, array(
        select member_id from game_seat where game_id = game.id and state = 'in')
      from game where starts_at > ${now} and status = 'open' and match_id is null
        and series_id is null and date_id is null
      union all
      select distinct date.series_kind::text, date.id, date.sport, date.starts_at, array[member_id]
      from game date
      join game seated on date.id = coalesce(seated.date_id, seated.id)
      join game_seat on game_id = seated.id
      where date.series_id is not null and date.starts_at > ${now}
        and seated.status not in ('cancelled', 'lapsed') and state in ('in', 'waiting')
      union all
      select 'challenge', id, sport, null, case when ranking = 'duo'
        then array(select member_id from duo_member where duo_id in (challenger_id, recipient_id))
        else array[challenger_id, recipient_id] end
      from challenge where expires_at > ${now} and status = 'pending'
      union all
      select 'duo', duo_id, sport, null, array_agg(member_id) from duo_member group by duo_id, sport
    ) plan
    where player_ids && ${memberIds}::uuid[]
    order by starts_at, kind, id`.execute(db);
  return rows;
}

interface Player {
  id: string;
  name: string | null;
  circles: number;
}

/** The members in these plans, by id. */
async function playersOf({ db, zone, now }: ClubScope, plans: Plan[]) {
  if (plans.length === 0) return new Map<string, Player>();
  const { rows } = await sql<Player>`
    select id, display_name as name, circles_of(birth_date, consent, ${wallTime(zone, now).date}) as circles
    from member join list_entry using (federation_no)
    where id = any (${plans.flatMap(({ playerIds }) => playerIds)}::uuid[])`.execute(db);
  return new Map(rows.map((player) => [player.id, player]));
}

export async function namePlans(scope: ClubScope, plans: Plan[]): Promise<Losses['plansEnding']> {
  const { count, items } = firstOf(plans);
  const players = await playersOf(scope, items);
  return {
    count,
    items: items.map(({ kind, sport, start, playerIds }) => ({
      kind,
      sport,
      start: start === null ? null : toClubIso(scope.zone, start),
      players: playerIds.flatMap((id) => players.get(id)?.name ?? []),
    })),
  };
}

export async function foreseeLosses(scope: ClubScope, changes: EntryChange[]) {
  const risky = changes.filter(
    (change) =>
      deactivates(change) || (change.before && change.before.birthDate !== change.after.birthDate),
  );
  const members = await whoLosesReach(
    scope,
    risky.map(({ after }) => toListEntry(after)),
  );
  const memberIds = members.map(({ id }) => id);
  const plans = members.length > 0 ? await plansOf(scope, memberIds) : [];
  const players = await playersOf(scope, plans);
  const circlesLeft = new Map([...players.values(), ...members].map((m) => [m.id, m.circles]));
  const ending = plans.filter(
    ({ playerIds }) =>
      playerIds.reduce((shared, id) => shared & (circlesLeft.get(id) ?? 0), -1) === 0,
  );

  const registered = new Set(members.map(({ federationNo }) => federationNo));
  const shutOut = risky
    .filter((change) => deactivates(change) || registered.has(change.after.number))
    .map(({ after: { number, name, active } }) => ({
      number,
      name,
      becomes: active ? ('junior' as const) : ('inactive' as const),
      registered: registered.has(number),
    }))
    .sort((a, b) => Number(b.registered) - Number(a.registered) || a.name.localeCompare(b.name));
  const losses: Losses = { shutOut: firstOf(shutOut), plansEnding: await namePlans(scope, ending) };
  return { losses, ending };
}
