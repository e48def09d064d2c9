import type { FieldValues, Path } from 'react-hook-form';
import { ChoiceField, optionsOf, TextField, type Form } from '..';
import { verificationDecisionLabels } from '../../data/admin/calls';

interface DecisionValues {
  decision: keyof typeof verificationDecisionLabels;
  reason?: string;
}

interface DecisionFieldsProps<Typed extends FieldValues, Parsed> {
  form: Form<Typed, Parsed>;
  decisionHint: string;
  reasonHint: string;
}

/** An admin's choice to approve or reject, and its reason. */
export function DecisionFields<Typed extends DecisionValues, Parsed>({
  form,
  decisionHint,
  reasonHint,
}: DecisionFieldsProps<Typed, Parsed>) {
  const bindField = (name: keyof DecisionValues) => ({ form, name: name as Path<Typed> });
  return (
    <>
      <ChoiceField
        {...bindField('decision')}
        label="Decision"
        hint={decisionHint}
        options={optionsOf(verificationDecisionLabels)}
      />
      <TextField {...bindField('reason')} label="Reason" hint={reasonHint} multiline />
    </>
  );
}
