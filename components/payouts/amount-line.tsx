import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { formatYen } from '@/lib/format/numbers';

/** The first line of a list card: what the money is for, and the amount. */
export function AmountLine({ title, amountYen }: { title: string; amountYen: number }) {
  return (
    <Row gap="md" style={styles.row}>
      <Text variant="label" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <Text variant="cardTitle">{formatYen(amountYen)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline' },
  title: { flex: 1 },
});
