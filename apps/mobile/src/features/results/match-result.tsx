import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useResult } from './queries';
import { ResultActions } from './result-actions';
import { useResultWords } from './words';

/** The result in Match detail. It shows nothing until a score is reported. */
export function MatchResult({ matchId }: { matchId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useResultWords();
  const result = useResult(matchId).data;
  if (!result?.report) return null;

  return (
    <Card testID="match-result">
      <Text role="heading" aria-level={2} variant="label">
        {words.state(result)}
      </Text>
      <ResultActions result={result} withVersions />
      {result.changes.map(({ ranking, change, rating }) => (
        <Row key={ranking}>
          <Text variant="caption" grow>
            {t(`results.ratingIn.${ranking}`, { rating: format.number(rating) })}
          </Text>
          <Badge tone={change > 0 ? 'good' : 'neutral'} label={format.signed(change)} />
        </Row>
      ))}
    </Card>
  );
}
