import type { FieldValues, Path } from 'react-hook-form';
import type { PlayerFields } from '../../data/teams/calls';
import { TextField } from '../form/textFields';
import type { Form } from '../form/useForm';
import { Row, Stack } from '../layout';

interface PlayerFormFieldsProps<Typed extends FieldValues, Parsed> {
  form: Form<Typed, Parsed>;
  /** False once a parent has joined, because the first name then comes from the child's profile. */
  canEditFirstName: boolean;
}

export function PlayerFormFields<Typed extends PlayerFields, Parsed>({
  form,
  canEditFirstName,
}: PlayerFormFieldsProps<Typed, Parsed>) {
  const bindField = (name: keyof PlayerFields) => ({ form, name: name as Path<Typed> });
  return (
    <>
      {canEditFirstName && (
        <TextField
          {...bindField('firstName')}
          label="First name"
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
      <Row gap="md" style={{ alignItems: 'flex-start' }}>
        <Stack grow>
          <TextField
            {...bindField('lastInitial')}
            label="Last initial"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Stack>
        <Stack grow>
          <TextField {...bindField('jersey')} label="Jersey number" inputMode="numeric" />
        </Stack>
      </Row>
    </>
  );
}
