import type { MatchCourt } from '@clubmatch/contract/courts';
import { type Selectable, sql } from 'kysely';
import type { DB } from '../../platform/database/schema.generated';
import type { ClubScope } from '../../platform/database/scopes';
import { defineNotice, notify, withoutActor } from '../notifications/notices';

const courtLost = defineNotice('court.lost', {
  kind: 'matches',
  nl: ({ when }) => [
    'Geen baan meer',
    `De baan voor ${when} is bezet, en we weten geen andere die vrij is.`,
  ],
  en: ({ when }) => [
    'No court any more',
    `The court for ${when} is taken, and we know of no other that is free.`,
  ],
});

const courtBooked = defineNotice<{ court: string }>('court.booked', {
  kind: 'matches',
  nl: ({ court, when }) => [
    'Is dit jullie reservering?',
    `${court} is gereserveerd voor ${when}. Geef bij de wedstrijd aan of jullie dat zijn. We weten geen andere vrije baan.`,
  ],
  en: ({ court, when }) => [
    'Is this your booking?',
    `${court} has been booked for ${when}. Open the match to say whether that was you. We know of no other free court.`,
  ],
});

const cancelBooking = defineNotice<{ court: string }>('court.cancelBooking', {
  kind: 'matches',
  // Whoever booked may have made way for a substitute, and the match is then closed to them.
  opens: () => '/agenda',
  nl: ({ court, when }) => [
    'Annuleer je baan',
    `${court} is op ${when} niet meer nodig. Vergeet niet de reservering bij de club te annuleren.`,
  ],
  en: ({ court, when }) => [
    'Cancel your court',
    `${court} is no longer needed on ${when}. Remember to cancel the booking at the club.`,
  ],
});

/**
 * For a row named `hold`: the court that it had to give up, if the club's booking there starts
 * about when the match does and no other match has said that it is theirs.
 */
export const maybeOwnBooking = sql<MatchCourt['maybeOurs']>`(
  select json_build_object('id', court.id, 'name', court.name) from court
  where court.id = hold.former_court_id and not hold.booked
    and exists (
      select from court_booking booking
      where booking.court_id = court.id and booking.ends_at > hold.starts_at
        and booking.starts_at between hold.starts_at - interval '30 minutes' and hold.starts_at + interval '30 minutes')
    and not exists (
      select from court_hold other
      where other.court_id = court.id and other.ends_at > hold.starts_at and other.starts_at < hold.ends_at))`;

const playersOfHold = sql<string[]>`array(
  select member_id from match_player where match_id = hold.match_id and not dropped_out)`;

export async function tellOfLostCourts(scope: ClubScope, matchIds: string[]): Promise<void> {
  if (matchIds.length === 0) return;
  const holds = await scope.db
    .selectFrom('courtHold as hold')
    .select(['matchId', 'startsAt', playersOfHold.as('to'), maybeOwnBooking.as('maybeOurs')])
    .where('matchId', '=', sql<string>`any(${matchIds})`)
    .execute();
  for (const { matchId, startsAt: start, to, maybeOurs } of holds) {
    const occasion = { to, start, subject: { kind: 'match', id: matchId } };
    if (maybeOurs) notify(scope, courtBooked, { ...occasion, values: { court: maybeOurs.name } });
    else notify(scope, courtLost, occasion);
  }
}

/** Reminds whoever recorded the booking, or else all the players, if the club books elsewhere. */
export async function remindToCancel(scope: ClubScope, hold: Selectable<DB['courtHold']>) {
  const { matchId, courtId, bookedBy, startsAt: start } = hold;
  const found = await scope.db
    .selectFrom('court')
    .select('name')
    .select(
      sql<string[]>`coalesce(
        (select array[id] from active_member where id = ${bookedBy}),
        array(select member_id from match_player where match_id = ${matchId}))`.as('to'),
    )
    .where('id', '=', courtId)
    .where(sql<boolean>`not exists (select from court_setting where not booked_elsewhere)`)
    .executeTakeFirst();
  if (!found) return;
  // It also reaches a booker who made the change themselves.
  notify(withoutActor(scope), cancelBooking, {
    to: found.to,
    start,
    values: { court: found.name },
  });
}
