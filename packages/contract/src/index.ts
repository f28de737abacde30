import { accounts } from './accounts';
import { agenda } from './agenda';
import { availability } from './availability';
import { calendar } from './calendar';
import { overview } from './overview';
import { challenges } from './challenges';
import { chat } from './chat';
import { clubs } from './clubs';
import { courts } from './courts';
import { feed } from './feed';
import { find } from './find';
import { imports } from './imports';
import { matches } from './matches';
import { members } from './members';
import { memberships } from './memberships';
import { notifications } from './notifications';
import { ratings } from './ratings';
import { results } from './results';
import { safety } from './safety';
import { duos } from './duos';
import { partners } from './partners';
import { games } from './games';
import { groups } from './groups';
import { evenings } from './evenings';
import { rounds } from './rounds';
import { invitations } from './invitations';
import { announcements } from './announcements';

/** Every route of the API, by feature. Paths are relative to `/api`. */
export const contract = {
  clubs,
  members,
  accounts: { ...accounts, ...memberships },
  notifications,
  chat,
  courts,
  availability,
  ratings,
  matches,
  imports,
  results,
  find,
  challenges,
  duos,
  partners,
  games,
  groups,
  evenings,
  rounds,
  agenda,
  calendar,
  overview,
  feed,
  safety,
  invitations,
  announcements,
};
export type Contract = typeof contract;
