/** Where a club keeps something of a member's. The download and the erasure both go by this list. */
import { sql } from 'kysely';
import type { ClubScope } from '../platform/database/scopes';

interface Belonging {
  table: string;
  /** The column that names the member, if not `member_id`. */
  owner?: string;
  /** Delete the row, or make this assignment. Without it the row stays, as others' history too. */
  erase?: 'row' | `${string} = ${string}`;
  /** Columns that stay out of the download: a secret, another person's, or not text. */
  withhold?: string[];
}

export const BELONGINGS: Belonging[] = [
  { table: 'sport_profile', erase: 'row' },
  // The guests whom they brought.
  { table: 'member', owner: 'guest_of', erase: 'display_name = null, consent = null' },
  { table: 'photo', erase: 'row', withhold: ['jpeg'] },
  { table: 'availability_week', erase: 'row' },
  { table: 'availability_exception', erase: 'row' },
  { table: 'muted_notice', erase: 'row' },
  { table: 'notice', erase: 'row', withhold: ['actor_id'] },
  { table: 'client_id', erase: 'row', withhold: ['fingerprint'] },
  { table: 'mail_preference', erase: 'row', withhold: ['refused_address'] },
  { table: 'mail_link', erase: 'row', withhold: ['hash', 'address'] },
  { table: 'personal_link', erase: 'row', withhold: ['hash', 'address'] },
  { table: 'play_invite', erase: 'row', withhold: ['federation_no'] },
  { table: 'calendar_link', erase: 'row', withhold: ['token_hash'] },
  { table: 'block', owner: 'blocker_id', erase: 'row', withhold: ['blocked_no', 'blocked_name'] },
  { table: 'report', owner: 'reporter_id', withhold: ['quote'] },
  { table: 'favourite', erase: 'row' },
  { table: 'favourite', owner: 'favourite_id', erase: 'row', withhold: ['member_id'] },
  { table: 'direct_messages_off', erase: 'row' },
  { table: 'participant' },
  // The row stays, so that the thread's numbering keeps no gaps.
  { table: 'message', owner: 'sender_id', erase: 'body = null' },
  { table: 'challenge', owner: 'sender_id', erase: "note = ''" },
  { table: 'duo_member' },
  { table: 'duo', owner: 'member_a' },
  { table: 'duo', owner: 'member_b' },
  { table: 'duo_invite', owner: 'inviter_id', erase: 'row' },
  { table: 'duo_invite', owner: 'invitee_id', erase: 'row' },
  { table: 'partner_post', erase: 'row' },
  { table: 'post_reply' },
  { table: 'game', owner: 'opened_by', erase: "note = ''" },
  { table: 'game_seat' },
  { table: 'series', owner: 'started_by' },
  { table: 'series_organiser', erase: 'row' },
  { table: 'group_member', erase: 'row' },
  { table: 'group_answer', erase: 'row' },
  { table: 'match_player' },
  { table: 'court_hold', owner: 'booked_by', erase: 'booked_by = null' },
  { table: 'score_report', owner: 'reported_by' },
  { table: 'result', owner: 'disputed_by', erase: 'dispute_reason = null' },
  { table: 'rating' },
  { table: 'rating_change', owner: 'holder_id' },
  { table: 'head_to_head' },
  { table: 'kudos', erase: 'row' },
  { table: 'evening_organiser', erase: 'row' },
  { table: 'attendance', withhold: ['asks_for'] },
  { table: 'evening_score' },
  { table: 'evening_kudos', erase: 'row' },
  { table: 'admin_action', owner: 'admin_id', withhold: ['details'] },
];

const rowsOf = ({ owner = 'member_id' }: Belonging, memberId: string) =>
  sql`${sql.id(owner)} = ${memberId}`;

export type StoredRow = Record<string, unknown>;

/** The member's rows, by table. */
export async function gatherBelongings({ db }: ClubScope, memberId: string) {
  const gathered: Record<string, StoredRow[]> = {};
  for (const belonging of BELONGINGS) {
    const { table, withhold = [] } = belonging;
    const { rows } = await sql<{ json: string }>`
      select (to_jsonb(own) - ${['club_id', ...withhold]}::text[])::text as json
      from ${sql.id(table)} own where ${rowsOf(belonging, memberId)}`.execute(db);
    gathered[table] = [
      ...(gathered[table] ?? []),
      ...rows.map(({ json }) => JSON.parse(json) as StoredRow),
    ];
  }
  return gathered;
}

export async function eraseBelongings({ db }: ClubScope, memberId: string): Promise<void> {
  const steps = BELONGINGS.flatMap((belonging, index) => {
    const { erase } = belonging;
    if (!erase) return [];
    const table = sql.id(belonging.table);
    const change =
      erase === 'row' ? sql`delete from ${table}` : sql`update ${table} set ${sql.raw(erase)}`;
    return sql`${sql.id(`step${index}`)} as (${change} where ${rowsOf(belonging, memberId)})`;
  });
  await sql`with ${sql.join(steps)} select`.execute(db);
}
