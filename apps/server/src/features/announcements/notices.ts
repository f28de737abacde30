import type { Sport } from '@clubmatch/domain/sports';
import { bySubject } from '../notifications/notice-types';
import { defineNotice } from '../notifications/notices';

export const announced = defineNotice<{ sport: Sport | null }, { text: string }>('club.announced', {
  kind: 'announcements',
  cannotWait: true,
  toMany: true,
  opens: () => '/feed',
  lookUp: bySubject(({ db }, ids) =>
    db.selectFrom('announcement').select(['id', 'text']).where('id', 'in', ids).execute(),
  ),
  nl: ({ sport, text }) => [sport ? `Van de club, over ${sport}` : 'Van de club', text],
  en: ({ sport, text }) => [sport ? `From the club, about ${sport}` : 'From the club', text],
});
