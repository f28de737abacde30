import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Layer } from './layer';
import { OnBrand, radius, space, useColors, useIsWide } from './theme';

type Props = { label: string; onClose: () => void; centered?: boolean; children: ReactNode };

/** Rises from the bottom of a phone, and floats in the middle of a wide screen. */
export function ModalSurface(props: Props) {
  return (
    <Layer label={props.label} onClose={props.onClose}>
      <OnBrand value={false}>
        <Surface {...props} />
      </OnBrand>
    </Layer>
  );
}

function Surface({ onClose, centered, children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const floating = useIsWide() || centered;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.scrim,
        { backgroundColor: colors.scrim, paddingTop: insets.top + space.xl },
        floating && styles.middle,
      ]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.surface,
          { backgroundColor: colors.background, borderColor: colors.line },
          floating
            ? styles.floating
            : {
                paddingBottom: insets.bottom,
                paddingLeft: insets.left,
                paddingRight: insets.right,
              },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const corner = radius.card + 6;

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  middle: { justifyContent: 'center', paddingHorizontal: space.xl },
  surface: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: corner,
    borderTopRightRadius: corner,
  },
  floating: { maxWidth: 480, borderRadius: corner, borderWidth: 1, marginBottom: space.xl },
});
