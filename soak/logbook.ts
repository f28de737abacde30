// What the servers said was done, and what went wrong.
import type { RawBuilder } from 'kysely';

/** Every password and every text that a member writes starts with this. */
export const PRIVATE = 'between-us';

const SECRETS = new RegExp(`${PRIVATE}|eyJ[\\w-]+\\.eyJ|@members\\.example`);
/** All that a server may complain of: that PostgreSQL went away, or that the mail server is busy. */
const FAIR_COMPLAINTS =
  /Connection terminated|terminating connection|ECONNREFUSED|ECONNRESET|EPIPE|not queryable|the database system is|451 Not now/;

export type Logbook = ReturnType<typeof keepLogbook>;

export function keepLogbook() {
  const breaches = new Set<string>();
  const breach = (what: string) => void breaches.add(what);
  const promises = new Map<string, RawBuilder<unknown>>();

  return {
    breaches,
    breach,
    promises,
    /** How often each route did its work. */
    answered: new Map<string, number>(),
    counts: { refused: 0, retried: 0, repeated: 0, liveFrames: 0, mails: 0, answersByMail: 0 },

    /** At the end, `row` must find exactly one. A later promise of the same name replaces this one. */
    promise: (name: string, row: RawBuilder<unknown>) => void promises.set(name, row),

    readLog(line: string) {
      if (SECRETS.test(line)) breach(`The log holds something private: ${line}`);
      if (/"level":[56]0/.test(line) && !FAIR_COMPLAINTS.test(line)) {
        breach(`A server logged: ${line.slice(line.indexOf('"err"'), 700)}`);
      }
    },
  };
}
