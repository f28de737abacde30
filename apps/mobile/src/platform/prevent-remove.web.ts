import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type * as Phone from './prevent-remove';

/** The router's own hook also warns a phone's native stack, for which it draws a form twice as it opens. */
export const usePreventRemove: typeof Phone.usePreventRemove = (prevent, onPrevented) => {
  const navigation = useNavigation();
  const tell = useEffectEvent(onPrevented);
  useEffect(() => {
    if (!prevent) return;
    return navigation.addListener('beforeRemove', (event) => {
      event.preventDefault();
      tell(event);
    });
  }, [navigation, prevent]);
};
