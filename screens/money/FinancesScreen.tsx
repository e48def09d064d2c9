import { Screen } from '../../components';
import { FinancesList, type FinancesListProps } from '../../components/money/FinancesList';

export function FinancesScreen(props: FinancesListProps) {
  return (
    <Screen title="Finances" fixed>
      <FinancesList {...props} />
    </Screen>
  );
}
