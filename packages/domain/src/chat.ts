export const MAX_MESSAGE_LENGTH = 1000;

/** What a thread belongs to. A challenge's thread carries on as its match's. */
export const subjectKinds = [
  'challenge',
  'match',
  'post',
  'game',
  'group',
  'evening',
  'direct',
] as const;
export type SubjectKind = (typeof subjectKinds)[number];
