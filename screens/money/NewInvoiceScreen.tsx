import Users from 'lucide-react-native/icons/users';
import { useWatch } from 'react-hook-form';
import { EmptyState, MultiChoiceField, Screen, SubmitButton, useForm } from '../../components';
import { AmountLine } from '../../components/money/AmountLine';
import { FamilyField } from '../../components/money/FamilyField';
import {
  InvoiceTermsFields,
  getInitialTerms,
  sumTypedItems,
  type InvoiceDefaults,
} from '../../components/money/InvoiceTermsFields';
import { invoiceForm, type InvoiceDraft } from '../../data/money/calls';
import type { Client } from '../../data/money/records';

interface NewInvoiceScreenProps {
  families: Client[];
  /** The family to start with. */
  payerId?: string;
  defaults: InvoiceDefaults;
  onSend: (draft: InvoiceDraft) => Promise<void>;
}

export function NewInvoiceScreen({ families, payerId, defaults, onSend }: NewInvoiceScreenProps) {
  const findFamily = (id?: string | null) => families.find(({ parentId }) => parentId === id);
  const first = families.length === 1 && !payerId ? families[0] : findFamily(payerId);
  const form = useForm(
    invoiceForm,
    {
      ...getInitialTerms(defaults),
      payerId: first?.parentId ?? '',
      childIds: first?.childIds ?? [],
    },
    onSend,
  );
  const [pickedId, items] = useWatch({ control: form.control, name: ['payerId', 'items'] });
  const children = Object.entries(findFamily(pickedId)?.childNames ?? {});

  if (families.length === 0) {
    return (
      <Screen title="New invoice">
        <EmptyState
          icon={Users}
          title="No families to invoice yet"
          message="A family shows up here once you confirm their booking, accept their registration or have their child on a roster."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="New invoice"
      footer={
        <>
          <AmountLine total label="Total" amountCents={sumTypedItems(items)} />
          <SubmitButton form={form} label="Send invoice" />
        </>
      }
    >
      <FamilyField form={form} families={families} />
      {children.length > 1 && (
        <MultiChoiceField
          form={form}
          name="childIds"
          label="Who it’s for"
          options={children.map(([value, label]) => ({ value, label }))}
        />
      )}
      <InvoiceTermsFields form={form} {...defaults} />
    </Screen>
  );
}
