import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import { Avatar, Card, IconButton, List, ListRow, Row, SwitchRow } from '..';
import type { Paged } from '../../data/loadable';
import type { Client } from '../../data/money/records';
import { formatBookedChildren } from '../../domain/booking/sides';

interface ClientListProps {
  clients: Paged<Client & { autoConfirm: boolean }>;
  canContact: boolean;
  onMessage: (client: Client) => unknown;
  onInvoice: (client: Client) => void;
  /** Absent for a media pro, who responds to every proposal. */
  onSetAutoConfirm?: (client: Client, on: boolean) => Promise<unknown>;
}

export function ClientList(props: ClientListProps) {
  const { clients, canContact, onMessage, onInvoice, onSetAutoConfirm } = props;
  return (
    <List
      state={clients}
      empty={{
        icon: Users,
        title: 'No clients yet',
        message: 'A family shows here once you confirm their first booking.',
      }}
      renderItem={(client) => (
        <Card>
          <ListRow
            frame="bare"
            leading={<Avatar name={client.parentName} />}
            title={client.parentName}
            detail={formatBookedChildren(client)}
            trailing={
              canContact && (
                <Row>
                  <IconButton
                    icon={MessageCircle}
                    label={`Message ${client.parentName}`}
                    onPress={() => onMessage(client)}
                  />
                  <IconButton
                    icon={ReceiptText}
                    label={`Invoice ${client.parentName}`}
                    onPress={() => onInvoice(client)}
                  />
                </Row>
              )
            }
          />
          {onSetAutoConfirm && (
            <SwitchRow
              label="Confirm automatically"
              hint={`Requests from ${client.parentName}`}
              value={client.autoConfirm}
              onChange={(on) => onSetAutoConfirm(client, on)}
            />
          )}
        </Card>
      )}
    />
  );
}
