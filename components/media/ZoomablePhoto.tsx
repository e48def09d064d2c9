import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const doubleTapScale = 2.5;
const maxScale = 5;
const minSwipeDistance = 60;

interface ZoomablePhotoProps {
  url: string;
  thumbnailUrl?: string | null;
  label: string;
  onSwipe?: (step: 1 | -1) => void;
  onFailure: () => void;
}

/** Pinch or double-tap zooms. A drag pans while zoomed in, and calls `onSwipe` at scale 1. */
export function ZoomablePhoto(props: ZoomablePhotoProps) {
  const { url, thumbnailUrl, label, onSwipe, onFailure } = props;
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // Fractions from -1 to 1 of the overflow on each side, so the translation is 0 at scale 1.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, maxScale));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(minSwipeDistance / 2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : doubleTapScale));
    });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const overflowRatio = (scale.get() - 1) / 2;
    if (overflowRatio === 0) return;
    offsetX.set(clamp(offsetX.get() + changeX / (overflowRatio * width), -1, 1));
    offsetY.set(clamp(offsetY.get() + changeY / (overflowRatio * height), -1, 1));
  });
  const swipe = Gesture.Pan()
    .maxPointers(1)
    .runOnJS(true)
    .onEnd(({ translationX }, success) => {
      const isSwipe = success && scale.get() === 1 && Math.abs(translationX) > minSwipeDistance;
      if (isSwipe) onSwipe?.(translationX < 0 ? 1 : -1);
    });

  const transformStyle = useAnimatedStyle(() => {
    const overflowRatio = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: offsetX.get() * overflowRatio * width },
        { translateY: offsetY.get() * overflowRatio * height },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, pan, swipe)}>
      <View collapsable={false} style={{ flex: 1, overflow: 'hidden' }}>
        <Animated.View style={[{ flex: 1, pointerEvents: 'none' }, transformStyle]}>
          <Image
            source={url}
            placeholder={thumbnailUrl}
            placeholderContentFit="contain"
            contentFit="contain"
            accessibilityLabel={label}
            onError={onFailure}
            style={{ flex: 1 }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
