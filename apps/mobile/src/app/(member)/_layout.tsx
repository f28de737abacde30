import { PushLink } from '@/features/notifications/push-link';
import { SeenOnScreen } from '@/features/notifications/seen';
import { MemberGate } from '@/navigation/gates';
import { ScreenStack } from '@/navigation/screen-stack';

/** A screen opened from a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  return (
    <MemberGate>
      <ScreenStack />
      <PushLink />
      <SeenOnScreen />
    </MemberGate>
  );
}
