import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { Column, Row, useShare } from './layout';
import { Text } from './text';
import { radius, space, typography, useColors } from './theme';

export type FieldProps = { label: string; hint?: string; error?: string; grow?: boolean };

type Props = FieldProps & { aside?: string; noteId?: string; children: ReactNode };

/** A label above an input, and its hint or error below. */
export function Field({ label, hint, error, grow, aside, noteId, children }: Props) {
  const share = useShare();
  return (
    <Column gap="xs" style={grow && share}>
      <Row>
        <Text variant="tag" color="muted" grow>
          {label}
        </Text>
        {aside ? <Text variant="caption">{aside}</Text> : null}
      </Row>
      {children}
      {error ? (
        <Text id={noteId} role="alert" aria-live="polite" variant="tag" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="caption">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** Fields that `grow`: side by side, or under each other where their words would break. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <Row wrap gap="md" align="flex-start">
      {children}
    </Row>
  );
}

export function useInputStyle(error?: string) {
  const colors = useColors();
  const box = {
    minHeight: 48,
    paddingHorizontal: space.md + 2,
    borderRadius: radius.button,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: error ? colors.danger : colors.outline,
    backgroundColor: colors.card,
  } satisfies TextStyle;
  const { fontFamily, fontSize } = typography.body;
  return { box, text: { fontFamily, fontSize, color: colors.text } };
}
