import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { Avatar, Button, ChoiceCard, EmptyState, Loaded, Stack } from '../../../components';
import type { Child } from '../../../data/family/records';
import type { Loadable } from '../../../data/loadable';
import { ageOf } from '../../../domain/family/age';
import { toggled } from '../../../domain/lists';

export interface ChildrenStepProps {
  familyChildren: Loadable<Child[]>;
  childIds: string[];
  now: Date;
  onChangeChildIds: (childIds: string[]) => void;
  onAddChild: () => void;
}

export function ChildrenStep(props: ChildrenStepProps) {
  const { familyChildren, childIds, now, onChangeChildIds, onAddChild } = props;
  const addChild = { label: 'Add a child', onPress: onAddChild };
  return (
    <Loaded state={familyChildren}>
      {(children) =>
        children.length === 0 ? (
          <EmptyState
            icon={Users}
            title="Add your child first"
            message="A first name and a birth year are all it takes."
            action={addChild}
          />
        ) : (
          <Stack gap="sm">
            {children.map(({ id, firstName, birthYear }) => (
              <ChoiceCard
                key={id}
                role="checkbox"
                leading={<Avatar name={firstName} />}
                title={firstName}
                detail={`Age ${ageOf(birthYear, now)}`}
                selected={childIds.includes(id)}
                onPress={() => onChangeChildIds(toggled(childIds, id))}
              />
            ))}
            <Button {...addChild} icon={Plus} look="link" />
          </Stack>
        )
      }
    </Loaded>
  );
}
