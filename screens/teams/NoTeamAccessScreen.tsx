import Lock from 'lucide-react-native/icons/lock';
import { Outcome, Screen } from '../../components';

export function NoTeamAccessScreen() {
  return (
    <Screen title="Team">
      <Outcome
        muted
        icon={Lock}
        title="You’re not on this team"
        message="Only its coaches and families can see it. If that’s a mistake, ask the coach for an invitation."
      />
    </Screen>
  );
}
