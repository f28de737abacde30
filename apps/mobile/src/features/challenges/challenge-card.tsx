import type { Challenge } from '@clubmatch/contract/challenges';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { Text } from '@/ui/text';
import { CourtBadge, describeFreeCourts } from '../courts/court-badge';
import { useAccept, useClose } from './queries';

/** The same in the Agenda and on its own screen: one tap on a moment accepts it. */
export function ChallengeCard({
  challenge,
  onPress,
}: {
  challenge: Challenge;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, sport, status, incoming, opponent, note, moments } = challenge;
  const how = incoming ? 'decline' : 'withdraw';
  const [accept, close] = [useAccept(), useClose(how)];
  const disabled = accept.blocked || accept.busy || close.busy;

  async function askToClose() {
    if (
      await confirm({
        title: t(`challenges.${how}Title`),
        confirmLabel: t(`challenges.${how}`),
        danger: true,
      })
    )
      await close.attempt({ id });
  }

  return (
    <Card>
      <ListRow
        prominent
        leading={<Avatar person={opponent} />}
        title={
          incoming
            ? t('challenges.challengesYou', { name: format.firstName(opponent) })
            : format.name(opponent)
        }
        subtitle={format.game(sport, 'singles')}
        trailing={
          status === 'pending' ? undefined : <Badge label={t(`challenges.status.${status}`)} />
        }
        onPress={onPress}
      />
      {note ? <Text>{`“${note}”`}</Text> : null}
      {status === 'pending' && (
        <>
          {incoming && <Text variant="caption">{t('challenges.pick')}</Text>}
          {moments.map(({ start, minutes, freeCourts }) => {
            const moment = `${format.day(start)} · ${format.range(start, minutes)}`;
            const row = (
              <Row key={start} wrap justify="space-between">
                <Text variant="label">{moment}</Text>
                <CourtBadge free={freeCourts} />
              </Row>
            );
            if (!incoming) return row;
            const pick = () =>
              disabled ||
              accept.attempt({ id, start }, ({ matchId }) => router.push(`/match/${matchId}`));
            return (
              <Card
                key={start}
                aria-label={`${t('challenges.accept', { moment })}, ${describeFreeCourts(t, freeCourts)}`}
                aria-disabled={disabled}
                onPress={pick}
              >
                {row}
              </Card>
            );
          })}
          <OfflineNote action={accept} />
          <Button
            variant="plain"
            label={t(`challenges.${how}`)}
            disabled={disabled}
            onPress={askToClose}
          />
        </>
      )}
    </Card>
  );
}
