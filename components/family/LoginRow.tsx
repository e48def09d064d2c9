import KeyRound from 'lucide-react-native/icons/key-round';
import type { Child, ChildPermission } from '../../data/family/records';
import { isLoginAge, loginAgeMessage } from '../../domain/family/login';
import { listed } from '../../domain/words';
import { Card } from '../Card';
import { optionsOf } from '../choices';
import { ListRow } from '../ListRow';

interface LoginRowProps {
  child: Child;
  now: Date;
  /** Undefined unless the viewer is the owning parent. */
  onManage?: () => void;
}

const shortLabels: Record<ChildPermission, string> = {
  calendar: 'calendar',
  announcements: 'announcements',
  msgTeammates: 'teammate messages',
  msgCoaches: 'coach messages',
  media: 'media',
};

/** Shows whether `child` has a login, and which permissions are enabled. */
export function LoginRow(props: LoginRowProps) {
  return (
    <Card fill="tint">
      <ListRow frame="bare" icon={KeyRound} {...getRowContent(props)} />
    </Card>
  );
}

function getRowContent({ child, now, onManage }: LoginRowProps) {
  if (child.loginUserId) {
    const enabled = optionsOf(shortLabels).filter(({ value }) => child.permissions[value]);
    const detail =
      enabled.length > 0
        ? `On: ${listed(enabled.map(({ label }) => label))}`
        : 'All permissions off';
    return { title: `${child.firstName}’s login`, detail, onPress: onManage };
  }
  if (!isLoginAge(child.birthYear, now)) return { title: 'No login', detail: loginAgeMessage };
  if (!onManage) {
    return { title: 'No login', detail: `${child.guardianNames[child.parentId]} can create one.` };
  }
  return {
    title: 'Create a login',
    detail: `You choose what ${child.firstName} can see and do.`,
    onPress: onManage,
  };
}
