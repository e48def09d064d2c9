import { Screen } from '../../components';
import { IdentityBand } from '../../components/account/IdentityBand';
import { Menu, type MenuItem } from '../../components/Menu';
import type { User } from '../../data/account/records';

interface ProfileScreenProps {
  user: User;
  email: string;
  business: MenuItem[];
  account: MenuItem[];
}

/** A pro's own tab. */
export function ProfileScreen({ user, email, business, account }: ProfileScreenProps) {
  return (
    <Screen title="Profile">
      <IdentityBand user={user} email={email} />
      <Menu title="Your business" items={business} />
      <Menu title="Your account" items={account} />
    </Screen>
  );
}
