import type { EveningPage } from '@clubmatch/contract/evenings';
import type { Pairing, Round } from '@clubmatch/contract/rounds';
import { sides } from '@clubmatch/domain/sports';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/ui/card';
import { ChipChoice } from '@/ui/chip';
import { Faces } from '@/ui/faces';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TimeLeft } from './own-court';
import { RoundTools } from './round-tools';
import { isThere } from './stages';
import { useScoreOf } from './unsent-scores';
import { useNames } from './words';

type Props = { evening: EveningPage; onScore: (pairing: Pairing) => void };

/** Every court of one round. It starts at the latest, so give it a key for each new one. */
export function Rounds({ evening, latest, onScore }: Props & { latest: Round }) {
  const { t } = useTranslation();
  const names = useNames(evening);
  const [number, choose] = useState(latest.number);
  const { rounds, status, mine } = evening;
  const round = rounds.find((each) => each.number === number) ?? latest;
  const isBeingPlayed = round === latest && status === 'open';
  return (
    <>
      <ChipChoice
        strip
        label={t('evenings.parts.rounds')}
        options={rounds
          .map((each) => ({ value: each.number, label: t('evenings.round', each) }))
          .reverse()}
        value={round.number}
        onChange={choose}
      />
      {isBeingPlayed && !isThere(mine) && (
        <Row>
          <TimeLeft round={round} />
        </Row>
      )}
      {round.pairings.map((pairing) => (
        <CourtCard key={pairing.id} evening={evening} pairing={pairing} onScore={onScore} />
      ))}
      {round.sittingOut.length > 0 && (
        <Text color="muted">
          {t('evenings.sittingOut', { names: names.team(round.sittingOut) })}
        </Text>
      )}
      {isBeingPlayed && <RoundTools evening={evening} round={round} />}
    </>
  );
}

function CourtCard({ evening, pairing, onScore }: Props & { pairing: Pairing }) {
  const { t } = useTranslation();
  const names = useNames(evening);
  const { score, isWaiting } = useScoreOf(pairing);
  return (
    <Card testID="court" onPress={pairing.mayScore ? () => onScore(pairing) : undefined}>
      <Row>
        <Text variant="tag" color="muted" grow>
          {names.court(pairing)}
        </Text>
        {pairing.mayScore && (
          <>
            <Icon glyph={Pencil} size={14} color="muted" />
            <Text variant="caption">{t('evenings.score')}</Text>
          </>
        )}
      </Row>
      {sides.map((side) => (
        <Row key={side}>
          <Faces players={pairing[side].map(names.person)} size={32} />
          <Text variant="label" grow>
            {names.team(pairing[side])}
          </Text>
          {score && (
            <Text variant="title" color={2 * score[side] < score.a + score.b ? 'muted' : 'text'}>
              {score[side]}
            </Text>
          )}
        </Row>
      ))}
      {isWaiting && <Text variant="caption">{t('offline.queued')}</Text>}
    </Card>
  );
}
