import type { PlayedMatch } from '@clubmatch/contract/results';
import { useFormat } from '@/i18n/format';
import { Text } from '@/ui/text';

/** Tennis singles · yesterday 10:00 */
export function MatchHeading({ match }: { match: PlayedMatch }) {
  const format = useFormat();
  return (
    <Text variant="caption">
      {format.discipline(match.sport, match.format)} · {format.dayAndTime(match.start)}
    </Text>
  );
}
