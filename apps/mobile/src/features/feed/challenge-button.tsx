import type { Standing } from '@clubmatch/contract/ratings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { openCompose } from '../challenges/open-compose';

/** Their singles and duos that the member can take on, alone or with their own duo. */
export function possibleOpponents(theirs: Standing[], own: Standing[]): Standing[] {
  return theirs.filter(
    ({ sport, ranking, holderId }) =>
      ranking !== 'doubles' &&
      own.some((my) => my.sport === sport && my.ranking === ranking && my.holderId !== holderId),
  );
}

const formatOf = ({ ranking }: Standing) => (ranking === 'duo' ? 'doubles' : 'singles');

export function ChallengeButton(props: { opponents: Standing[]; rematch: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const label = t(props.rematch ? 'feed.rematch' : 'feed.challenge');
  const [first, ...others] = props.opponents;

  function compose(opponent: Standing) {
    setChoosing(false);
    openCompose({ sport: opponent.sport, format: formatOf(opponent), opponent: opponent.holderId });
  }

  return (
    <>
      <Button
        label={label}
        onPress={() => (first && others.length === 0 ? compose(first) : setChoosing(true))}
      />
      <Sheet title={label} open={choosing} onClose={() => setChoosing(false)}>
        {props.opponents.map((opponent) => (
          <ListRow
            key={opponent.sport + opponent.ranking}
            title={format.game(opponent.sport, formatOf(opponent))}
            subtitle={
              opponent.ranking === 'duo'
                ? format.list(opponent.players.map(format.name))
                : undefined
            }
            onPress={() => compose(opponent)}
          />
        ))}
      </Sheet>
    </>
  );
}
