import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Button, Icon, Stack, Text } from '..';
import { mediaTypeLabels, type MediaType } from '../../data/media/records';
import { space } from '../../theme';
import { VideoPlayback } from './VideoPlayback';
import { ZoomablePhoto } from './ZoomablePhoto';

export interface ViewableMedia {
  type: MediaType;
  url: string;
  /** Shown while a photo loads. */
  thumbnailUrl?: string | null;
  caption?: string;
}

interface MediaContentProps {
  media: ViewableMedia;
  onSwipe?: (step: 1 | -1) => void;
}

/** Renders the photo or the video player, or an error with retry if `media` fails to load. */
export function MediaContent({ media, onSwipe }: MediaContentProps) {
  const [failed, setFailed] = useState(false);
  if (failed) {
    return (
      <Stack grow style={{ alignItems: 'center', justifyContent: 'center', padding: space.xl }}>
        <Icon glyph={ImageOff} size={40} color="onHeroSecondary" />
        <Text color="onHero" centered role="alert">
          This {media.type} can’t be shown. You may be offline, or this device may not read its
          format.
        </Text>
        <Button label="Try again" small onPress={() => setFailed(false)} />
      </Stack>
    );
  }
  const sourceProps = { url: media.url, onFailure: () => setFailed(true) };
  return media.type === 'video' ? (
    <VideoPlayback {...sourceProps} />
  ) : (
    <ZoomablePhoto
      {...sourceProps}
      thumbnailUrl={media.thumbnailUrl}
      label={media.caption || mediaTypeLabels.photo}
      onSwipe={onSwipe}
    />
  );
}
