import { Row, Text } from '..';
import { formatCents } from '../../domain/cents';

interface AmountLineProps {
  label: string;
  amountCents: number;
  total?: boolean;
}

export function AmountLine({ label, amountCents, total }: AmountLineProps) {
  return (
    <Row gap="lg" style={{ alignItems: 'baseline' }}>
      <Text variant={total ? 'strong' : 'body'} style={{ flex: 1 }}>
        {label}
      </Text>
      <Text variant={total ? 'heading' : 'body'}>{formatCents(amountCents)}</Text>
    </Row>
  );
}
