import type { Person } from '@clubmatch/contract/fields';
import type { Suggestion, WhenEmpty } from '@clubmatch/contract/find';
import type { Sport } from '@clubmatch/domain/sports';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { newId } from '@/client/new-id';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { toast } from '@/ui/toast';
import { useAddBlock } from './queries';
import type { Search } from './search';

type Props = {
  search: Search;
  /** What the search was for. */
  wanted: 'opponents' | 'fours' | 'duos' | 'partners';
  found: WhenEmpty | undefined;
  partner?: Person;
};

/** Reasons that a change to the member's own times does nothing about. */
const BEYOND_OWN_TIMES = ['too_few', 'others_have_no_times', 'too_late'];

/** Says why a search found nobody, and offers only the ways on that can help. */
export function NobodyFound({ search: { sport, lookFurther }, wanted, found, partner }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!found?.reason) return null;
  const { suggestion, reason } = found;
  const { kind } = reason;
  const title =
    kind === 'too_few' || kind === 'no_overlap'
      ? t(`find.reasons.${kind}.${wanted}`)
      : t(`find.reasons.${kind}`, {
          until: reason.until && format.day(reason.until),
          name: partner && format.name(partner),
        });
  const nobodyToFind = kind === 'too_few' || kind === 'others_have_no_times';
  const needsBoth = partner && kind === 'no_overlap';
  return (
    <Column>
      <Card>
        <ListRow
          prominent
          icon={nobodyToFind ? Users : Clock}
          title={title}
          subtitle={needsBoth ? t('find.bothFree', { name: format.name(partner) }) : undefined}
        />
      </Card>
      {suggestion && <SuggestedBlock sport={sport} suggestion={suggestion} />}
      {!BEYOND_OWN_TIMES.includes(kind) && (
        <Button
          variant={suggestion ? 'secondary' : 'primary'}
          label={t(kind === 'no_times' ? 'find.setTimes' : 'find.changeTimes')}
          onPress={() => router.push('/availability')}
        />
      )}
      {lookFurther && !nobodyToFind && kind !== 'no_times' && (
        <Button
          variant={kind === 'too_late' ? 'primary' : 'plain'}
          label={t('find.lookFurther')}
          onPress={lookFurther}
        />
      )}
    </Column>
  );
}

function SuggestedBlock({
  sport,
  suggestion: { games, ...block },
}: {
  sport: Sport;
  suggestion: Suggestion;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const add = useAddBlock();
  const hours = `${format.weekday(block.weekday)} ${block.from}–${block.to}`;
  const save = () =>
    add.attempt({ id: newId(), sport, added: [block], removed: [] }, () =>
      toast(t('find.blockAdded', { hours })),
    );
  return (
    <Card brand>
      <ListRow prominent title={hours} subtitle={t('find.wouldOpen', { count: games })} />
      <Button
        icon={Plus}
        label={t('find.addBlock')}
        busy={add.busy}
        disabled={add.blocked}
        onPress={save}
      />
    </Card>
  );
}
