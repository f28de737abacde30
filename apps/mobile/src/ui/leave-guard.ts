import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { i18n } from '@/i18n/language';
import { useBrowserBack, useUnloadWarning } from '@/platform/browser-exits';
import { usePreventRemove } from '@/platform/prevent-remove';
import { confirm } from './confirm';

/** Leaves a form, after a question if that would throw away what was typed. */
export function leaveForm(unsaved: boolean, leave: () => void) {
  if (!unsaved) return leave();
  void confirm({
    title: i18n.t('app.leaveTitle'),
    message: i18n.t('app.leaveMessage'),
    confirmLabel: i18n.t('app.leave'),
    cancelLabel: i18n.t('app.stay'),
    danger: true,
  }).then((sure) => sure && leave());
}

let unsavedOnScreen = 0;

export const hasUnsavedForm = () => unsavedOnScreen > 0;

/** Asks before any Back or a reload throws away what was typed. Moving on after a save is not held up. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data: { action } }) =>
    leaveForm(action.type === 'GO_BACK' || action.type === 'POP', () =>
      navigation.dispatch(action),
    ),
  );
  const onScreen = useIsFocused() && unsaved;
  useBrowserBack(onScreen, (goOn) => leaveForm(true, goOn));
  useUnloadWarning(unsaved);
  useEffect(() => {
    if (!onScreen) return;
    unsavedOnScreen++;
    return () => void unsavedOnScreen--;
  }, [onScreen]);
}
