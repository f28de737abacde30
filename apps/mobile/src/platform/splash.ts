import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import * as fontFiles from './font-files';

// Left alone it goes before the session and the fonts are there, and shows a blank screen.
void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the app has started and can be drawn, and then returns true. */
export function useSplash(started: boolean) {
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles });
  const ready = started && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return ready;
}
