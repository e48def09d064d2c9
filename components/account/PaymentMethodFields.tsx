import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Section, Stack, SwitchField, Text, TextField, verbatim } from '..';
import type { ProfileForm } from './ProfileFields';

interface PaymentMethodFieldsProps {
  form: ProfileForm;
  cardsAvailable: boolean;
}

export function PaymentMethodFields({ form, cardsAvailable }: PaymentMethodFieldsProps) {
  const { control, trigger } = form;
  const { isSubmitted } = useFormState({ control });
  const hasMethod = Object.values(useWatch({ control, name: 'pro.paymentMethods' })).some(Boolean);
  // The "add at least one" error is on `venmo`, and an edit revalidates only the edited field.
  useEffect(() => {
    if (isSubmitted && hasMethod) void trigger('pro.paymentMethods.venmo');
  }, [isSubmitted, hasMethod, trigger]);

  return (
    <Section title="How families pay you">
      <Stack gap="lg">
        <Text variant="detail" color="secondary">
          Add at least one. Pinnie takes no commission, and only a family that you invoice sees
          these.
        </Text>
        {cardsAvailable && (
          <SwitchField
            form={form}
            name="pro.paymentMethods.card"
            label="Accept cards"
            hint="Your plan covers the card fee."
          />
        )}
        <TextField
          form={form}
          name="pro.paymentMethods.venmo"
          label="Venmo username"
          placeholder="@your-name"
          {...verbatim}
        />
        <TextField
          form={form}
          name="pro.paymentMethods.cashapp"
          label="Cash App $cashtag"
          placeholder="$yourtag"
          {...verbatim}
        />
        <TextField
          form={form}
          name="pro.paymentMethods.zelle"
          label="Zelle email or phone"
          inputMode="email"
          {...verbatim}
        />
        <TextField
          form={form}
          name="pro.paymentMethods.checkPayee"
          label="Checks payable to"
          autoCapitalize="words"
        />
      </Stack>
    </Section>
  );
}
