import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import Wallet from 'lucide-react-native/icons/wallet';
import type { MenuItem } from '../../components/Menu';
import { useAccount } from '../../hooks/account/useAccount';
import { useAppNavigation } from '../useAppNavigation';

/** Returns the Settings menus for the current user's role, keyed by section title. */
export function useSettingsMenus(): Record<string, MenuItem[]> {
  const { navigate } = useAppNavigation();
  const { user, pro } = useAccount();
  const profileItem = {
    icon: UserRoundPen,
    title: 'Edit profile',
    onPress: () => navigate('EditProfile'),
  };
  const handlesItem = {
    icon: Wallet,
    title: 'Payment handles',
    onPress: () => navigate('PaymentHandles'),
  };
  const signInItems = [
    { icon: Mail, title: 'Change email', onPress: () => navigate('ChangeEmail') },
    { icon: KeyRound, title: 'Change password', onPress: () => navigate('ChangePassword') },
  ];
  const noticeItem = {
    icon: FileText,
    title: 'Privacy notice',
    onPress: () => navigate('PrivacyNotice'),
  };

  if (user.role === 'child') return { Privacy: [noticeItem] };
  if (user.role === 'admin') return { Account: signInItems, Privacy: [noticeItem] };
  return {
    Account: [
      ...(pro ? [profileItem, handlesItem] : [profileItem]),
      { icon: Bell, title: 'Notifications', onPress: () => navigate('NotificationSettings') },
      ...signInItems,
    ],
    Privacy: [
      { icon: Ban, title: 'Blocked people', onPress: () => navigate('BlockedPeople') },
      { icon: Download, title: 'Your data', onPress: () => navigate('YourData') },
      noticeItem,
      {
        icon: Trash,
        title: 'Delete account',
        danger: true,
        onPress: () => navigate('DeleteAccount'),
      },
    ],
  };
}
