import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Card, IconButton, Screen } from '../../components';
import { ChildRow } from '../../components/family/ChildRow';
import { LoginRow } from '../../components/family/LoginRow';
import { Menu, type MenuItem } from '../../components/Menu';
import type { Child } from '../../data/family/records';

interface ChildScreenProps {
  child: Child;
  now: Date;
  menu: MenuItem[];
  /** `onEdit` and `onManageLogin` are undefined unless the viewer is the owning parent. */
  onEdit?: () => void;
  onManageLogin?: () => void;
  /** The sections that each area fills in. */
  children: ReactNode;
}

export function ChildScreen({
  child,
  now,
  menu,
  onEdit,
  onManageLogin,
  children,
}: ChildScreenProps) {
  return (
    <Screen
      title={child.firstName}
      actions={
        onEdit && <IconButton icon={Pencil} label={`Edit ${child.firstName}`} onPress={onEdit} />
      }
    >
      <Card>
        <ChildRow child={child} now={now} />
        <LoginRow child={child} now={now} onManage={onManageLogin} />
      </Card>
      {children}
      <Menu title="Privacy" items={menu} />
    </Screen>
  );
}
