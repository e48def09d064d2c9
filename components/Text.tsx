import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, useTheme, type ColorName, type TypeVariant } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...rest }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        typeScale[variant],
        { color: colors[color], flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
