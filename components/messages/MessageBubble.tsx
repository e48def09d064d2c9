import { Image } from 'expo-image';
import Clock from 'lucide-react-native/icons/clock';
import ImageIcon from 'lucide-react-native/icons/image';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Tappable, Text } from '..';
import type { TimelineItem } from '../../domain/messages/timeline';
import { radius, space, touchTarget, useTheme } from '../../theme';

const photoWidth = 232;

const palettes = {
  own: { fill: 'accent', border: 'accent', text: 'onAccent', detail: 'onAccent' },
  received: { fill: 'tint', border: 'line', text: 'text', detail: 'secondary' },
  announcement: { fill: 'tint', border: 'line', text: 'text', detail: 'secondary' },
} as const;

const shapes = {
  own: { alignSelf: 'flex-end', maxWidth: '80%', borderBottomRightRadius: space.xs },
  received: { alignSelf: 'flex-start', maxWidth: '86%', borderTopLeftRadius: space.xs },
  announcement: { alignSelf: 'stretch', borderTopLeftRadius: space.xs },
} as const;

interface MessageBubbleProps {
  item: TimelineItem;
  variant: keyof typeof palettes;
  onOpenPhoto: () => void;
  onOpenActions: () => void;
}

export function MessageBubble({ item, variant, onOpenPhoto, onOpenActions }: MessageBubbleProps) {
  const { colors } = useTheme();
  const palette = palettes[variant];
  const isPending = item.status === 'pending';
  const text = item.placeholder ?? item.body;
  const photoLabel = `Photo from ${item.senderName}`;
  return (
    <View
      style={{
        overflow: 'hidden',
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: colors[palette.border],
        backgroundColor: colors[palette.fill],
        ...shapes[variant],
      }}
    >
      {item.mediaUrl !== null && item.placeholder === null && (
        <Tappable
          aria-label={photoLabel}
          onPress={onOpenPhoto}
          onLongPress={onOpenActions}
          style={{
            minWidth: photoWidth,
            height: photoWidth * 0.75,
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: colors.tintStrong,
          }}
        >
          <Icon glyph={ImageIcon} size={28} color="secondary" />
          <Image
            source={item.mediaUrl}
            accessibilityLabel={photoLabel}
            style={StyleSheet.absoluteFill}
          />
        </Tappable>
      )}
      <Tappable
        accessibilityHint="Opens message options"
        onPress={onOpenActions}
        onLongPress={onOpenActions}
        style={{
          minHeight: touchTarget,
          justifyContent: 'center',
          paddingVertical: space.sm,
          paddingHorizontal: space.md,
        }}
      >
        {text ? (
          <Text color={palette.text} style={item.placeholder !== null && { fontStyle: 'italic' }}>
            {text}
          </Text>
        ) : null}
        <Row gap="xs" style={{ justifyContent: 'flex-end' }}>
          {isPending && <Icon glyph={Clock} size={12} color={palette.detail} />}
          <Text variant="caption" color={palette.detail} style={{ fontWeight: '400' }}>
            {isPending ? 'Pending' : item.timeLabel}
          </Text>
        </Row>
      </Tappable>
    </View>
  );
}
