import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { keepCurrent } from '@/client/keep-current';
import { session, SessionContext } from '@/client/session';
import { useStore } from '@/client/store';
import { restoreDrafts } from '@/features/chat/drafts';
import { restoreLanguage } from '@/i18n/language';
import { Overlays } from '@/ui/overlays';
import { restoreSport } from '@/ui/sport-picker';
import { ScreenStack } from './screen-stack';

// Left alone it goes before the session and the fonts are there, and shows a blank screen.
void SplashScreen.preventAutoHideAsync();

export function Root() {
  const current = useStore(session);
  const [fontsLoaded, fontError] = useFonts({
    Figtree_400Regular,
    Figtree_600SemiBold,
    Figtree_800ExtraBold,
  });
  useEffect(() => {
    void restoreLanguage();
    void restoreSport();
    void restoreDrafts();
    return keepCurrent();
  }, []);

  const ready = current.status !== 'starting' && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <SessionContext value={current}>
      <StatusBar style="auto" />
      <ScreenStack />
      <Overlays root />
    </SessionContext>
  );
}
