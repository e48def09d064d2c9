import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { space } from '../theme';
import { Card } from './Card';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './layout';
import type { PressHandler } from './Tappable';
import { Text } from './Text';

const frames = {
  card: {},
  tinted: {},
  ruled: {
    borderWidth: 0,
    borderBottomWidth: 1,
    borderRadius: 0,
    paddingHorizontal: 0,
    minHeight: 52,
    justifyContent: 'center',
  },
  /** Inside a Card that also holds buttons. */
  bare: {
    borderWidth: 0,
    padding: 0,
    minHeight: 44,
    justifyContent: 'center',
    backgroundColor: 'transparent',
  },
} as const;

interface ListRowProps {
  title: string;
  /** One or more lines under the title. Empty ones are left out. */
  detail?: string | (string | null | undefined | false)[];
  icon?: Glyph;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Under the text: badges, mostly. */
  children?: ReactNode;
  frame?: keyof typeof frames;
  danger?: boolean;
  onPress?: PressHandler;
}

export function ListRow(props: ListRowProps) {
  const {
    title,
    detail,
    icon,
    leading,
    trailing,
    children,
    frame = 'card',
    danger,
    onPress,
  } = props;
  const color = danger ? 'error' : 'text';
  return (
    <Card onPress={onPress} fill={frame === 'tinted' ? 'tint' : 'background'} style={frames[frame]}>
      <Row gap="md">
        {icon ? <Icon glyph={icon} size={20} color={color} /> : leading}
        <Stack grow style={{ gap: 2 }}>
          <Text variant="strong" color={color} numberOfLines={3}>
            {title}
          </Text>
          {[detail]
            .flat()
            .filter(Boolean)
            .map((line, index) => (
              <Text key={index} variant="detail" color="secondary" numberOfLines={3}>
                {line}
              </Text>
            ))}
          {Boolean(children) && (
            <Row wrap style={{ marginTop: space.xs }}>
              {children}
            </Row>
          )}
        </Stack>
        {trailing}
        {onPress && <Icon glyph={ChevronRight} size={16} color="secondary" />}
      </Row>
    </Card>
  );
}
