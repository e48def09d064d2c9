import Constants from 'expo-constants';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import Wallet from 'lucide-react-native/icons/wallet';
import { signOut } from '../../api/account/signIn';
import { isAdultRole } from '../../data/account/records';
import { useAccount } from '../../hooks/account/useAccount';
import { SettingsScreen } from '../../screens/account/SettingsScreen';
import { usePreferences } from '../../stores/preferences';
import { useAppNavigation } from '../useAppNavigation';

export function SettingsRoute() {
  const { navigate } = useAppNavigation();
  const { user, email, pro } = useAccount();
  const profile = [
    { icon: UserRoundPen, title: 'Edit profile', onPress: () => navigate('EditProfile') },
    ...(pro
      ? [{ icon: Wallet, title: 'Payment handles', onPress: () => navigate('PaymentHandles') }]
      : []),
  ];
  return (
    <SettingsScreen
      user={user}
      email={email}
      menus={isAdultRole(user.role) ? { Profile: profile } : {}}
      theme={usePreferences((state) => state.theme)}
      version={Constants.expoConfig?.version ?? ''}
      onTheme={(theme) => usePreferences.setState({ theme })}
      onSignOut={signOut}
    />
  );
}
