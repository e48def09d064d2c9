import { watchRegulars } from '../../api/booking/bookings';
import { call } from '../../api/call';
import { watchClientsOfPro } from '../../api/money/clients';
import { ClientList } from '../../components/booking/ClientList';
import { allLoaded, mapLoadable } from '../../data/loadable';
import type { Client } from '../../data/money/records';
import { useAccount } from '../../hooks/account/useAccount';
import { useStanding } from '../../hooks/account/useStanding';
import { useLive } from '../../hooks/useLive';
import { useLivePages } from '../../hooks/useLivePages';
import { useStartConversation } from '../messages/useStartConversation';
import { useAppNavigation } from '../useAppNavigation';

const setAutoConfirm = ({ parentId }: Client, on: boolean) =>
  call('setAutoConfirm', { parentId, on });

export function Clients() {
  const { navigate } = useAppNavigation();
  const { user } = useAccount();
  const startConversation = useStartConversation();
  const clientPages = useLivePages((count) => watchClientsOfPro(user.id, count));
  const state = mapLoadable(
    allLoaded({ clients: clientPages, regulars: useLive(watchRegulars(user.id)) }),
    ({ clients, regulars }) =>
      clients.map((client) => ({
        ...client,
        autoConfirm: regulars.some(({ id }) => id === client.id),
      })),
  );
  return (
    <ClientList
      clients={{ ...clientPages, ...state }}
      canContact={useStanding() === 'good'}
      onMessage={({ parentId }) => startConversation(parentId)}
      onInvoice={({ parentId }) => navigate('NewInvoice', { payerId: parentId })}
      onSetAutoConfirm={user.role === 'trainer' ? setAutoConfirm : undefined}
    />
  );
}
