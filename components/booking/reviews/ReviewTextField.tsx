import { useWatch, type FieldValues } from 'react-hook-form';
import { TextField, type FieldProps } from '../..';
import { maxReviewLength } from '../../../data/booking/reviews/calls';

/** A multiline field with a character count against `maxReviewLength`. */
export function ReviewTextField<Typed extends FieldValues, Parsed>(
  props: FieldProps<Typed, Parsed>,
) {
  const value = String(useWatch({ control: props.form.control, name: props.name }));
  return (
    <TextField {...props} multiline hint={`${value.length} of ${maxReviewLength} characters`} />
  );
}
