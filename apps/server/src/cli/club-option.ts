import { Option } from '@commander-js/extra-typings';
import { sql } from 'kysely';
import { inSystem } from '../platform/database/scopes';
import type { Services } from '../platform/services';

export const clubOption = () =>
  new Option('--club <name or id>', 'which club; not needed while there is only one');

/** The id of the club that the operator means. */
export async function findClub(services: Services, wanted: string | undefined): Promise<string> {
  const [club, another] = await inSystem(services, ({ db }) =>
    db
      .selectFrom('club')
      .select('id')
      .$if(wanted !== undefined, (clubs) =>
        clubs.where(sql<boolean>`lower(${wanted}) in (lower(name), id::text)`),
      )
      .limit(2)
      .execute(),
  );
  if (club && !another) return club.id;
  if (wanted === undefined) {
    throw new Error(
      club ? 'Say which club with --club.' : 'There is no club yet. See "clubmatch club create".',
    );
  }
  throw new Error(
    club ? `Several clubs are called "${wanted}". Give its id.` : `There is no club "${wanted}".`,
  );
}
