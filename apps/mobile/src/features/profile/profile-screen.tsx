import type { Language } from '@clubmatch/domain/languages';
import { sports } from '@clubmatch/domain/sports';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserCog from 'lucide-react-native/icons/user-cog';
import { useTranslation } from 'react-i18next';
import { reloadShown } from '@/client/reload';
import { useMe } from '@/client/session';
import { setLanguage } from '@/i18n/language';
import { Avatar } from '@/ui/avatar';
import { Card, RowGroup } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Column, Row, useShare } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { useSignOut } from '@/ui/sign-out';
import { Text } from '@/ui/text';
import { ClubsRow, useCanSwitch } from '../accounts/clubs-screen';
import { AdminRow } from '../admin/admin-row';
import { CalendarRow } from '../calendar/calendar-rows';
import { ContactRow } from '../clubs/contact';
import { OwnDuos } from '../duos/own-duos';
import { OrganiserRow } from '../evenings/organiser-row';
import { PlayerRecord } from '../feed/player-record';
import { NotificationsRow } from '../notifications/notifications-row';
import { DirectMessagesSwitch } from '../chat/direct';
import { SafetySection } from '../safety/safety-section';
import { LanguageChoice } from '../members/language-choice';
import { useSaveLanguage } from '../members/queries';

export function ProfileScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const canSwitch = useCanSwitch();
  const share = useShare();
  const signOut = useSignOut();
  const saveLanguage = useSaveLanguage();
  const played = sports.filter((sport) => me.sports.some((mine) => mine.sport === sport));
  // The server words notifications, so the app only changes once it has heard.
  const changeLanguage = (language: Language) =>
    saveLanguage.attempt({ language }, () => setLanguage(language));

  return (
    <Screen
      tab
      title={t('tabs.profile')}
      action={
        <Chip
          icon={Pencil}
          label={t('app.edit')}
          aria-label={t('members.editProfile')}
          onPress={() => router.push('/profile/edit')}
        />
      }
      onRefresh={reloadShown}
    >
      <Card brand>
        <Row wrap gap="md">
          <Avatar person={me} size={72} />
          <Column gap="none" style={share}>
            <Text variant="title">{me.name}</Text>
            <Text color="muted">{me.club.name}</Text>
            <Text variant="tag" color="primary">
              {played.map((sport) => t(`sport.${sport}`)).join(' · ')}
            </Text>
          </Column>
        </Row>
      </Card>
      {canSwitch && (
        <RowGroup>
          <ClubsRow />
        </RowGroup>
      )}
      {me.isAdmin && <AdminRow />}
      <OrganiserRow />
      <PlayerRecord memberId={me.id} />
      <OwnDuos />
      <Section title={t('members.settings')}>
        <RowGroup>
          <ListRow
            icon={Clock}
            title={t('members.myTimes')}
            onPress={() => router.push('/availability')}
          />
          <NotificationsRow />
          <CalendarRow />
          <ListRow
            icon={Languages}
            title={t('members.language')}
            trailing={<LanguageChoice onChange={changeLanguage} />}
          />
        </RowGroup>
      </Section>
      <SafetySection>
        <DirectMessagesSwitch />
      </SafetySection>
      <Section title={t('members.clubAndAccount')}>
        <RowGroup>
          {!canSwitch && <ClubsRow />}
          <ContactRow />
          <ListRow
            icon={UserCog}
            title={t('accounts.account.title')}
            subtitle={t('accounts.account.hint')}
            onPress={() => router.push('/account')}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <ListRow
          icon={LogOut}
          title={t('members.signOut')}
          trailing={null}
          disabled={signOut.busy}
          onPress={signOut.run}
        />
        <ListRow
          danger
          icon={Trash2}
          title={t('accounts.deletion.title')}
          onPress={() => router.push('/account/delete')}
        />
      </RowGroup>
    </Screen>
  );
}
