import { StyleSheet } from 'react-native';
import { tones, type Tone } from './badge';
import { Icon, type Glyph } from './icon';
import { Row } from './layout';
import { Press } from './press';
import { Text } from './text';
import { radius, space, touchTarget, useColors } from './theme';

export type Action = { label: string; onPress: () => unknown };

type Props = { message: string; tone?: Tone; icon?: Glyph; action?: Action };

export function Banner({ message, tone = 'caution', icon, action }: Props) {
  const colors = useColors();
  const { fill, text } = tones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      {icon && <Icon glyph={icon} size={16} color={text} />}
      <Text variant="tag" color={text} grow style={styles.message}>
        {message}
      </Text>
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
  banner: { paddingHorizontal: space.md, borderRadius: radius.badge + 2 },
  message: { paddingVertical: space.sm },
  action: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    maxWidth: '45%',
    justifyContent: 'center',
  },
  link: { textDecorationLine: 'underline' },
});
