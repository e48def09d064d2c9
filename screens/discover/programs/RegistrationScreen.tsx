import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LogOut from 'lucide-react-native/icons/log-out';
import X from 'lucide-react-native/icons/x';
import {
  Button,
  Facts,
  Outcome,
  Screen,
  Section,
  useFeedback,
  type Glyph,
} from '../../../components';
import { getRegistrationBadge } from '../../../components/discover/badges';
import { Menu, type MenuItem } from '../../../components/Menu';
import { InvoiceRow } from '../../../components/money/InvoiceRow';
import type { Registration, RegistrationStatus } from '../../../data/discover/programs/records';
import { listingTypeLabels } from '../../../data/discover/records';
import type { Invoice } from '../../../data/money/records';
import { formatPrice } from '../../../domain/cents';
import { formatDays, formatHours } from '../../../domain/discover/format';
import { describeStatus, describeWithdrawal } from '../../../domain/discover/programs/format';
import { canWithdraw } from '../../../domain/discover/programs/signUp';

const statusIcons: Record<RegistrationStatus, Glyph> = {
  submitted: ClipboardCheck,
  accepted: Check,
  waitlisted: Hourglass,
  declined: X,
  withdrawn: LogOut,
};

interface RegistrationScreenProps {
  registration: Registration;
  /** 1-based. Null unless the registration is waitlisted and its listing is visible. */
  waitlistPosition: number | null;
  invoice: Invoice | null | undefined;
  links: MenuItem[];
  now: Date;
  onOpenInvoice: (invoiceId: string) => void;
  onWithdraw: () => Promise<void>;
}

export function RegistrationScreen(props: RegistrationScreenProps) {
  const { registration, waitlistPosition, invoice, links, now, onOpenInvoice, onWithdraw } = props;
  const { status, program, childName, feeCents, note, isDateCancelled } = registration;
  const { confirm } = useFeedback();

  async function confirmAndWithdraw() {
    const isConfirmed = await confirm({
      title: `Withdraw ${childName}?`,
      message: describeWithdrawal(registration, now),
      confirmLabel: 'Yes, withdraw',
      danger: true,
    });
    if (isConfirmed) await onWithdraw();
  }

  return (
    <Screen title="Registration">
      <Outcome
        icon={statusIcons[status]}
        muted={status !== 'submitted' && status !== 'accepted'}
        {...describeStatus(registration)}
      />
      {invoice && (
        <Section title="Invoice">
          <InvoiceRow invoice={invoice} viewer="payer" now={now} onOpen={onOpenInvoice} />
        </Section>
      )}
      <Facts
        rows={{
          [listingTypeLabels[program.type]]: program.title,
          Status: getRegistrationBadge(registration).label,
          Waitlist: waitlistPosition !== null && `Number ${waitlistPosition} in line`,
          When: isDateCancelled ? 'Cancelled' : formatDays(program),
          Time: !isDateCancelled && formatHours(program),
          Where: program.address,
          Fee: formatPrice(feeCents),
          Note: note,
        }}
      />
      <Menu title="More" items={links} />
      {canWithdraw(registration, now) && (
        <Button look="danger" label="Withdraw" onPress={confirmAndWithdraw} />
      )}
    </Screen>
  );
}
