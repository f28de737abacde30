import { StyleSheet } from 'react-native';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

/** Somebody's own words, under a line that says whose or what they are. */
export function Quote({ source, text }: { source: string; text: string }) {
  return (
    <Column gap="none" style={[styles.quote, { borderColor: useColors().outline }]}>
      <Text variant="caption">{source}</Text>
      <Text selectable>{text}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ quote: { borderLeftWidth: 3, paddingLeft: space.md } });
