import type { NoticeKind } from '@clubmatch/domain/notices';
import { sayMoment } from './moment-words';
import { defineNotice } from './notices';

type Wording = [title: string, body: string];

/** A notice whose body follows the name of whoever acted. */
export const deedNotice = (kind: NoticeKind, nl: Wording, en: Wording) =>
  defineNotice<string>({
    kind,
    namesActor: true,
    nl: (name) => ({ title: nl[0], body: `${name} ${nl[1]}` }),
    en: (name) => ({ title: en[0], body: `${name} ${en[1]}` }),
  });

/** A notice whose body has `{when}` for a moment. */
export const momentNotice = (kind: NoticeKind, nl: Wording, en: Wording) =>
  defineNotice<{ start: Date; zone: string }>({
    kind,
    nl: (when) => ({ title: nl[0], body: nl[1].replace('{when}', sayMoment('nl', when)) }),
    en: (when) => ({ title: en[0], body: en[1].replace('{when}', sayMoment('en', when)) }),
  });

/** A notice that names nobody, since whoever caused it may have left. */
export const plainNotice = (kind: NoticeKind, nl: Wording, en: Wording) =>
  defineNotice<unknown>({
    kind,
    nl: () => ({ title: nl[0], body: nl[1] }),
    en: () => ({ title: en[0], body: en[1] }),
  });
