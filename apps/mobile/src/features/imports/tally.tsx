import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/i18n/format';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

/** The outcome of an import in a few figures. */
export function Tally({ figures }: { figures: [count: number, label: string][] }) {
  const format = useFormat();
  return (
    <Card brand>
      <Row wrap align="flex-start">
        {figures.map(([count, label]) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="title" center>
              {format.number(count)}
            </Text>
            <Text variant="caption" center>
              {label}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: 64 } });
