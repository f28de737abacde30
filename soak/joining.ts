// A club comes to be: the operator affiliates it, and the rest goes through the API.
import { randomUUID } from 'node:crypto';
import { DEFAULT_ZONE } from '@clubmatch/domain/zone';
import { handOverCode } from '../apps/server/src/features/accounts/claim-codes';
import { createClub } from '../apps/server/src/features/clubs/affiliation';
import { invitationSecret } from '../apps/server/src/features/clubs/invitation';
import { addEntry, setAdmin } from '../apps/server/src/features/members/list';
import { inSystem, visitClub } from '../apps/server/src/platform/database/scopes';
import { seededRandom } from '../apps/server/src/testing/seeded-random';
import type { Installation } from './installation';
import { isRefusal, switchOn } from './phone';
import { PRIVATE, type Logbook } from './logbook';

export type Club = Awaited<ReturnType<typeof joinClub>>;
export type Member = Club['members'][number];

const numberOf = (place: number) => String(10_000_000 + place);

/**
 * The first member is the admin, every third gets mail instead of pushes, and the list has room for
 * a newcomer a day. Starts the servers on the way.
 */
export async function joinClub(
  site: Installation,
  logbook: Logbook,
  { members: size, days, seed }: { members: number; days: number; seed: number },
) {
  const club = { name: 'TV Duur', city: 'Goes', zone: DEFAULT_ZONE };
  const { code, invitation } = await site.withDatabase((services) =>
    inSystem(services, async (system) => {
      const clubId = await createClub(system, { ...club, contactEmail: null, bookingUrl: null });
      return visitClub(system, clubId, async (scope) => {
        const federationNo = numberOf(0);
        await addEntry(scope, { federationNo, fullName: 'Admin', email: null, birthDate: null });
        await setAdmin(scope, federationNo, true);
        return {
          ...(await handOverCode(scope, federationNo)),
          invitation: await invitationSecret(scope),
        };
      });
    }),
  );
  await site.startServers();

  async function register(place: number) {
    const random = seededRandom(`${seed}/${place}`);
    const phone = switchOn(place, site, logbook, seededRandom(`${seed}/${place}/signal`));
    const { api } = phone;
    const email = `${place}@members.example`;
    const account = { email, password: `${PRIVATE} ${place}`, device: 'phone' } as const;
    const federationNo = numberOf(place);
    const claim = {
      federationNo,
      code: place === 0 ? code : '',
      invitation,
      acceptsRules: true,
    } as const;
    await api.accounts
      .register({ ...account, ...claim, language: random.pick(['nl', 'en']) })
      // A server that died before answering may have made the account. Signing in will tell.
      .catch((error: unknown) => isRefusal(error) || Promise.reject(error as Error));
    phone.keep(await api.accounts.signIn(account));

    const sports = ['tennis', 'padel'] as const;
    const profile = sports.map((sport) => ({ sport, selfLevel: random.pick([2, 3, 4] as const) }));
    await api.members.saveProfile({ name: `Member ${place}`, sports: profile });
    const blocks = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      from: '18:00',
      to: '22:00',
    }));
    for (const sport of sports) await api.availability.saveWeek({ sport, blocks });
    const readsMail = place % 3 === 2;
    const device = { via: 'expo', token: `ExpoPushToken[member-${place}]` } as const;
    if (readsMail) await api.notifications.switchMail({ kind: 'announcements', on: true });
    else await api.notifications.registerDevice({ device });
    const { id } = await api.members.me();
    return { ...phone, random, account, federationNo, id, readsMail };
  }

  const admin = await register(0);
  const places = Array.from({ length: size - 1 }, (_, index) => index + 1);
  const listed = Array.from({ length: size + days }, (_, place) => `${numberOf(place)};Member`);
  await admin.api.imports.importMembers({ content: btoa(listed.join('\n')) });
  for (let court = 1; court <= 6; court++) {
    const sport = court <= 4 ? 'tennis' : 'padel';
    const hours = { opens: '08:00', closes: '23:00', linkedIds: [] };
    await admin.api.courts.save({ id: randomUUID(), name: `Baan ${court}`, sport, ...hours });
  }
  await admin.api.courts.vouch();
  const members = [admin, ...(await Promise.all(places.map(register)))];
  // Mail goes to an address once the club's list vouches for it.
  for (const { federationNo, account } of members.filter(({ readsMail }) => readsMail)) {
    const entry = { federationNo, fullName: 'Member', email: account.email, birthDate: '' };
    await admin.api.members.edit(entry);
  }
  let nextPlace = size;
  return { members, welcome: () => register(nextPlace++) };
}
