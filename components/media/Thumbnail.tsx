import { Image } from 'expo-image';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '..';
import { mediaTypeLabels, type MediaType } from '../../data/media/records';
import { radius, useTheme } from '../../theme';

interface ThumbnailProps {
  url: string | null | undefined;
  type?: MediaType;
  /** Must set the size or the aspect ratio. */
  style: StyleProp<ViewStyle>;
}

/** A cropped image over a placeholder icon, which shows while loading or if `url` is missing. */
export function Thumbnail({ url, type = 'photo', style }: ThumbnailProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        {
          alignItems: 'center',
          justifyContent: 'center',
          overflow: 'hidden',
          borderRadius: radius.small,
          backgroundColor: colors.tintStrong,
        },
        style,
      ]}
    >
      <Icon glyph={type === 'video' ? Film : ImageIcon} size={24} color="secondary" />
      {url ? (
        <Image source={url} alt={mediaTypeLabels[type]} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}
