import type { EveningPage } from '@clubmatch/contract/evenings';
import type { Pairing } from '@clubmatch/contract/rounds';
import { type CourtScore, MAX_SCORE, fitsTotal, isScoredInGames } from '@clubmatch/domain/evenings';
import { type Side, otherSide } from '@clubmatch/domain/sports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '@/client/new-id';
import { useMe } from '@/client/session';
import { describeFailure } from '@/i18n/failures';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { FieldRow } from '@/ui/field';
import { OfflineNote } from '@/ui/offline-banner';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { useEnterScore } from './queries';
import { useScoreOf } from './unsent-scores';
import { useNames } from './words';

type Props = { evening: EveningPage; pairing: Pairing; onClose: () => void };

export function ScoreSheet({ evening, pairing, onClose }: Props) {
  const { t } = useTranslation();
  const names = useNames(evening);
  const enter = useEnterScore();
  const { score: known } = useScoreOf(pairing);
  const [replaces, setReplaces] = useState(known);
  const [typed, setTyped] = useState({ a: String(known?.a ?? ''), b: String(known?.b ?? '') });
  const [failure, setFailure] = useState<string>();
  const { pointsTotal: total } = evening;
  const first = pairing.b.includes(useMe().id) ? 'b' : 'a';
  const score = typed.a && typed.b ? { a: Number(typed.a), b: Number(typed.b) } : null;
  const unit = isScoredInGames(evening.sport, evening.style) ? 'inGames' : 'inPoints';

  /** When a round is played to a total, typing one team's points fills in the other's. */
  function type(side: Side, text: string) {
    const digits = text.replace(/\D/g, '');
    const rest = total !== null && digits && Number(digits) <= total && total - Number(digits);
    setFailure(undefined);
    setTyped({
      ...typed,
      [side]: digits,
      ...(typeof rest === 'number' && { [otherSide(side)]: String(rest) }),
    });
  }

  async function save(entered: CourtScore | null) {
    if (entered && !fitsTotal(entered, evening))
      return setFailure(t('evenings.refusals.score_not_total', { total }));
    const entryId = newId();
    const input = { id: evening.id, entryId, pairingId: pairing.id, score: entered, replaces };
    await enter.run(entryId, input).then(onClose, (error) => setFailure(describeFailure(error)));
  }

  // Somebody else on the court may enter it while this sheet is open.
  const enteredMeanwhile =
    known && (known.a !== replaces?.a || known.b !== replaces.b) && !enter.busy;
  const say = (each: CourtScore) => `${each[first]}–${each[otherSide(first)]}`;
  return (
    <Sheet
      title={names.court(pairing)}
      onClose={onClose}
      footer={
        <>
          {enteredMeanwhile && (
            <Banner
              message={t('evenings.enteredMeanwhile', { score: say(known) })}
              action={{ label: t('evenings.replaceScore'), onPress: () => setReplaces(known) }}
            />
          )}
          {failure && !enteredMeanwhile && <Banner tone="danger" message={failure} />}
          <OfflineNote action={enter} />
          <Button
            label={score ? t('evenings.saveScore', { score: say(score) }) : t('app.save')}
            busy={enter.busy}
            disabled={!score || Boolean(enteredMeanwhile)}
            onPress={() => save(score)}
          />
        </>
      }
    >
      <FieldRow>
        {([first, otherSide(first)] as const).map((side) => (
          <TextField
            key={side}
            grow
            kind="digits"
            selectTextOnFocus
            autoFocus={side === first}
            maxLength={String(MAX_SCORE).length}
            label={names.team(pairing[side])}
            value={typed[side]}
            onChangeText={(text) => type(side, text)}
            onSubmitEditing={() => score && !enteredMeanwhile && save(score)}
          />
        ))}
      </FieldRow>
      <Text variant="caption">
        {total === null ? t(`evenings.${unit}`) : t('evenings.toTotal', { total })}
      </Text>
      {known && evening.actions.includes('organise') && (
        <Button variant="plain" label={t('evenings.clearScore')} onPress={() => save(null)} />
      )}
    </Sheet>
  );
}
