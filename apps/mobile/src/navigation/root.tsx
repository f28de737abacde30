import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { keepCurrent } from '@/client/keep-current';
import { session, SessionContext } from '@/client/session';
import { useStore } from '@/client/store';
import { restoreDrafts } from '@/features/chat/drafts';
import { restoreLanguage } from '@/i18n/language';
import { useSplash } from '@/platform/splash';
import { versions } from '@/platform/versions';
import { Overlays } from '@/ui/overlays';
import { restoreSport } from '@/ui/sport-picker';
import { ScreenStack } from './screen-stack';

export function Root() {
  const current = useStore(session);
  const [hasLanguage, setHasLanguage] = useState(false);
  useEffect(() => {
    void restoreLanguage().finally(() => setHasLanguage(true));
    void restoreSport();
    void restoreDrafts();
    return keepCurrent();
  }, []);

  const ready = useSplash(current.status !== 'starting' && hasLanguage);
  useEffect(() => {
    if (ready) versions.keepForOffline();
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
