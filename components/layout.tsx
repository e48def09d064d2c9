import { View, type ViewProps } from 'react-native';
import { space } from '../theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 'md', grow, style, ...rest }: LayoutProps) {
  const spacing = { gap: gap === 'none' ? 0 : space[gap] };
  return <View {...rest} style={[spacing, grow && { flex: 1 }, style]} />;
}

export function Row({ gap = 'sm', wrap, style, ...rest }: LayoutProps & { wrap?: boolean }) {
  return (
    <Stack
      {...rest}
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}
