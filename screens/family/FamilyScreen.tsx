import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { Button, Card, EmptyState, Loaded, Screen, Section } from '../../components';
import { ChildRow } from '../../components/family/ChildRow';
import { FamilyTeams } from '../../components/family/FamilyTeams';
import { LoginRow } from '../../components/family/LoginRow';
import { Menu, type MenuItem } from '../../components/Menu';
import type { Child } from '../../data/family/records';
import type { Loadable } from '../../data/loadable';
import type { Team } from '../../data/teams/records';

interface FamilyScreenProps {
  family: Loadable<Child[]>;
  teams: Loadable<Team[]>;
  viewerId: string;
  now: Date;
  menu: MenuItem[];
  onAddChild: () => void;
  onOpenChild: (child: Child) => void;
  onManageLogin: (child: Child) => void;
  onOpenTeam: (team: Team) => void;
}

export function FamilyScreen(props: FamilyScreenProps) {
  const { family, teams, viewerId, now, menu, onOpenChild, onManageLogin, onOpenTeam } = props;
  const addChild = { label: 'Add a child', onPress: props.onAddChild };
  return (
    <Screen title="Family">
      <Section title="Children">
        <Loaded state={family}>
          {(children) => (
            <>
              {children.map((child) => (
                <Card key={child.id}>
                  <ChildRow child={child} now={now} onPress={() => onOpenChild(child)} />
                  <LoginRow
                    child={child}
                    now={now}
                    onManage={child.parentId === viewerId ? () => onManageLogin(child) : undefined}
                  />
                </Card>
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
      {Boolean(family.data?.length) && (
        <FamilyTeams teams={teams} family={family.data} onOpen={onOpenTeam} />
      )}
      {/* Shown after the lists, so that they do not move it under a finger. */}
      {!family.loading && !teams.loading && <Menu title="Your account" items={menu} />}
    </Screen>
  );
}
