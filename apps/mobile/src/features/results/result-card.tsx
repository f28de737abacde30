import type { Result } from '@clubmatch/contract/results';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { Faces } from '@/ui/faces';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { MatchHeading } from './match-heading';
import { ResultActions } from './result-actions';
import { opponentsOf, stageOf } from './viewpoint';
import { useResultWords } from './words';

/** An open result in the Agenda. */
export function ResultCard({ result }: { result: Result }) {
  const { t } = useTranslation();
  const me = useMe();
  const words = useResultWords();
  const { match, report, dispute } = result;
  const stage = stageOf(result, me.id);
  const against = t('results.against', { name: words.opponents(match) });
  const title = report && !dispute ? words.outcome(match, report.score) : against;

  return (
    <Card testID="result-card">
      <MatchHeading match={match} />
      <ListRow
        prominent
        leading={<Faces players={opponentsOf(match, me.id)} size={44} />}
        title={title}
        subtitle={words.state(result)}
        onPress={() => router.push(`/match/${match.id}`)}
      />
      {(dispute || stage !== 'waiting') && (
        <ResultActions result={result} withVersions={dispute !== null} />
      )}
    </Card>
  );
}
