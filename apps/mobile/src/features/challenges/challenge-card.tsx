import type { Challenge } from '@clubmatch/contract/challenges';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/client/club-clock';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { Faces } from '@/ui/faces';
import { Text } from '@/ui/text';
import { CourtBadge, describeFreeCourts } from '../courts/court-badge';
import { useTeamName } from '../matches/teams';
import { useAccept, useClose } from './queries';

type Offered = Challenge['ownMoments'][number];

/** Other times pass the turn to whoever sent the challenge. */
export const needsAnswer = ({ incoming, ownMoments, theirMoments }: Challenge) =>
  incoming ? ownMoments.length === 0 : theirMoments.length > 0;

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
  const name = useTeamName()(challenge.opponents);
  const now = useNow();
  const { id, sport, incoming, opponents, opponentId, note } = challenge;
  const toCome = (moments: Offered[]) => moments.filter(({ start }) => Date.parse(start) > now);
  const [ours, theirs] = [toCome(challenge.ownMoments), toCome(challenge.theirMoments)];
  const status =
    challenge.status === 'pending' && ours.length + theirs.length === 0
      ? 'expired'
      : challenge.status;
  const how = incoming ? 'decline' : 'withdraw';
  const [accept, close] = [useAccept(), useClose(how)];
  const disabled = accept.blocked || accept.busy || close.busy;
  const deed = incoming ? 'challengesYou' : theirs.length > 0 && 'suggests';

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
  const pick = (start: string) =>
    disabled || accept.attempt({ id, start }, ({ matchId }) => router.push(`/match/${matchId}`));
  const offerOthers = () =>
    router.push(
      `/challenge/new?sport=${sport}&format=${challenge.format}&opponent=${opponentId}&answering=${id}`,
    );

  const say = ({ start, minutes }: Offered) =>
    `${format.day(start)} · ${format.range(start, minutes)}`;
  const row = (moment: Offered) => (
    <Row key={moment.start} wrap justify="space-between">
      <Text variant="label">{say(moment)}</Text>
      <CourtBadge free={moment.freeCourts} />
    </Row>
  );

  return (
    <Card>
      <ListRow
        prominent
        leading={<Faces players={opponents} size={opponents.length > 1 ? 32 : 44} />}
        title={
          deed
            ? t(`challenges.${deed}`, { name, count: opponents.length })
            : format.list(opponents.map(format.name))
        }
        subtitle={format.game(sport, challenge.format)}
        trailing={
          status === 'pending' ? undefined : <Badge label={t(`challenges.status.${status}`)} />
        }
        onPress={onPress}
      />
      {note ? <Text>{`“${note}”`}</Text> : null}
      {status === 'pending' && (
        <>
          {theirs.length > 0 && <Text variant="caption">{t('challenges.pick')}</Text>}
          {theirs.map((moment) => (
            <Card
              key={moment.start}
              aria-label={`${t('challenges.accept', { moment: say(moment) })}, ${describeFreeCourts(t, moment.freeCourts)}`}
              aria-disabled={disabled}
              onPress={() => pick(moment.start)}
            >
              {row(moment)}
            </Card>
          ))}
          {theirs.length > 0 && ours.length > 0 && (
            <Text variant="caption">{t('challenges.youOffered')}</Text>
          )}
          {ours.map(row)}
          <OfflineNote action={accept} />
          <Row>
            <Button
              grow
              variant="plain"
              label={t(`challenges.${how}`)}
              disabled={disabled}
              onPress={askToClose}
            />
            {incoming && (
              <Button
                grow
                variant="plain"
                label={t('challenges.otherTimes')}
                disabled={disabled}
                onPress={offerOthers}
              />
            )}
          </Row>
        </>
      )}
    </Card>
  );
}
