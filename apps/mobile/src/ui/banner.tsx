import { StyleSheet } from 'react-native';
import { tones, type Tone } from './badge';
import { Icon, type Glyph } from './icon';
import { Row } from './layout';
import { Press } from './press';
import { Text } from './text';
import { radius, space, touchTarget, useColors, useTextScale } from './theme';

export type Action = { label: string; onPress: () => unknown };

type Props = { message: string; tone?: Tone; icon?: Glyph; action?: Action };

export function Banner({ message, tone = 'caution', icon, action }: Props) {
  const colors = useColors();
  const { fill, text } = tones[tone];
  const flexBasis = 130 * useTextScale();
  return (
    <Row
      wrap
      justify="flex-end"
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <Row style={[styles.message, { flexBasis }]}>
        {icon && <Icon glyph={icon} size={16} color={text} />}
        <Text variant="tag" color={text} grow>
          {message}
        </Text>
      </Row>
      {action && (
        <Press onPress={action.onPress} style={styles.action}>
          <Text variant="tag" color={text} style={styles.link}>
            {action.label}
          </Text>
        </Press>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, borderRadius: radius.badge + 2, rowGap: 0 },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: space.sm },
  action: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  link: { textDecorationLine: 'underline' },
});
