import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { Avatar, Button, ChoiceCard, EmptyState, Loaded, Stack } from '../../../components';
import { GuardianWarning } from '../../../components/booking/GuardianWarning';
import type { AgeGroup } from '../../../data/discover/records';
import type { Child } from '../../../data/family/records';
import type { Loadable } from '../../../data/loadable';
import { formatAges } from '../../../domain/discover/format';
import { matchesAgeGroups } from '../../../domain/discover/programs/signUp';
import { ageOf } from '../../../domain/family/age';
import { toggled } from '../../../domain/lists';

export interface ChildrenStepProps {
  familyChildren: Loadable<Child[]>;
  childIds: string[];
  /** The trainer's. Empty for all ages. */
  ageGroups: AgeGroup[];
  now: Date;
  onChangeChildIds: (childIds: string[]) => void;
  onAddChild: () => void;
}

export function ChildrenStep(props: ChildrenStepProps) {
  const { familyChildren, childIds, ageGroups, now, onChangeChildIds, onAddChild } = props;
  const addChild = { label: 'Add a child', onPress: onAddChild };

  function describeAge(birthYear: number): string {
    const age = `Age ${ageOf(birthYear, now)}`;
    if (matchesAgeGroups(ageGroups, birthYear, now)) return age;
    return `${age}. This trainer works with ${formatAges({ ageGroups })}, but you can still ask.`;
  }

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
                detail={describeAge(birthYear)}
                selected={childIds.includes(id)}
                onPress={() => onChangeChildIds(toggled(childIds, id))}
              />
            ))}
            <GuardianWarning
              selectedChildren={children.filter(({ id }) => childIds.includes(id))}
            />
            <Button {...addChild} icon={Plus} look="link" />
          </Stack>
        )
      }
    </Loaded>
  );
}
