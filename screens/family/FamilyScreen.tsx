import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { Avatar, Button, EmptyState, ListRow, Loaded, Screen, Section } from '../../components';
import { Menu, type MenuItem } from '../../components/Menu';
import type { Child } from '../../data/family/records';
import type { Loadable } from '../../data/loadable';
import { listSports } from '../../data/sports';
import { ageOf } from '../../domain/family/age';

interface FamilyScreenProps {
  family: Loadable<Child[]>;
  now: Date;
  menu: MenuItem[];
  onAddChild: () => void;
  onOpenChild: (child: Child) => void;
}

export function FamilyScreen({ family, now, menu, onAddChild, onOpenChild }: FamilyScreenProps) {
  const addChild = { label: 'Add a child', onPress: onAddChild };
  return (
    <Screen title="Family">
      <Section title="Children">
        <Loaded state={family}>
          {(children) => (
            <>
              {children.map((child) => (
                <ListRow
                  key={child.id}
                  leading={<Avatar name={child.firstName} />}
                  title={child.firstName}
                  detail={`Age ${ageOf(child.birthYear, now)} · ${listSports(child.sports)}`}
                  onPress={() => onOpenChild(child)}
                />
              ))}
              {children.length > 0 ? (
                <Button {...addChild} icon={Plus} look="tinted" />
              ) : (
                <EmptyState
                  icon={Users}
                  title="Who’s playing?"
                  message="Add a child to book sessions and join teams."
                  action={addChild}
                />
              )}
            </>
          )}
        </Loaded>
      </Section>
      <Menu title="Your account" items={menu} />
    </Screen>
  );
}
