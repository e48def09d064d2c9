import type { Child } from '../../data/family/records';
import { listSports } from '../../data/sports';
import { ageOf } from '../../domain/family/age';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';

interface ChildRowProps {
  child: Child;
  now: Date;
  onPress?: () => void;
}

/** A child's name, age and sports, as the first row of a Card. */
export function ChildRow({ child, now, onPress }: ChildRowProps) {
  return (
    <ListRow
      frame="bare"
      leading={<Avatar name={child.firstName} size={52} ringed />}
      title={child.firstName}
      detail={`Age ${ageOf(child.birthYear, now)} · ${listSports(child.sports)}`}
      onPress={onPress}
    />
  );
}
