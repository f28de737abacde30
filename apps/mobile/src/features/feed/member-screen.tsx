import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { reloadShown } from '@/client/reload';
import { useMe } from '@/client/session';
import { useStandings } from '@/features/ratings/queries';
import { SafetyButton } from '@/features/safety/safety-menu';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { goBack } from '@/ui/back';
import { ButtonRow } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row, useShare } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { MessageButton } from '../chat/direct';
import { FavouriteButton } from '../clubmates/favourite-button';
import { useClubmate } from '../clubmates/queries';
import { PlayButton } from './play-button';
import { PlayerRecord } from './player-record';
import { useHeadToHead } from './queries';

export function MemberScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const share = useShare();
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useStandings(id);
  const page = useClubmate(id === me.id ? undefined : id).data;
  const meetings = useHeadToHead(id).data?.items;

  return (
    <Screen
      title={record.data ? format.name(record.data.member) : t('tabs.profile')}
      back="/ranking"
      action={
        record.data &&
        id !== me.id && (
          <SafetyButton onTheirPage people={[record.data.member]} onBlocked={goBack} />
        )
      }
      onRefresh={reloadShown}
      footer={
        page &&
        (page.canMessage || page.sports.length > 0) && (
          <ButtonRow>
            {page.canMessage && <MessageButton memberId={id} />}
            <PlayButton page={page} />
          </ButtonRow>
        )
      }
    >
      <Loaded query={record}>
        {({ member }) => (
          <>
            {id !== me.id && (
              <Card brand>
                <Row wrap gap="md">
                  <Avatar person={member} size={64} />
                  <Column gap="none" style={share}>
                    <Text variant="caption">{t('feed.headToHead')}</Text>
                    {meetings?.length === 0 && <Text variant="heading">{t('feed.neverMet')}</Text>}
                    {meetings?.map(({ sport, won, lost, drawn }) => (
                      <Text key={sport} variant="heading">
                        {t(won === lost ? 'feed.level' : won > lost ? 'feed.lead' : 'feed.trail', {
                          sport: t(`sport.${sport}`),
                          won,
                          lost,
                        })}
                        {drawn > 0 && `, ${t('feed.drawn', { count: drawn })}`}
                      </Text>
                    ))}
                  </Column>
                </Row>
                {page && (
                  <Row>
                    <FavouriteButton id={id} favourite={page.favourite} />
                  </Row>
                )}
              </Card>
            )}
            <PlayerRecord memberId={id} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
