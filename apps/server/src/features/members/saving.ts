/** Writing many entries of the list at once. */
import type { EntryForm } from '@clubmatch/contract/members';
import type { Gender } from '@clubmatch/domain/genders';
import type { ListRatings } from '@clubmatch/domain/known-levels';
import { wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';

export type WholeEntry = EntryForm & {
  active: boolean;
  lastDay: string | null;
  gender: Gender | null;
  ratings: ListRatings;
};

const asRows = (entries: WholeEntry[]) => sql`
  json_to_recordset(${JSON.stringify(entries)}) as saved ("federationNo" text, "fullName" text,
    email text, "birthDate" date, active boolean, "lastDay" date, gender text, ratings jsonb)`;

/**
 * The members whom saving these entries would deactivate, or whose new birth date would put
 * clubmates out of their reach. `circles` are those that they would keep, as in `circles_of`.
 */
export async function whoLosesReach({ db, zone, now }: ClubScope, entries: WholeEntry[]) {
  if (entries.length === 0) return [];
  const today = wallTime(zone, now).date;
  const { rows } = await sql<{ id: string; federationNo: string; circles: number }>`
    select member.id, federation_no, kept as circles
    from ${asRows(entries)}
    join list_entry before on before.federation_no = saved."federationNo"
    join member using (federation_no),
    lateral (select saved.active::integer * circles_of(saved."birthDate", consent, ${today})) after (kept)
    where before.active and member.ended_at is null
      and (not saved.active or circles_of(before.birth_date, consent, ${today}) & ~kept <> 0)`.execute(
    db,
  );
  return rows;
}

/** An inactive entry is no admin any more. */
export async function writeEntries({ db }: ClubScope, entries: WholeEntry[]): Promise<void> {
  await sql`
    insert into list_entry (federation_no, full_name, email, birth_date, active, last_day, gender, ratings)
    select * from ${asRows(entries)}
    on conflict (club_id, federation_no) do update set
      full_name = excluded.full_name, email = excluded.email, birth_date = excluded.birth_date,
      active = excluded.active, last_day = excluded.last_day,
      gender = excluded.gender, ratings = excluded.ratings,
      is_admin = list_entry.is_admin and excluded.active`.execute(db);
}

/** For entries that nobody has ever registered with. */
export async function removeEntries({ db }: ClubScope, numbers: string[]): Promise<void> {
  await sql`delete from list_entry where federation_no = any (${numbers}::text[])`.execute(db);
}

/** Only the member's own profile uses these, so they go when the member deletes their account. */
export async function clearGenderAndRatings({ db }: ClubScope, federationNo: string) {
  await db
    .updateTable('listEntry')
    .set({ gender: null, ratings: '{}' })
    .where('federationNo', '=', federationNo)
    .execute();
}
