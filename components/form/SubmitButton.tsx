import { use, useEffect } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';
import { Stack } from '../layout';
import { EnclosingSheetContext } from '../sheetContexts';
import type { Form } from './useForm';

interface SubmitButtonProps<Typed extends FieldValues, Parsed> extends Omit<
  ButtonProps,
  'onPress'
> {
  form: Form<Typed, Parsed>;
}

/** Submits the form, and says why it did not go through: the field at fault may be out of view. */
export function SubmitButton<Typed extends FieldValues, Parsed>({
  form,
  ...button
}: SubmitButtonProps<Typed, Parsed>) {
  const { errors, isDirty } = useFormState({ control: form.control });

  // `useForm` usually runs above its Sheet, where this context is not available.
  const sheet = use(EnclosingSheetContext);
  useEffect(() => {
    sheet?.setHasUnsavedChanges(isDirty);
    return () => sheet?.setHasUnsavedChanges(false);
  }, [sheet, isDirty]);

  return (
    <Stack gap="sm">
      {Object.keys(errors).length > 0 && (
        <Banner tone="error" message={errors.root?.message ?? 'Check the marked fields.'} />
      )}
      <Button {...button} onPress={form.submit} />
    </Stack>
  );
}
