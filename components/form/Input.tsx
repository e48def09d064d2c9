import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactNode } from 'react';
import { Platform, TextInput, type TextInputProps, type ViewStyle } from 'react-native';
import { radius, space, typeScale, useTheme } from '../../theme';
import { Icon, type Glyph } from '../Icon';
import { Row } from '../layout';
import { EnclosingSheetContext } from '../sheetContexts';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  /** The spoken name. */
  label: string;
  icon?: Glyph;
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: (input: { focus(): void } | null | undefined) => void;
}

export const inputBox: ViewStyle = {
  minHeight: 48,
  paddingLeft: 14,
  borderRadius: radius.control,
  borderWidth: 1.5,
};

export function Input({ label, icon, trailing, invalid, onFocus, onBlur, ...input }: InputProps) {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  // The sheet's own input lifts it clear of the keyboard, but throws on blur in a browser.
  const Control =
    use(EnclosingSheetContext) && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;
  const borderColor = colors[invalid ? 'error' : focused ? 'link' : 'lineStrong'];
  // iOS lifts a multiline input above the keyboard only if it does not scroll (react-native#16826).
  // Without `numberOfLines`, the input grows with its text and never needs to.
  const canOverflow = input.numberOfLines !== undefined && Boolean(input.value);
  return (
    <Row style={[inputBox, { borderColor }, focused && { backgroundColor: colors.tint }]}>
      {icon && <Icon glyph={icon} color="secondary" />}
      <Control
        {...input}
        scrollEnabled={input.multiline ? canOverflow : undefined}
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.secondary}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: input.multiline ? 96 : 45,
          paddingVertical: space.md,
          paddingRight: trailing ? 0 : 14,
          fontSize: typeScale.body.fontSize,
          color: colors.text,
          textAlignVertical: input.multiline ? 'top' : 'center',
          outlineStyle: 'solid',
          outlineWidth: 0,
        }}
      />
      {trailing}
    </Row>
  );
}
