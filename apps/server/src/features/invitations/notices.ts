import { bySubject } from '../notifications/notice-types';
import { defineNotice } from '../notifications/notices';

/** The name is read from the list at delivery, since a notice holds none. */
export const inviteDeclined = defineNotice<{ path: string }, { name: string }>(
  'play-invite.declined',
  {
    kind: 'challenges',
    opens: ({ path }) => path,
    lookUp: bySubject(({ db }, ids) =>
      db
        .selectFrom('playInvite')
        .innerJoin('listEntry as entry', 'entry.federationNo', 'playInvite.federationNo')
        .select(['id', 'fullName as name'])
        .where('id', 'in', ids)
        .execute(),
    ),
    nl: ({ name }) => [`${name} kan niet`, 'Dat is het antwoord op je uitnodiging per mail.'],
    en: ({ name }) => [`${name} can't make it`, 'That is the answer to your invitation by e-mail.'],
  },
);
