import { watchInvoicesToPay, watchIssuedInvoices } from '../../api/money/invoices';
import { known } from '../../api/source';
import { isAdultRole } from '../../data/account/records';
import type { ToDo } from '../../data/calendar/toDo';
import { pathTo } from '../../data/links';
import { allLoaded, mapLoadable, type Loadable } from '../../data/loadable';
import type { Invoice } from '../../data/money/records';
import { formatCents } from '../../domain/cents';
import { formatInvoiceTitle, getInvoiceStage } from '../../domain/money/invoice';
import { formatLatestStatus } from '../../domain/money/format';
import { useAccount } from '../account/useAccount';
import { useStanding } from '../account/useStanding';
import { useLive } from '../useLive';
import { useNow } from '../useNow';
import { useToday } from '../useToday';

const maxToDosPerSide = 2;
const none = known<Invoice[]>('invoices/none', []);

function buildToDo(invoice: Invoice, now: Date): ToDo {
  const amount = formatCents(invoice.totalCents);
  const stage = getInvoiceStage(invoice, now);
  const title =
    invoice.waitingOn === 'payer'
      ? `Pay ${invoice.issuerName} ${amount}`
      : stage === 'refundDue'
        ? `Refund ${invoice.payerName} ${amount}`
        : `Confirm ${amount} from ${invoice.payerName}`;
  return {
    id: invoice.id,
    kind: 'invoice',
    title,
    detail: `${formatInvoiceTitle(invoice)} · ${stage === 'overdue' ? 'Overdue' : formatLatestStatus(invoice, now)}`,
    path: pathTo('Invoice', invoice.id),
  };
}

/** The most pressing bills to pay, and for a pro, payments to confirm and refunds to make. */
export function useInvoiceToDos(): Loadable<ToDo[]> {
  const { user } = useAccount();
  const standing = useStanding();
  const now = useNow();
  const waiting = { issuerId: user.id, filter: 'waiting', today: useToday() } as const;
  const sides = allLoaded({
    toAnswer: useLive(
      standing && standing !== 'barred' ? watchIssuedInvoices(waiting, maxToDosPerSide) : none,
    ),
    toPay: useLive(isAdultRole(user.role) ? watchInvoicesToPay(user.id, maxToDosPerSide) : none),
  });
  return mapLoadable(sides, ({ toAnswer, toPay }) =>
    [...toAnswer, ...toPay].map((invoice) => buildToDo(invoice, now)),
  );
}
