import type { Sport } from '@clubmatch/domain/sports';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { Button } from '@/ui/button';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SportPicker, useSport } from '@/ui/sport-picker';
import { EmptyState } from '@/ui/states';
import { useDuos } from '../duos/queries';
import { useStandings } from '../ratings/queries';
import { AwaitingConsentScreen, useAwaitsConsent } from '../safety/awaiting-consent';
import { ClubmatePost, OwnPost } from './post-card';
import { PostSheet } from './post-sheet';
import { useBoard } from './queries';

function Board({ sport }: { sport: Sport }) {
  const { t } = useTranslation();
  const query = useBoard(sport);
  const hasDuo = useDuos().data?.duos.some((duo) => duo.sport === sport);
  const ownLevel = useStandings(useMe().id).data?.standings.find(
    (each) => each.sport === sport && each.ranking === 'doubles',
  )?.level;
  const [editing, setEditing] = useState(false);
  const own = query.data?.own;
  const edit = () => setEditing(true);

  return (
    <>
      <List
        query={query}
        items={query.items}
        keyOf={({ id }) => id}
        header={
          <>
            {own && !hasDuo && <OwnPost post={own} sport={sport} onEdit={edit} />}
            {own === null && !hasDuo && (
              <Button icon={Plus} label={t('partners.place')} onPress={edit} />
            )}
            {Boolean(query.items?.length) && <Section title={t('partners.looking')} />}
          </>
        }
        renderItem={(post) => <ClubmatePost post={post} sport={sport} />}
        empty={
          <EmptyState
            icon={Users}
            title={t('partners.empty')}
            message={t(hasDuo ? 'partners.haveDuo' : 'partners.emptyHint')}
          />
        }
      />
      {editing && (
        <PostSheet sport={sport} post={own} ownLevel={ownLevel} onClose={() => setEditing(false)} />
      )}
    </>
  );
}

export function PartnersScreen() {
  const { t } = useTranslation();
  const picker = useSport();
  if (useAwaitsConsent()) return <AwaitingConsentScreen title={t('partners.title')} back="/find" />;
  return (
    <Screen
      scroll={false}
      title={t('partners.title')}
      back="/find"
      header={<SportPicker {...picker} />}
    >
      <Board sport={picker.value} />
    </Screen>
  );
}
