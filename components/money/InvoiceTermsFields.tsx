import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import {
  Button,
  Card,
  DateField,
  MoneyField,
  MultiChoiceField,
  Section,
  TextField,
  type Form,
} from '..';
import { maxInvoiceItems, type InvoiceDraft, type TypedInvoice } from '../../data/money/calls';
import { payMethodLabels, type PayMethod } from '../../data/money/records';
import { parseCents } from '../../domain/cents';
import { sum } from '../../domain/lists';
import { shiftDay } from '../../domain/time';

const defaultDaysToPay = 14;
const blankItem = { label: '', amountCents: '' };

export interface InvoiceDefaults {
  today: string;
  /** The ways that this pro can be paid. */
  methods: PayMethod[];
}

export const getInitialTerms = ({ today, methods }: InvoiceDefaults) => ({
  items: [blankItem],
  dueDate: shiftDay(today, defaultDaysToPay),
  methods,
});

export const sumTypedItems = (items: TypedInvoice['items']): number =>
  sum(items.map((item) => parseCents(item.amountCents) ?? 0));

interface InvoiceTermsFieldsProps extends InvoiceDefaults {
  form: Form<TypedInvoice, InvoiceDraft>;
}

export function InvoiceTermsFields({ form, today, methods }: InvoiceTermsFieldsProps) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });
  return (
    <>
      <Section title="Items">
        {fields.map(({ id }, index) => (
          <Card key={id}>
            <TextField form={form} name={`items.${index}.label`} label="Description" />
            <MoneyField form={form} name={`items.${index}.amountCents`} label="Amount" />
            {fields.length > 1 && (
              <Button
                look="link"
                small
                label="Remove"
                name={`Remove item ${index + 1}`}
                onPress={() => remove(index)}
              />
            )}
          </Card>
        ))}
        {fields.length < maxInvoiceItems && (
          <Button
            look="tinted"
            small
            icon={Plus}
            label="Add an item"
            onPress={() => append(blankItem)}
          />
        )}
      </Section>
      <DateField form={form} name="dueDate" label="Due date" earliest={today} />
      <MultiChoiceField
        form={form}
        name="methods"
        label="Ways to pay"
        hint={
          methods.length > 0
            ? 'No fee is added, whichever way the family pays.'
            : 'Add a payment handle in Settings first.'
        }
        options={methods.map((value) => ({ value, label: payMethodLabels[value] }))}
      />
    </>
  );
}
