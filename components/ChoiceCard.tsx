import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, useTheme } from '../theme';
import { Icon } from './Icon';
import { Stack } from './layout';
import { Tappable, type PressHandler } from './Tappable';
import { Text } from './Text';

interface ChoiceCardProps {
  role: 'radio' | 'checkbox';
  title: string;
  detail?: string;
  leading?: ReactNode;
  selected: boolean;
  disabled?: boolean;
  onPress: PressHandler;
}

export function ChoiceCard({ title, detail, leading, selected, ...control }: ChoiceCardProps) {
  const { colors } = useTheme();
  return (
    <Tappable
      {...control}
      aria-checked={selected}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        padding: 14,
        borderRadius: radius.card,
        borderWidth: 1.5,
        borderColor: selected ? colors.strong : colors.line,
        backgroundColor: selected ? colors.wash : colors.background,
      }}
    >
      {leading}
      <Stack grow gap="none">
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="detail" color="secondary">
            {detail}
          </Text>
        ) : null}
      </Stack>
      <View
        style={{
          width: 24,
          height: 24,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: control.role === 'radio' ? radius.pill : radius.badge,
          borderWidth: 1.5,
          borderColor: selected ? colors.strong : colors.lineStrong,
          backgroundColor: selected ? colors.strong : colors.transparent,
        }}
      >
        {selected && <Icon glyph={Check} size={15} color="onStrong" />}
      </View>
    </Tappable>
  );
}
