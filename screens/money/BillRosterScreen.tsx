import Users from 'lucide-react-native/icons/users';
import { useWatch } from 'react-hook-form';
import { EmptyState, MultiChoiceField, Screen, SubmitButton, useForm } from '../../components';
import { AmountLine } from '../../components/money/AmountLine';
import {
  InvoiceTermsFields,
  getInitialTerms,
  sumTypedItems,
  type InvoiceDefaults,
} from '../../components/money/InvoiceTermsFields';
import { invoiceForm, type InvoiceDraft } from '../../data/money/calls';
import { formatCents } from '../../domain/cents';
import type { BillablePlayer } from '../../domain/money/family';
import { formatPlayerName } from '../../domain/teams/roster';
import { counted } from '../../domain/words';

interface BillRosterScreenProps {
  players: BillablePlayer[];
  defaults: InvoiceDefaults;
  onSend: (draft: InvoiceDraft) => Promise<void>;
}

export function BillRosterScreen({ players, defaults, onSend }: BillRosterScreenProps) {
  const form = useForm(
    invoiceForm,
    {
      ...getInitialTerms(defaults),
      payerId: null,
      childIds: players.map(({ childId }) => childId),
    },
    onSend,
  );
  const [childIds, items] = useWatch({ control: form.control, name: ['childIds', 'items'] });
  const each = sumTypedItems(items);

  if (players.length === 0) {
    return (
      <Screen title="Bill the roster">
        <EmptyState
          icon={Users}
          title="Nobody to bill yet"
          message="Invite families from the Roster tab. A player can be billed once their parent has joined."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Bill the roster"
      footer={
        <>
          <AmountLine
            total
            label={`${counted(childIds.length, 'player')} × ${formatCents(each)}`}
            amountCents={each * childIds.length}
          />
          <SubmitButton form={form} label={`Send ${counted(childIds.length, 'invoice')}`} />
        </>
      }
    >
      <InvoiceTermsFields form={form} {...defaults} />
      <MultiChoiceField
        form={form}
        name="childIds"
        label="Players"
        hint="Each gets an invoice of their own. Tap a name to leave that player out."
        options={players.map((player) => ({
          value: player.childId,
          label: formatPlayerName(player),
        }))}
      />
    </Screen>
  );
}
