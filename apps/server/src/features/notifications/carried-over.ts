/** The first release queued a push with its words. The upgrade keeps those that were waiting. */
import type { Language } from '@clubmatch/domain/languages';
import { noticeKinds } from '@clubmatch/domain/notices';
import { defineNotice } from './notice-types';

interface Worded {
  words: Record<Language, { title: string; body: string }>;
  path: string;
}

for (const kind of noticeKinds)
  defineNotice<Worded>(`worded.${kind}`, {
    kind,
    outsideInbox: true,
    opens: ({ path }) => path,
    nl: ({ words: { nl } }) => [nl.title, nl.body],
    en: ({ words: { en } }) => [en.title, en.body],
  });
