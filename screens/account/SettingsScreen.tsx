import LogOut from 'lucide-react-native/icons/log-out';
import { Button, optionsOf, Screen, Section, Segmented, Text } from '../../components';
import { IdentityBand } from '../../components/account/IdentityBand';
import { PermissionSummary } from '../../components/family/PermissionSummary';
import { Menu, type MenuItem } from '../../components/Menu';
import type { User } from '../../data/account/records';
import { themeLabels, type ThemeChoice } from '../../data/themeChoice';

interface SettingsScreenProps {
  user: User;
  email: string;
  menus: Record<string, MenuItem[]>;
  theme: ThemeChoice;
  version: string;
  onTheme: (theme: ThemeChoice) => void;
  onSignOut: () => Promise<void>;
}

export function SettingsScreen({
  user,
  email,
  menus,
  theme,
  version,
  onTheme,
  onSignOut,
}: SettingsScreenProps) {
  return (
    <Screen title="Settings">
      <IdentityBand user={user} email={email} />
      {user.child && <PermissionSummary permissions={user.child.permissions} />}
      {Object.entries(menus).map(([title, items]) => (
        <Menu key={title} title={title} items={items} />
      ))}
      <Section title="Theme">
        <Segmented
          label="Theme"
          options={optionsOf(themeLabels)}
          value={theme}
          onChange={onTheme}
        />
      </Section>
      <Button label="Sign out" icon={LogOut} look="outline" onPress={onSignOut} />
      <Text variant="caption" color="secondary" centered>
        Pinnie {version}
      </Text>
    </Screen>
  );
}
