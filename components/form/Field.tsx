import type { ReactNode } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { Stack } from '../layout';
import { Text } from '../Text';
import type { Form } from './useForm';

export interface FieldProps<Typed extends FieldValues, Parsed> {
  form: Form<Typed, Parsed>;
  name: NoInfer<Path<Typed>>;
  label: string;
  hint?: string;
}

/** Binds a control to its form, and gives what `Field` needs to frame it. */
export function useField<Typed extends FieldValues, Parsed>(props: FieldProps<Typed, Parsed>) {
  const { field, fieldState } = useController({ control: props.form.control, name: props.name });
  const value: unknown = field.value;
  const onChange: (next: unknown) => void = field.onChange;
  const frame = { label: props.label, hint: props.hint, error: fieldState.error?.message };
  return { value, onChange, attach: field.ref, frame };
}

interface FrameProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint beneath. */
export function Field({ label, hint, error, children }: FrameProps) {
  return (
    <Stack style={{ gap: 6 }}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error || hint ? (
        <Text
          variant="detail"
          color={error ? 'error' : 'secondary'}
          role={error ? 'alert' : undefined}
        >
          {error || hint}
        </Text>
      ) : null}
    </Stack>
  );
}
