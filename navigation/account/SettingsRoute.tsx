import Constants from 'expo-constants';
import { useFeedback } from '../../components';
import { useAccount } from '../../hooks/account/useAccount';
import { SettingsScreen } from '../../screens/account/SettingsScreen';
import { usePreferences } from '../../stores/preferences';
import { useSignOut } from '../messages/useSignOut';
import { useSettingsMenus } from './useSettingsMenus';

const childSignOutQuestion = {
  title: 'Sign out?',
  message: 'You’ll need a new code from your parent to get back in.',
  confirmLabel: 'Yes, sign out',
  cancelLabel: 'Stay signed in',
};

export function SettingsRoute() {
  const { user, email } = useAccount();
  const { confirm } = useFeedback();
  const signOut = useSignOut();

  async function handleSignOut() {
    if (user.child && !(await confirm(childSignOutQuestion))) return;
    await signOut();
  }

  return (
    <SettingsScreen
      user={user}
      email={email}
      menus={useSettingsMenus()}
      theme={usePreferences((state) => state.theme)}
      version={Constants.expoConfig?.version ?? ''}
      onTheme={(theme) => usePreferences.setState({ theme })}
      onSignOut={handleSignOut}
    />
  );
}
