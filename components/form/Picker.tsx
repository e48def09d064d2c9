import { useState, type ComponentProps, type ReactNode } from 'react';
import { space, useTheme } from '../../theme';
import { Icon, type Glyph } from '../Icon';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Field } from './Field';
import { inputBox } from './Input';

interface PickerProps extends Omit<ComponentProps<typeof Field>, 'children'> {
  label: string;
  icon: Glyph;
  /** The chosen value in words. */
  shown: string | undefined;
  children: (close: () => void) => ReactNode;
}

/** A box like an input's, which opens a sheet to choose in. */
export function Picker({ icon, shown, children, ...frame }: PickerProps) {
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <Field {...frame}>
      <Tappable
        aria-label={`${frame.label}: ${shown || 'Choose'}`}
        onPress={() => setOpen(true)}
        style={{
          ...inputBox,
          flexDirection: 'row',
          alignItems: 'center',
          gap: space.sm,
          paddingRight: space.md,
          borderColor: frame.error ? colors.error : colors.lineStrong,
        }}
      >
        <Text color={shown ? 'text' : 'secondary'} style={{ flex: 1 }}>
          {shown || 'Choose'}
        </Text>
        <Icon glyph={icon} color="secondary" />
      </Tappable>
      {open && (
        <Sheet title={frame.label} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </Field>
  );
}
