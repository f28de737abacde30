import type { Suggestion } from '@clubmatch/contract/find';
import type { Sport } from '@clubmatch/domain/sports';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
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
  title: string;
  message?: string;
  suggestion: Suggestion | null | undefined;
  /** One more way on. */
  children?: ReactNode;
};

export function NobodyFound({
  search: { sport, lookFurther },
  title,
  message,
  suggestion,
  children,
}: Props) {
  const { t } = useTranslation();
  return (
    <Column>
      <Card>
        <ListRow prominent icon={Clock} title={title} subtitle={message} />
      </Card>
      {suggestion && <SuggestedBlock sport={sport} suggestion={suggestion} />}
      <Button
        variant={suggestion ? 'secondary' : 'primary'}
        label={t('find.changeTimes')}
        onPress={() => router.push('/availability')}
      />
      {children}
      {lookFurther && (
        <Button variant="plain" label={t('find.lookFurther')} onPress={lookFurther} />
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
