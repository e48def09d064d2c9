import type { Path } from 'react-hook-form';
import { MoneyField, SwitchField, TextField, type Form } from '../..';
import type { TypedTerms } from '../../../data/discover/listingFields';

/** The registration fields of any form whose values include `TypedTerms`. */
export function TermsFields<Typed extends TypedTerms, Parsed>({
  form,
}: {
  form: Form<Typed, Parsed>;
}) {
  // TypeScript cannot resolve `Path` for a type parameter.
  const toPath = (name: keyof TypedTerms) => name as Path<Typed>;
  return (
    <>
      <SwitchField form={form} name={toPath('registrationOpen')} label="Registration is open" />
      <MoneyField
        form={form}
        name={toPath('feeCents')}
        label="Fee for each child"
        hint="Invoiced when you accept a sign-up. A change applies to new sign-ups only."
      />
      <TextField
        form={form}
        name={toPath('capacity')}
        label="Capacity"
        inputMode="numeric"
        hint="When it’s full, families join a waitlist. Leave it empty for no limit."
      />
    </>
  );
}
