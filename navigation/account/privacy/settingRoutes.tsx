import { requestEmailChange } from '../../../api/account/privacy/email';
import { setTopicEnabled } from '../../../api/account/privacy/notifications';
import { changePassword } from '../../../api/account/privacy/password';
import { useFeedback } from '../../../components';
import { useDataExport } from '../../../hooks/account/privacy/useDataExport';
import { useAccount } from '../../../hooks/account/useAccount';
import { useManagedChildren } from '../../../hooks/family/useManagedChildren';
import { useServices } from '../../../hooks/handedIn';
import { ChangeEmailScreen } from '../../../screens/account/privacy/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../../screens/account/privacy/ChangePasswordScreen';
import { NotificationSettingsScreen } from '../../../screens/account/privacy/NotificationSettingsScreen';
import { YourDataScreen } from '../../../screens/account/privacy/YourDataScreen';
import type { RouteProps } from '../../types';
import { useChildDataMenu } from './useChildDataMenu';

export function NotificationSettingsRoute() {
  const { user } = useAccount();
  const { push } = useServices();
  return (
    <NotificationSettingsScreen
      muted={user.mutedTopics}
      onChange={(topic, enabled) => setTopicEnabled(user.id, topic, enabled)}
      onSendTest={push && (() => push.sendTest())}
    />
  );
}

export function ChangeEmailRoute({ navigation }: RouteProps<'ChangeEmail'>) {
  const { email } = useAccount();
  return (
    <ChangeEmailScreen
      currentEmail={email}
      onSubmit={requestEmailChange}
      onDone={navigation.goBack}
    />
  );
}

export function ChangePasswordRoute({ navigation }: RouteProps<'ChangePassword'>) {
  const { toast } = useFeedback();
  return (
    <ChangePasswordScreen
      onSubmit={async (change) => {
        await changePassword(change);
        toast('Password changed');
        navigation.goBack();
      }}
    />
  );
}

export function YourDataRoute() {
  const exportData = useDataExport();
  return (
    <YourDataScreen
      family={useManagedChildren()}
      buildChildMenu={useChildDataMenu()}
      onExport={() => exportData()}
    />
  );
}
