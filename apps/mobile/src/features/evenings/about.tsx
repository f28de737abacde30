import type { EveningPage } from '@clubmatch/contract/evenings';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Switch } from '@/ui/toggles';
import { ChatRow } from '../chat/chat-button';
import { share } from '../clubs/share';
import { EveningRow } from './evening-card';
import { Organising } from './organising';
import { useFollow } from './queries';

/** How it is played, and the series that it is part of. */
export function About({ evening }: { evening: EveningPage }) {
  const { t } = useTranslation();
  const format = useFormat();
  const follow = useFollow();
  const { id, style, pointsTotal, roundMinutes, courts, courtNames, threadId, otherDates } =
    evening;
  const rules = [
    t(`evenings.styleHints.${style}`),
    ...(pointsTotal ? [t('evenings.toTotal', { total: pointsTotal })] : []),
    ...(roundMinutes ? [t('evenings.roundsOf', { minutes: roundMinutes })] : []),
  ];
  return (
    <>
      {evening.actions.includes('organise') && <Organising evening={evening} />}
      <Section title={t('evenings.about')}>
        <RowGroup>
          <ListRow
            title={format.list(courtNames) || t('evenings.courtsCounted', { count: courts })}
            subtitle={rules.join(' ')}
          />
          {evening.actions.includes('follow') && (
            <Switch
              label={t('evenings.follow')}
              hint={t('evenings.followHint')}
              value={threadId !== null}
              disabled={follow.blocked}
              onChange={(follows) => follow.attempt({ id, follows })}
            />
          )}
          <ListRow icon={Link} title={t('games.share')} onPress={() => share(evening.link)} />
        </RowGroup>
        {threadId && <ChatRow threadId={threadId} />}
      </Section>
      {otherDates.length > 0 && (
        <Section title={t('evenings.otherDates')}>
          <RowGroup>
            {otherDates.map((date) => (
              <EveningRow key={date.id} evening={date} named={false} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
