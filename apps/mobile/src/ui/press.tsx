import type { KeyboardEvent } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export type PressProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
};

/** The base of everything that can be tapped: it has a role and shows that it was pressed. */
export function Press({ role = 'button', style, onPress, disabled, ...rest }: PressProps) {
  // Browsers operate a checkbox, radio or switch with the space bar; react-native-web only buttons.
  const keyboard = role !== 'button' && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => void onPress?.()}
      {...keyboard}
      {...rest}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, disabled && { opacity: 0.45 }]}
    />
  );
}
