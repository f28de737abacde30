import type { Pairing } from '@clubmatch/contract/rounds';
import { useTranslation } from 'react-i18next';
import { outbox } from '@/client/outbox';
import { describeRefusal } from '@/i18n/failures';
import { Banner } from '@/ui/banner';
import { useUnsentScores } from './queries';

/** A court's score as this device knows it: one that waits in the outbox comes first. */
export function useScoreOf({ id, score }: Pairing) {
  const waiting = useUnsentScores()
    .filter(({ input, refusal }) => input.pairingId === id && !refusal)
    .at(-1);
  return { score: waiting ? waiting.input.score : score, isWaiting: Boolean(waiting) };
}

/** Scores that were entered without a signal, and that the server refused afterwards. */
export function RefusedScores({ eveningId }: { eveningId?: string }) {
  const { t } = useTranslation();
  return useUnsentScores().map(({ id, input, refusal }) => {
    if (!refusal || (eveningId && input.id !== eveningId)) return null;
    const score = input.score ? `${input.score.a}–${input.score.b}` : '–';
    return (
      <Banner
        key={id}
        tone="danger"
        message={t('results.notSent', { score, why: describeRefusal(refusal) })}
        action={{ label: t('app.remove'), onPress: () => outbox.discard(id) }}
      />
    );
  });
}
