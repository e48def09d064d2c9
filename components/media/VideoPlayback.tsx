import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { View } from 'react-native';

export function VideoPlayback({ url, onFailure }: { url: string; onFailure: () => void }) {
  // Autoplays on iOS and Android. On the web, `play()` is a no-op until the view is mounted.
  const player = useVideoPlayer(url, (created) => created.play());
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onFailure());
  return (
    <View style={{ flex: 1 }}>
      <VideoView
        player={player}
        contentFit="contain"
        playsInline
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
    </View>
  );
}
