import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { Avatar, Badge, Button, List, ListRow, Screen, Section } from '../../components';
import type { Registration } from '../../data/discover/programs/records';
import type { Child } from '../../data/family/records';
import type { Paged } from '../../data/loadable';
import type { Team } from '../../data/teams/records';

interface RegistrantsScreenProps {
  team: Team;
  ownChildren: Child[];
  registrations: Paged<Registration>;
  onAdd: (childId: string) => Promise<void>;
  onDone: () => void;
}

export function RegistrantsScreen(props: RegistrantsScreenProps) {
  const { team, ownChildren, registrations, onAdd, onDone } = props;

  const renderChild = (childId: string, name: string, detail: string[]) => (
    <ListRow
      key={childId}
      leading={<Avatar name={name} />}
      title={name}
      detail={detail}
      trailing={
        team.childIds.includes(childId) ? (
          <Badge label="On team" tone="finished" />
        ) : (
          <Button label="Add" name={`Add ${name}`} small onPress={() => onAdd(childId)} />
        )
      }
    />
  );

  return (
    <Screen
      fixed
      title="Add from sign-ups"
      subtitle={team.name}
      footer={<Button label="Done" look="strong" onPress={onDone} />}
    >
      <List
        state={registrations}
        header={
          ownChildren.length > 0 && (
            <>
              <Section title="Your children">
                {ownChildren.map(({ id, firstName, birthYear }) =>
                  renderChild(id, firstName, [`Born in ${birthYear}`]),
                )}
              </Section>
              <Section title="Sign-ups" />
            </>
          )
        }
        renderItem={({ childId, childName, birthYear, parentName, program }) =>
          renderChild(childId, childName, [`Born in ${birthYear} · ${parentName}`, program.title])
        }
        empty={{
          icon: ClipboardList,
          title: 'No sign-ups yet',
          message: 'Children who sign up for your tryouts, camps and teams show here.',
        }}
      />
    </Screen>
  );
}
