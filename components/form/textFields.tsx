import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '../IconButton';
import { Field, useField, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

type TextFieldProps<Typed extends FieldValues, Parsed> = FieldProps<Typed, Parsed> &
  InputProps & {
    /** Rewrites the text after each change, such as grouping a card number's digits. */
    format?: (text: string) => string;
  };

/** For names that the keyboard must not improve: handles, codes, addresses. */
export const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export function TextField<Typed extends FieldValues, Parsed>(props: TextFieldProps<Typed, Parsed>) {
  const { form, name, hint, format, ...input } = props;
  const { value, onChange, attach, frame } = useField({ form, name, hint, label: input.label });
  return (
    <Field {...frame}>
      <Input
        {...input}
        ref={attach}
        value={typeof value === 'string' ? value : ''}
        onChangeText={(text) => onChange(format ? format(text) : text)}
        invalid={Boolean(frame.error)}
      />
    </Field>
  );
}

export function EmailField<Typed extends FieldValues, Parsed>(
  props: TextFieldProps<Typed, Parsed>,
) {
  return <TextField inputMode="email" autoComplete="email" {...verbatim} {...props} />;
}

/** Holds the amount as typed; pair it with the `typedCents` rule. */
export function MoneyField<Typed extends FieldValues, Parsed>(
  props: TextFieldProps<Typed, Parsed>,
) {
  return <TextField icon={DollarSign} inputMode="decimal" {...props} />;
}

export function PasswordField<Typed extends FieldValues, Parsed>(
  props: TextFieldProps<Typed, Parsed>,
) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      {...verbatim}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          look="plain"
          icon={shown ? EyeOff : Eye}
          label={shown ? 'Hide what I typed' : 'Show what I typed'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
