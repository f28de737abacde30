import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/client/session';
import { useStore } from '@/client/store';
import { describeRefusal } from '@/i18n/failures';
import { setLanguage } from '@/i18n/language';
import { Banner } from '@/ui/banner';
import { Button, ButtonRow } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { LanguageChoice } from '../members/language-choice';
import { PageLinks } from '../safety/page-links';
import { DemoCard } from './demo-card';
import { Hero } from './hero';
import { useClubOfGame, useDemoGuide } from './queries';
import { wantedLink } from './wanted-link';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const guide = useDemoGuide();
  const gameId = /^\/game\/([\da-f-]{36})/.exec(useStore(wantedLink) ?? '')?.[1];
  const club = useClubOfGame(gameId).data?.clubName;
  const { reason, values } = session.status === 'signedOut' ? session : {};

  return (
    <Screen
      title="Clubmatch"
      back={false}
      action={<LanguageChoice onChange={setLanguage} />}
      footer={
        <>
          <ButtonRow>
            <Button
              grow
              variant="secondary"
              label={t('accounts.signIn.title')}
              onPress={() => router.push('/sign-in')}
            />
            <Button
              grow
              label={t('accounts.register.title')}
              onPress={() => router.push('/register')}
            />
          </ButtonRow>
          <Button
            variant="plain"
            label={t('clubs.interest.title')}
            onPress={() => router.push('/interest')}
          />
        </>
      }
    >
      {reason && reason !== 'left' ? (
        <Banner message={describeRefusal({ code: reason, values })} />
      ) : null}
      {club ? <Banner tone="good" message={t('accounts.welcome.sharedGame', { club })} /> : null}
      <Hero />
      {guide ? <DemoCard guide={guide} /> : null}
      <PageLinks />
    </Screen>
  );
}
