import { View } from 'react-native';
import { radius, space, touchTarget, useTheme } from '../theme';
import { Stack } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ label, hint, value, disabled, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={{ minHeight: touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.md }}
    >
      <Stack grow gap="none">
        <Text variant="strong">{label}</Text>
        {Boolean(hint) && (
          <Text variant="detail" color="secondary">
            {hint}
          </Text>
        )}
      </Stack>
      <View
        style={{
          width: 48,
          padding: 3,
          alignItems: value ? 'flex-end' : 'flex-start',
          borderRadius: radius.pill,
          backgroundColor: value ? colors.accent : colors.lineStrong,
        }}
      >
        <View
          style={{
            width: 22,
            height: 22,
            borderRadius: radius.pill,
            backgroundColor: value ? colors.onAccent : colors.onHero,
          }}
        />
      </View>
    </Tappable>
  );
}
