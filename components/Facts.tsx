import { Card } from './Card';
import { Row } from './layout';
import { Text } from './Text';

/** Labels and values on a tinted card, as on a receipt. Rows without a value are left out. */
export function Facts({ rows }: { rows: Record<string, string | null | undefined | false> }) {
  return (
    <Card fill="tint">
      {Object.entries(rows)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Row key={label} gap="lg" style={{ alignItems: 'flex-start' }}>
            <Text variant="detail" color="secondary" style={{ maxWidth: '50%' }}>
              {label}
            </Text>
            <Text variant="label" selectable style={{ flex: 1, textAlign: 'right' }}>
              {value}
            </Text>
          </Row>
        ))}
    </Card>
  );
}
