import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { confirm } from './confirm';

/** Asks before Back throws away what was typed. Moving on after a save is not held up. */
export function useLeaveGuard(unsaved: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (action.type !== 'GO_BACK' && action.type !== 'POP') return navigation.dispatch(action);
    void confirm({
      title: t('app.leaveTitle'),
      message: t('app.leaveMessage'),
      confirmLabel: t('app.leave'),
      cancelLabel: t('app.stay'),
      danger: true,
    }).then((leave) => leave && navigation.dispatch(action));
  });
}
