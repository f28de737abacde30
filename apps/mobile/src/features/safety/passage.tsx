import { Icon, type Glyph } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

type Props = { title: string; icon?: Glyph; note?: string; children: string };

/** One point on a page that is there to be read. */
export function Passage({ title, icon, note, children }: Props) {
  return (
    <Column gap="xs" style={{ paddingVertical: space.xs }}>
      <Row>
        {icon && <Icon glyph={icon} color="primary" />}
        <Text role="heading" aria-level={2} variant="heading" grow>
          {title}
        </Text>
      </Row>
      <Text color="muted">{children}</Text>
      {note ? (
        <Text variant="label" color="good">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
