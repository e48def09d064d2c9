import { Card, Stack, Text } from '..';
import type { Delivery } from '../../data/media/records';
import { formatMediaCounts, formatGigTitle } from '../../domain/media/labels';
import { space } from '../../theme';
import { Thumbnail } from './Thumbnail';

export function DeliveryCard({ delivery, onPress }: { delivery: Delivery; onPress: () => void }) {
  return (
    <Card onPress={onPress} style={{ padding: 0, gap: 0, overflow: 'hidden' }}>
      <Thumbnail url={delivery.coverUrl} style={{ aspectRatio: 16 / 9, borderRadius: 0 }} />
      <Stack style={{ padding: space.md, gap: 2 }}>
        <Text variant="strong">{formatGigTitle(delivery)}</Text>
        <Text variant="detail" color="secondary">
          {formatMediaCounts(delivery.counts)} from {delivery.proName}
        </Text>
      </Stack>
    </Card>
  );
}
