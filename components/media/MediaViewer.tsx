import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row, Stack, Text } from '..';
import { mediaTypeLabels } from '../../data/media/records';
import { space } from '../../theme';
import { FullScreenModal } from '../FullScreenModal';
import { MediaContent, type ViewableMedia } from './MediaContent';

interface Paging {
  index: number;
  /** The number of loaded items. */
  count: number;
  hasMore: boolean;
  onStep: (step: 1 | -1) => void;
}

interface MediaViewerProps {
  media: ViewableMedia;
  /** Omit for a single item. */
  paging?: Paging;
  /** IconButtons with the `onHero` look. */
  actions?: ReactNode;
  onClose: () => void;
}

/** A full-screen modal for one photo or video. It is open while mounted. */
export function MediaViewer({ media, paging, actions, onClose }: MediaViewerProps) {
  const insets = useSafeAreaInsets();
  return (
    <FullScreenModal label={mediaTypeLabels[media.type]} onClose={onClose}>
      <StatusBar style="light" />
      <Row style={{ padding: space.md, marginTop: insets.top }}>
        <IconButton icon={X} label="Close" look="onHero" onPress={onClose} />
        <Stack grow />
        {actions}
      </Row>
      <MediaContent key={media.url} media={media} onSwipe={paging?.onStep} />
      <Stack style={{ padding: space.md, marginBottom: insets.bottom }}>
        {media.caption ? (
          <Text color="onHero" centered>
            {media.caption}
          </Text>
        ) : null}
        {paging && paging.count > 1 && <Pager {...paging} />}
      </Stack>
    </FullScreenModal>
  );
}

function Pager({ index, count, hasMore, onStep }: Paging) {
  return (
    <Row style={{ justifyContent: 'space-between' }}>
      <IconButton
        icon={ChevronLeft}
        label="Previous"
        look="onHero"
        disabled={index === 0}
        onPress={() => onStep(-1)}
      />
      <Text variant="label" color="onHeroSecondary" aria-live="polite">
        {`${index + 1} of ${count}${hasMore ? '+' : ''}`}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Next"
        look="onHero"
        disabled={index === count - 1}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
