import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

/** A secondary line of an AmountCard. */
export function AmountCardLine({ label, value }: { label: string; value: string }) {
  return (
    <Row isSpread isWrapping>
      <Text color="onAccent">{label}</Text>
      <Text variant="label" color="onAccent">
        {value}
      </Text>
    </Row>
  );
}
