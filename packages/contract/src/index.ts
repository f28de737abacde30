import { accounts } from './accounts';
import { agenda } from './agenda';
import { availability } from './availability';
import { calendar } from './calendar';
import { challenges } from './challenges';
import { chat } from './chat';
import { clubs } from './clubs';
import { courts } from './courts';
import { duos } from './duos';
import { feed } from './feed';
import { find } from './find';
import { imports } from './imports';
import { matches } from './matches';
import { members } from './members';
import { notifications } from './notifications';
import { overview } from './overview';
import { partners } from './partners';
import { ratings } from './ratings';
import { results } from './results';

/** Every route of the API, by feature. Paths are relative to `/api`. */
export const contract = {
  clubs,
  members,
  accounts,
  notifications,
  chat,
  courts,
  availability,
  ratings,
  duos,
  matches,
  imports,
  results,
  find,
  challenges,
  partners,
  agenda,
  calendar,
  feed,
  overview,
};
export type Contract = typeof contract;
