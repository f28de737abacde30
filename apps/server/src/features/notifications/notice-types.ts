/** Each feature declares its own types of notice. The inbox, push and mail all go by these. */
import type { Language } from '@clubmatch/domain/languages';
import type { NoticeKind } from '@clubmatch/domain/notices';
import type { ClubScope } from '../../platform/database/scopes';

/** What a notice is about. The app shows it at `/kind/id`. */
export interface Subject {
  kind: string;
  id: string;
}

/** What every wording can use, beside the notice's own values. */
interface Said {
  /** The name of whoever acted, or "Somebody" if the reader may not meet them or they have left. */
  actor: string;
  /** The plan's start on the club's clock, such as "Tue 12 Jan, 19:30". */
  when: string;
}

type Wording<Values> = (said: Said & Values) => [title: string, body: string];

export interface StoredNotice<Values> {
  id: string;
  memberId: string;
  subjectId: string | null;
  values: Values;
}

interface Declaration<Values, Found> extends Record<Language, Wording<Values & Found>> {
  /** The switch that turns its pushes and mails off. */
  kind: NoticeKind;
  /** Somebody waits for the reader's answer. */
  needsAnswer?: true;
  /** Something that the reader had planned will not happen. */
  endsPlan?: true;
  /** It is mailed within minutes, whatever it is about. */
  cannotWait?: true;
  /** It goes to much of the club at once, so its mails keep to the hourly limit. */
  toMany?: true;
  /** It is never mailed, because it is out of date within minutes. */
  pushOnly?: true;
  /** For what has a list of its own in the app, such as a chat's messages. */
  outsideInbox?: true;
  /** The app route that a tap opens, if it is not the subject's. */
  opens?: (values: Values) => string;
  /**
   * Reads what a row may not hold, such as a member's text, for a batch of notices. It answers by
   * notice id, and a notice that it leaves out is not delivered.
   */
  lookUp?: (scope: ClubScope, notices: StoredNotice<Values>[]) => Promise<Map<string, Found>>;
}

export type NoticeType<Values = object, Found = object> = Declaration<Values, Found> & {
  name: string;
};

/** A `lookUp` that reads one row for each subject. */
export const bySubject =
  <Row extends { id: string }>(read: (scope: ClubScope, ids: string[]) => Promise<Row[]>) =>
  async (scope: ClubScope, notices: StoredNotice<unknown>[]) => {
    const ids = [...new Set(notices.flatMap(({ subjectId }) => subjectId ?? []))];
    const rows = new Map((await read(scope, ids)).map((row) => [row.id, row]));
    return new Map(
      notices.flatMap(({ id, subjectId }) => {
        const row = rows.get(subjectId ?? '');
        return row ? [[id, row] as const] : [];
      }),
    );
  };

const declared = new Map<string, NoticeType>();

/** The name is stored in rows, so it stays as it is once released. `Values` must be plain JSON. */
export function defineNotice<Values extends object = object, Found extends object = object>(
  name: `${string}.${string}`,
  declaration: Declaration<Values, Found>,
): NoticeType<Values, Found> {
  if (declared.has(name)) throw new Error(`The notice ${name} is declared twice.`);
  const type = { ...declaration, name };
  declared.set(name, type as unknown as NoticeType);
  return type;
}

export const noticeTypeNamed = (name: string) => declared.get(name);

/** The names of the types for which this holds, for use in a query. */
export const noticeTypesWhere = (holds: (type: NoticeType) => unknown) =>
  [...declared.values()].filter(holds).map(({ name }) => name);
