import { call } from '../../api/call';
import { watchAllClientsOfPro } from '../../api/money/clients';
import { known } from '../../api/source';
import { watchTeam } from '../../api/teams/teams';
import { AwaitRecord, useFeedback } from '../../components';
import { allLoaded } from '../../data/loadable';
import { getBillablePlayers, filterClientsByChildren } from '../../domain/money/family';
import { counted } from '../../domain/words';
import { useAccount } from '../../hooks/account/useAccount';
import { useInvoiceDefaults } from '../../hooks/money/useInvoiceDefaults';
import { useRoster } from '../../hooks/teams/useRoster';
import { useDraftId } from '../../hooks/useDraftId';
import { useLive } from '../../hooks/useLive';
import { BillRosterScreen } from '../../screens/money/BillRosterScreen';
import { NewInvoiceScreen } from '../../screens/money/NewInvoiceScreen';
import type { RouteProps } from '../types';

export function NewInvoiceRoute({ navigation, route }: RouteProps<'NewInvoice'>) {
  const { payerId, teamId } = route.params ?? {};
  const { user } = useAccount();
  const { toast } = useFeedback();
  const invoiceId = useDraftId();
  const defaults = useInvoiceDefaults();
  const state = allLoaded({
    clients: useLive(watchAllClientsOfPro(user.id)),
    team: useLive(teamId ? watchTeam(teamId) : known('teams/none', null)),
  });
  return (
    <AwaitRecord title="New invoice" state={state}>
      {({ clients, team }) => (
        <NewInvoiceScreen
          families={team ? filterClientsByChildren(team.childIds, clients) : clients}
          payerId={payerId}
          defaults={defaults}
          onSend={async (draft) => {
            await call('createInvoice', {
              ...draft,
              payerId: draft.payerId ?? '',
              invoiceId,
              teamId,
            });
            toast('Invoice sent');
            navigation.replace('Invoice', { invoiceId });
          }}
        />
      )}
    </AwaitRecord>
  );
}

export function BillRosterRoute({ navigation, route }: RouteProps<'BillRoster'>) {
  const { teamId } = route.params;
  const { user } = useAccount();
  const { toast } = useFeedback();
  const billingId = useDraftId();
  const defaults = useInvoiceDefaults();
  return (
    <AwaitRecord title="Bill the roster" state={useRoster(teamId)}>
      {(roster) => (
        <BillRosterScreen
          players={getBillablePlayers(roster, user.id)}
          defaults={defaults}
          onSend={async (draft) => {
            const { invoiceCount } = await call('billRoster', { ...draft, billingId, teamId });
            toast(`${counted(invoiceCount, 'invoice')} sent`);
            navigation.goBack();
          }}
        />
      )}
    </AwaitRecord>
  );
}
