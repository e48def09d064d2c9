import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { space, touchTarget } from '../theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './layout';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** Small capitals over a tab's title, or a quiet line under a pushed screen's. */
  subtitle?: string;
  /** IconButtons on the right. */
  actions?: ReactNode;
  /** Replaces going back a screen, as between the steps of a flow. */
  onBack?: () => void;
}

export function ScreenHeader({ title, subtitle, actions, onBack }: ScreenHeaderProps) {
  if (!onBack) {
    return (
      <Row style={{ paddingHorizontal: space.lg, paddingVertical: space.md, minHeight: 68 }}>
        <Stack grow gap="none">
          {subtitle ? (
            <Text variant="overline" color="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
          <Text variant="title" role="heading" numberOfLines={2}>
            {title}
          </Text>
        </Stack>
        {actions}
      </Row>
    );
  }
  return (
    <Row style={{ paddingHorizontal: space.sm, paddingVertical: space.sm, minHeight: 60 }}>
      <IconButton icon={ChevronLeft} label="Back" look="plain" onPress={onBack} />
      <Stack grow gap="none">
        <Text variant="heading" role="heading" centered numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary" centered numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <Row style={{ minWidth: touchTarget }}>{actions}</Row>
    </Row>
  );
}
