import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { radius, space, useTheme } from '../theme';
import { Button, type Action } from './Button';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';

const tones = {
  info: { fill: 'tint', text: 'text', glyph: Info },
  attention: { fill: 'wash', text: 'text', glyph: CircleAlert },
  error: { fill: 'errorWash', text: 'error', glyph: CircleAlert },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof tones;
  icon?: Glyph;
  action?: Action;
}

export function Banner({ message, tone = 'info', icon, action }: BannerProps) {
  const { colors } = useTheme();
  const { fill, text, glyph } = tones[tone];
  return (
    <Stack
      gap="sm"
      style={{ padding: space.md, borderRadius: radius.control, backgroundColor: colors[fill] }}
    >
      <Row role={tone === 'error' ? 'alert' : undefined} style={{ alignItems: 'flex-start' }}>
        <Icon glyph={icon ?? glyph} color={text} />
        <Text variant="detail" color={text}>
          {message}
        </Text>
      </Row>
      {action && <Button {...action} look="outline" small />}
    </Stack>
  );
}
