import { zodResolver } from '@hookform/resolvers/zod';
import { use, useEffect, useRef, useState } from 'react';
import {
  get,
  useForm as useHookForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { Refusal, sentenceFor } from '../../data/refusal';
import { useFeedback } from '../feedbackContext';
import { FrameContext } from '../frameContext';

export type Form<Typed extends FieldValues, Parsed> = UseFormReturn<Typed, unknown, Parsed> & {
  submit: () => Promise<void>;
  /** Makes `submit` wait for `upload`, which sets a field, and fail if it fails. Await the result. */
  trackUpload: (upload: Promise<void>) => Promise<void>;
};

/**
 * A form checked by a schema. A refusal shows beside the field that it names, or else above the
 * SubmitButton. What was typed stays, and leaving the screen with unsaved changes asks first.
 */
export function useForm<Typed extends FieldValues, Parsed extends FieldValues>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
  onSubmit: (values: NoInfer<Parsed>) => unknown,
  { askBeforeLeaving = true } = {},
): Form<Typed, Parsed> {
  const { reportIfUnexpected, showFailure } = useFeedback();
  const { guardUnsaved } = use(FrameContext);
  const form = useHookForm<Typed, unknown, Parsed>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const saving = useRef(false);
  const pendingUpload = useRef<Promise<void> | null>(null);
  const [isUploading, setIsUploading] = useState(false);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const unsaved = askBeforeLeaving && (form.formState.isDirty || isUploading);
  useEffect(
    () => (unsaved ? guardUnsaved?.(() => !saving.current) : undefined),
    [unsaved, guardUnsaved],
  );

  async function save(values: Parsed) {
    if (saving.current) return;
    saving.current = true;
    try {
      await onSubmit(values);
      form.reset(form.getValues());
    } catch (error) {
      // The user can leave the screen during the save.
      if (!isMounted.current) return showFailure(error);
      reportIfUnexpected(error);
      const field = error instanceof Refusal ? error.field : undefined;
      const known = field && get(form.getValues(), field) !== undefined;
      const message = sentenceFor(error);
      form.setError(known ? (field as Path<Typed>) : 'root', { message }, { shouldFocus: true });
    } finally {
      saving.current = false;
    }
  }

  async function trackUpload(upload: Promise<void>) {
    pendingUpload.current = upload;
    setIsUploading(true);
    try {
      await upload;
    } finally {
      pendingUpload.current = null;
      setIsUploading(false);
    }
  }

  async function submit() {
    await pendingUpload.current;
    // The user can discard the form during the upload.
    if (isMounted.current) await form.handleSubmit(save)();
  }

  return { ...form, submit, trackUpload };
}
