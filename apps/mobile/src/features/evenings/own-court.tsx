import type { EveningPage } from '@clubmatch/contract/evenings';
import type { Pairing, Round } from '@clubmatch/contract/rounds';
import { MINUTE } from '@clubmatch/domain/dates';
import { otherSide } from '@clubmatch/domain/sports';
import { playersIn, sideIn } from '@clubmatch/domain/teams';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/client/club-clock';
import { useMe } from '@/client/session';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { isThere } from './stages';
import { useScoreOf } from './unsent-scores';
import { useNames } from './words';

export function TimeLeft({ round: { endsAt } }: { round: Round }) {
  const { t } = useTranslation();
  const now = useNow();
  if (!endsAt) return null;
  // The clock that ticks here can be half a minute behind.
  const count = Math.ceil((Date.parse(endsAt) - now) / MINUTE - 0.5);
  return (
    <Badge
      tone="accent"
      label={count > 0 ? t('evenings.minutesLeft', { count }) : t('evenings.timeIsUp')}
    />
  );
}

type Props = { evening: EveningPage; round: Round; onScore: (pairing: Pairing) => void };

/** Where the member plays in the round that is on. Nothing for somebody who is not there. */
export function OwnCourt({ evening, round, onScore }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const names = useNames(evening);
  const pairing = round.pairings.find((each) => playersIn(each).includes(me.id));
  if (!pairing && !isThere(evening.mine)) return null;
  const without = round.sittingOut.includes(me.id) ? 'youSitOut' : 'youPlayNext';
  return (
    <Card brand testID="own-court">
      <Row wrap justify="space-between">
        <Text variant="label" color="muted">
          {t('evenings.round', { number: round.number })}
        </Text>
        <TimeLeft round={round} />
      </Row>
      <Text role="status" variant={pairing ? 'display' : 'title'}>
        {pairing ? names.court(pairing) : t(`evenings.${without}`)}
      </Text>
      {pairing && <OwnMatch evening={evening} pairing={pairing} onScore={onScore} />}
    </Card>
  );
}

function OwnMatch({ evening, pairing, onScore }: Omit<Props, 'round'> & { pairing: Pairing }) {
  const { t } = useTranslation();
  const me = useMe();
  const names = useNames(evening);
  const { score, isWaiting } = useScoreOf(pairing);
  const side = sideIn(pairing, me.id);
  const partner = names.team(pairing[side].filter((id) => id !== me.id));
  const opponents = names.team(pairing[otherSide(side)]);
  const scored = score && `${score[side]}–${score[otherSide(side)]}`;
  return (
    <>
      <Text variant="heading">
        {t(partner ? 'evenings.withAgainst' : 'evenings.against', { partner, opponents })}
      </Text>
      {isWaiting && <Text variant="caption">{t('offline.queued')}</Text>}
      {pairing.mayScore ? (
        <Button
          variant={scored || evening.style === 'toss' ? 'secondary' : 'primary'}
          label={scored ? t('evenings.changeScore', { score: scored }) : t('evenings.enterScore')}
          onPress={() => onScore(pairing)}
        />
      ) : (
        scored && <Text variant="title">{scored}</Text>
      )}
    </>
  );
}
