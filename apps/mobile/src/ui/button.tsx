import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Count } from './badge';
import { lineWidth } from './fit';
import { Icon, type Glyph } from './icon';
import { Row, useShare } from './layout';
import { Press, type PressProps } from './press';
import { Text } from './text';
import {
  radius,
  space,
  touchTarget,
  typography,
  useColors,
  useTextScale,
  type ColorName,
} from './theme';

const looks = {
  primary: { fill: 'primary', edge: 'primary', text: 'onPrimary' },
  secondary: { fill: 'card', edge: 'line', text: 'text' },
  danger: { fill: 'dangerFill', edge: 'dangerFill', text: 'danger' },
  plain: { text: 'primary' },
} satisfies Record<string, Look>;

type Look = { fill?: ColorName; edge?: ColorName; text: ColorName };

type Props = Omit<PressProps, 'children'> & {
  label: string;
  variant?: keyof typeof looks;
  icon?: Glyph;
  busy?: boolean;
};

function useLook(variant: keyof typeof looks) {
  const colors = useColors();
  const { fill, edge, text }: Look = looks[variant];
  const surface = fill && edge && { backgroundColor: colors[fill], borderColor: colors[edge] };
  return { text, surface: surface && [surface, styles.edge], spinner: colors[text] };
}

/** An equal share of its row, or more where the label needs that to stay on one line. */
function useShareFor(label: string, icon?: Glyph) {
  const words = lineWidth(label, typography.body.fontSize * useTextScale());
  const needed = words + 2 * space.lg + (icon ? space.xl : 0);
  const insideCard = useWindowDimensions().width - 4 * space.lg;
  return { ...useShare(), minWidth: Math.min(needed, insideCard) };
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  grow,
  onPress,
  style,
  ...rest
}: Props & { grow?: boolean }) {
  const { text, surface, spinner } = useLook(variant);
  const share = useShareFor(label, icon);
  return (
    <Press
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...rest}
      style={[styles.button, surface ?? styles.plain, grow && share, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={spinner} />
      ) : (
        icon && <Icon glyph={icon} size={18} color={text} />
      )}
      <Text weight="semibold" color={text} center style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Press>
  );
}

/** Buttons that `grow`: side by side, or under each other where their words would break. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row wrap align="stretch">
      {children}
    </Row>
  );
}

export function IconButton({
  label,
  icon,
  variant = 'plain',
  count = 0,
  style,
  ...rest
}: Omit<Props, 'busy'> & { icon: Glyph; count?: number }) {
  const { text, surface } = useLook(variant);
  return (
    <Press
      aria-label={count > 0 ? `${label}, ${count}` : label}
      {...rest}
      style={[styles.round, surface, style]}
    >
      <Icon glyph={icon} size={22} color={surface ? text : 'text'} />
      <View style={styles.count}>
        <Count value={count} />
      </View>
    </Press>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  edge: { borderWidth: 1 },
  plain: { minHeight: touchTarget, minWidth: touchTarget, paddingHorizontal: space.xs },
  round: {
    width: touchTarget,
    height: touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { position: 'absolute', top: 0, right: 0 },
});
