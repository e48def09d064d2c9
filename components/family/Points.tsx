import { Icon, type Glyph } from '../Icon';
import { Row, Stack } from '../layout';
import { Text } from '../Text';

export interface Point {
  icon: Glyph;
  title: string;
  text: string;
}

/** Icon, title and text rows for disclosures. Unlike ListRow, it never truncates the text. */
export function Points({ points }: { points: Point[] }) {
  return (
    <Stack gap="lg">
      {points.map(({ icon, title, text }) => (
        <Row key={title} gap="md" style={{ alignItems: 'flex-start' }}>
          <Icon glyph={icon} size={20} />
          <Stack grow gap="xs">
            <Text variant="strong">{title}</Text>
            <Text variant="detail" color="secondary">
              {text}
            </Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
