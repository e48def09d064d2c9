import { space } from '../theme';
import { Card } from './Card';
import { Row } from './layout';
import type { PressHandler } from './Tappable';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  note?: string;
  highlighted?: boolean;
  onPress?: PressHandler;
}

/** Three across; a tile whose figure would not fit moves to the next line. */
export function StatTiles({ stats }: { stats: Stat[] }) {
  return (
    <Row wrap style={{ alignItems: 'stretch' }}>
      {stats.map(({ label, value, note, highlighted, onPress }) => (
        <Card
          key={label}
          fill={highlighted ? 'wash' : 'tint'}
          onPress={onPress}
          style={{ flexGrow: 1, minWidth: '28%', gap: 2, padding: space.md }}
        >
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text variant="figure">{value}</Text>
          {note ? (
            <Text variant="caption" color="secondary">
              {note}
            </Text>
          ) : null}
        </Card>
      ))}
    </Row>
  );
}
