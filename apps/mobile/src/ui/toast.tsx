import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from '@/client/store';
import { Text } from './text';
import { radius, space, useColors } from './theme';

const shown = createStore<{ message: string; tone: 'good' | 'danger' } | null>(null);

/** Says briefly that something worked, or why it did not. */
export function toast(message: string, tone: 'good' | 'danger' = 'good') {
  // The keyboard would cover it.
  if (tone === 'danger') Keyboard.dismiss();
  shown.set({ message, tone });
  AccessibilityInfo.announceForAccessibility(message);
}

export const dismissToast = () => shown.set(null);

/** It floats above the tab bar or, in a sheet, above the sheet's buttons. */
export function Toast({ inSheet }: { inSheet: boolean }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const current = useStore(shown);
  useEffect(() => {
    if (!current) return;
    const timer = setTimeout(dismissToast, current.tone === 'danger' ? 7000 : 3500);
    return () => clearTimeout(timer);
  }, [current]);

  const fill = current?.tone === 'danger' ? colors.danger : colors.text;
  const bottom = inSheet ? space.sm : insets.bottom + 88;
  return (
    <View role="status" style={[styles.place, { bottom }]}>
      {current && (
        <View style={[styles.toast, { backgroundColor: fill }]}>
          <Text variant="label" color="background">
            {current.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.button,
  },
});
