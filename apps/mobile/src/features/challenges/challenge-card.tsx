import type { Challenge } from '@clubmatch/contract/challenges';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/client/club-clock';
import { useFormat } from '@/i18n/format';
import { Button, ButtonRow } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { FaceLinks, Faces } from '@/ui/faces';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { CourtBadge, UnknownCourts, describeFreeCourts } from '../courts/court-badge';
import { useDisciplineLine } from '../plans/discipline-line';
import { useTeamName } from '../plans/team-name';
import { openCompose } from './open-compose';
import { useAccept, useClose } from './queries';
import { asOf } from './as-of';

type Offered = Challenge['ownMoments'][number];

type Props = { challenge: Challenge; onOpen?: () => void };

/** The same in the Agenda and on its own screen: one tap on a moment accepts it, and opens the match. */
export function ChallengeCard({ challenge: saved, onOpen }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const challenge = asOf(saved, useNow());
  const { status, incoming, opponents, note, theirMoments } = challenge;
  const name = useTeamName()(opponents);
  const disciplineLine = useDisciplineLine();
  const pending = status === 'pending';
  const asks = pending && (incoming ? 'challengesYou' : theirMoments.length > 0 && 'suggests');
  return (
    <Card>
      <ListRow
        prominent
        leading={
          onOpen ? <Faces players={opponents} size={44} /> : <FaceLinks players={opponents} />
        }
        title={
          asks
            ? t(`challenges.${asks}`, { name, count: opponents.length })
            : format.list(opponents.map(format.name))
        }
        subtitle={disciplineLine(challenge)}
        onPress={onOpen}
      />
      {note ? <Text>{`“${note}”`}</Text> : null}
      {pending && <Answers challenge={challenge} onOpen={onOpen} />}
    </Card>
  );
}

function Answers({ challenge, onOpen }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { outline } = useColors();
  const { id, sport, actions, opponentId, ownMoments: ours } = challenge;
  const theirs = actions.includes('accept') ? challenge.theirMoments : [];
  const noneLeft = theirs.length + ours.length === 0;
  const how = actions.includes('decline') ? 'decline' : 'withdraw';
  const [accept, close] = [useAccept(), useClose(how)];
  const disabled = accept.blocked || accept.busy || close.busy;

  async function askToClose() {
    const words = { title: t(`challenges.${how}Title`), confirmLabel: t(`challenges.${how}`) };
    if (await confirm({ ...words, cancelLabel: t('matches.keep'), danger: true }))
      await close.attempt({ id });
  }
  // On the challenge's own screen the match takes its place, so that Back leads past it.
  const openMatch = (matchId: string) => router[onOpen ? 'push' : 'replace'](`/match/${matchId}`);
  const pick = (start: string) =>
    disabled || accept.attempt({ id, start }, ({ matchId }) => openMatch(matchId));
  const offerOthers = () =>
    openCompose({ sport, format: challenge.format, opponent: opponentId, answering: id });

  return (
    <>
      {theirs.length > 0 && !accept.blocked && (
        <Text variant="caption">{t('challenges.pick')}</Text>
      )}
      {noneLeft && <Text variant="caption">{t('challenges.noneLeft')}</Text>}
      <UnknownCourts times={[...theirs, ...ours]} />
      {theirs.map((moment) => (
        <Card
          key={moment.start}
          aria-label={`${t('challenges.accept', { moment: format.span(moment) })}, ${describeFreeCourts(t, moment.freeCourts)}`}
          aria-disabled={disabled}
          style={!disabled && { borderColor: outline }}
          onPress={() => pick(moment.start)}
        >
          <MomentRow moment={moment} />
        </Card>
      ))}
      {theirs.length > 0 && ours.length > 0 && (
        <Text variant="caption">{t('challenges.youOffered')}</Text>
      )}
      {ours.map((moment) => (
        <MomentRow key={moment.start} moment={moment} />
      ))}
      {theirs.length > 0 && <OfflineNote action={accept} />}
      <ButtonRow>
        {actions.includes(how) && (
          <Button
            grow
            variant="plain"
            label={t(`challenges.${how}`)}
            disabled={disabled}
            onPress={askToClose}
          />
        )}
        {actions.includes('counter') && (
          <Button
            grow
            variant={noneLeft ? 'secondary' : 'plain'}
            label={t('challenges.otherTimes')}
            disabled={disabled}
            onPress={offerOthers}
          />
        )}
      </ButtonRow>
    </>
  );
}

function MomentRow({ moment }: { moment: Offered }) {
  const format = useFormat();
  return (
    <Row wrap justify="space-between" style={{ rowGap: 2 }}>
      <Text variant="label">{format.span(moment)}</Text>
      <CourtBadge inList free={moment.freeCourts} />
    </Row>
  );
}
