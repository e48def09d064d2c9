import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {
  Banner,
  Button,
  List,
  LoadStatus,
  optionsOf,
  Row,
  Section,
  StatTiles,
  ScrollingTabs,
  type Action,
} from '..';
import type { Loadable, Paged } from '../../data/loadable';
import { invoiceFilterLabels, type InvoiceFilter } from '../../data/money/filters';
import type { Invoice, Tally } from '../../data/money/records';
import { formatCents } from '../../domain/cents';
import { getTotals } from '../../domain/money/tally';
import { dayIn } from '../../domain/time';
import { InvoiceRow } from './InvoiceRow';
import { MonthChart } from './MonthChart';

const emptyStates: Record<InvoiceFilter, [title: string, message: string]> = {
  all: ['No invoices yet', 'Send one to a family that you work with. You keep every cent.'],
  waiting: ['Nothing to answer', 'Payments to confirm and refunds to make show up here.'],
  overdue: ['Nothing is overdue', 'Pinnie reminds families before and after each due date.'],
  due: ['Nothing is coming due', 'Invoices that you send stay here until their due date.'],
  paid: ['Nothing paid yet', 'Card payments and those that you confirm show up here.'],
  void: ['No void invoices', 'Invoices that you void or refund show up here.'],
};

export interface FinancesListProps {
  tally: Loadable<Tally>;
  invoices: Paged<Invoice>;
  filter: InvoiceFilter;
  zone: string;
  now: Date;
  /** Why no invoice can be sent now, if none can. */
  blockedReason: string | null;
  /** Ways to send invoices, the main one first. */
  actions: Action[];
  onFilter: (filter: InvoiceFilter) => void;
  onOpen: (invoiceId: string) => void;
  onExport: () => Promise<void>;
  /** Whether `blockedReason` is a lapsed plan, which `onOpenPlan` resolves. */
  isLapsed: boolean;
  onOpenPlan: () => void;
}

/** Totals, the chart and the invoices, for a pro or for one team. Put it in `<Screen fixed>`. */
export function FinancesList(props: FinancesListProps) {
  const { tally, invoices, filter, zone, now, blockedReason, actions } = props;
  const [title, message] = emptyStates[filter];
  const planAction = { label: 'See your plan', onPress: props.onOpenPlan };
  // The summary is above every control, and would move them when it loads.
  if (tally.loading) return <LoadStatus state={tally} />;
  return (
    <List
      state={invoices}
      empty={{ icon: ReceiptText, title, message }}
      renderItem={(invoice) => (
        <InvoiceRow invoice={invoice} viewer="issuer" now={now} onOpen={props.onOpen} />
      )}
      header={
        <>
          {invoices.data && !invoices.error && <LoadStatus state={tally} />}
          {tally.data && <Summary tally={tally.data} zone={zone} now={now} />}
          {blockedReason ? (
            <Banner
              tone="attention"
              message={blockedReason}
              action={props.isLapsed ? planAction : undefined}
            />
          ) : (
            <Row>
              {actions.map((action, index) => (
                <Button
                  key={action.label}
                  {...action}
                  look={index ? 'outline' : 'primary'}
                  small
                  grow
                />
              ))}
            </Row>
          )}
          <Section
            title="Invoices"
            link={
              invoices.data?.length ? { label: 'Export CSV', onPress: props.onExport } : undefined
            }
          >
            <ScrollingTabs
              label="Invoices to show"
              options={optionsOf(invoiceFilterLabels)}
              value={filter}
              onChange={props.onFilter}
            />
          </Section>
        </>
      }
    />
  );
}

function Summary({ tally, zone, now }: { tally: Tally; zone: string; now: Date }) {
  const { collectedCents, outstandingCents, overdueCents } = getTotals(tally, zone, now);
  return (
    <>
      <StatTiles
        stats={[
          { label: 'Collected', value: formatCents(collectedCents) },
          { label: 'Outstanding', value: formatCents(outstandingCents) },
          { label: 'Overdue', value: formatCents(overdueCents), highlighted: overdueCents > 0 },
        ]}
      />
      {collectedCents > 0 && <MonthChart tally={tally} thisMonth={dayIn(now, zone).slice(0, 7)} />}
    </>
  );
}
