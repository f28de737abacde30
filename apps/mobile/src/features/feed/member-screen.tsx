import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { reloadShown } from '@/client/reload';
import { useMe } from '@/client/session';
import { useStandings } from '@/features/ratings/queries';
import { SafetyButton } from '@/features/safety/safety-menu';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { Column, Row, useShare } from '@/ui/layout';
import { goBack, Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { ChallengeButton, possibleOpponents } from './challenge-button';
import { PlayerRecord } from './player-record';
import { useHeadToHead } from './queries';

export function MemberScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const share = useShare();
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useStandings(id);
  const own = useStandings(me.id).data?.standings ?? [];
  const meetings = useHeadToHead(id).data?.items;
  const opponents = possibleOpponents(record.data?.standings ?? [], own);

  return (
    <Screen
      title={record.data ? format.name(record.data.member) : t('tabs.profile')}
      back="/ranking"
      action={
        record.data &&
        id !== me.id && (
          <SafetyButton
            onTheirPage
            people={[record.data.member]}
            onBlocked={() => goBack('/ranking')}
          />
        )
      }
      onRefresh={reloadShown}
      footer={
        opponents.length > 0 && (
          <ChallengeButton opponents={opponents} rematch={Boolean(meetings?.length)} />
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
              </Card>
            )}
            <PlayerRecord memberId={id} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
