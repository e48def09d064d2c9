import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { Icon, Row, Tappable, Text } from '..';
import { mediaTypeLabels, type MediaItem } from '../../data/media/records';
import { chunked, range } from '../../domain/lists';
import { formatVideoDuration } from '../../domain/media/labels';
import { radius, space, useTheme } from '../../theme';
import { Thumbnail } from './Thumbnail';

const columnCount = 3;

export const buildGridRows = (items: readonly MediaItem[]) =>
  chunked(items, columnCount).map((row, index) => ({ id: String(index), index, items: row }));

interface MediaRowProps {
  row: ReturnType<typeof buildGridRows>[number];
  onOpen: (itemId: string) => void;
}

/** One row of the thumbnail grid. */
export function MediaRow({ row, onOpen }: MediaRowProps) {
  return (
    <Row>
      {range(columnCount).map((column) => {
        const item = row.items[column];
        if (!item) return <View key={column} style={{ flex: 1 }} />;
        const name = `${mediaTypeLabels[item.type]} ${row.index * columnCount + column + 1}`;
        return (
          <Tappable
            key={item.id}
            aria-label={item.caption ? `${name}: ${item.caption}` : name}
            onPress={() => onOpen(item.id)}
            style={{ flex: 1 }}
          >
            <Thumbnail url={item.thumbnailUrl} type={item.type} style={{ aspectRatio: 1 }} />
            {item.type === 'video' && <VideoTag seconds={item.seconds} />}
          </Tappable>
        );
      })}
    </Row>
  );
}

function VideoTag({ seconds }: Pick<MediaItem, 'seconds'>) {
  const { colors } = useTheme();
  return (
    <Row
      gap="xs"
      style={{
        position: 'absolute',
        left: 6,
        bottom: 6,
        paddingVertical: space.xs,
        paddingHorizontal: space.sm,
        borderRadius: radius.pill,
        backgroundColor: colors.scrim,
      }}
    >
      <Icon glyph={Play} size={12} color="onHero" fill="onHero" />
      <Text variant="caption" color="onHero">
        {seconds === null ? mediaTypeLabels.video : formatVideoDuration(seconds)}
      </Text>
    </Row>
  );
}
