import { space, useTheme } from '../theme';
import { Button, type Action } from './Button';
import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <Stack
      style={{
        alignItems: 'center',
        paddingVertical: space.xl,
        paddingHorizontal: 20,
        borderRadius: 16,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.lineStrong,
      }}
    >
      <IconTile icon={icon} size={64} />
      <Stack gap="xs" style={{ alignSelf: 'stretch' }}>
        <Text variant="heading" centered>
          {title}
        </Text>
        <Text variant="detail" color="secondary" centered>
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} small />}
    </Stack>
  );
}
