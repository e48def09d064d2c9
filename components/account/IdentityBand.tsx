import { Avatar, Card, ListRow } from '..';
import { roleLabels, type User } from '../../data/account/records';

export function IdentityBand({ user, email }: { user: User; email: string }) {
  return (
    <Card fill="tint">
      <ListRow
        frame="bare"
        leading={<Avatar name={user.name} photoUrl={user.photoUrl} size={56} ringed />}
        title={user.name}
        detail={[roleLabels[user.role], email]}
      />
    </Card>
  );
}
