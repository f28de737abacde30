import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './text';
import { space } from './theme';

type Props = { title: string; aside?: ReactNode; children?: ReactNode };

/** A quiet heading, with whatever belongs under it. */
export function Section({ title, aside, children }: Props) {
  return (
    <Column style={{ marginTop: space.xs }}>
      <Row>
        <Text role="heading" aria-level={2} variant="tag" color="muted" grow>
          {title}
        </Text>
        {typeof aside === 'string' ? (
          <Text variant="tag" color="muted">
            {aside}
          </Text>
        ) : (
          aside && <Row style={{ marginVertical: -space.md }}>{aside}</Row>
        )}
      </Row>
      {children}
    </Column>
  );
}
