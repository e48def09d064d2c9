import { watchInvoicesPaidSince } from '../../api/money/invoices';
import { Card, Loaded, optionsOf, Section } from '../../components';
import { AmountLine } from '../../components/money/AmountLine';
import { mapLoadable } from '../../data/loadable';
import { sum } from '../../domain/lists';
import { spendingLabels, getChildSpending } from '../../domain/money/spending';
import { useAccount } from '../../hooks/account/useAccount';
import { useLive } from '../../hooks/useLive';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../useAppNavigation';

/** What the family has paid for this child since January 1. */
export function ChildSpending({ childId }: { childId: string }) {
  const { navigate } = useAppNavigation();
  const { user } = useAccount();
  const year = useToday().slice(0, 4);
  const paid = useLive(watchInvoicesPaidSince(user.id, `${year}-01-01`));
  return (
    <Section
      title="Spending this year"
      link={{ label: 'Payments', onPress: () => navigate('Payments') }}
    >
      <Loaded state={mapLoadable(paid, (invoices) => getChildSpending(childId, invoices))}>
        {(spending) => (
          <Card fill="tint">
            {optionsOf(spendingLabels).map(({ value, label }) => (
              <AmountLine key={value} label={label} amountCents={spending[value]} />
            ))}
            <AmountLine
              total
              label={`Paid in ${year}`}
              amountCents={sum(Object.values(spending))}
            />
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
