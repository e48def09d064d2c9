import Car from 'lucide-react-native/icons/car';
import { Badge, Button, Card, ListRow, Row, useFeedback } from '../..';
import type { Ride } from '../../../data/teams/schedule/records';
import {
  getAdultName,
  getOwnPlayers,
  getRiderName,
  type EventView,
  type JoinedPlayer,
} from '../../../domain/teams/schedule/eventView';
import { countFreeSeats } from '../../../domain/teams/schedule/involvement';
import { counted, listed } from '../../../domain/words';

export interface RideActions {
  onTakeSeat: (driverId: string, childId: string) => Promise<void>;
  onLeaveSeat: (childId: string) => Promise<void>;
  onWithdraw: () => Promise<void>;
}

interface RideCardProps extends RideActions {
  view: EventView;
  ride: Ride;
  onChange: () => void;
}

const withdrawQuestion = {
  title: 'Withdraw your ride?',
  message: 'Any riders lose their seats, and their families are told.',
  confirmLabel: 'Withdraw ride',
  danger: true,
};

export function RideCard({ view, ride, ...actions }: RideCardProps) {
  const { confirm } = useFeedback();
  const driver = getAdultName(view, ride.driverId);
  const left = countFreeSeats(ride);
  const riders = listed(ride.childIds.map((childId) => getRiderName(view, childId)));

  function renderSeatButton({ childId, firstName }: JoinedPlayer) {
    const seated = ride.childIds.includes(childId);
    if (!seated && left === 0) return null;
    const label = seated ? `Give up ${firstName}’s seat` : `Take a seat for ${firstName}`;
    return (
      <Button
        key={childId}
        small
        look={seated ? 'outline' : 'tinted'}
        label={label}
        name={`${label} with ${driver}`}
        onPress={() =>
          seated ? actions.onLeaveSeat(childId) : actions.onTakeSeat(ride.driverId, childId)
        }
      />
    );
  }

  const isOwn = ride.driverId === view.uid;
  return (
    <Card>
      <ListRow
        frame="bare"
        icon={Car}
        title={isOwn ? 'You’re driving' : driver}
        detail={[ride.note, riders && `Riding: ${riders}`]}
      >
        <Badge
          label={left > 0 ? `${counted(left, 'seat')} left` : 'Full'}
          tone={left > 0 ? 'waiting' : 'finished'}
        />
      </ListRow>
      {isOwn ? (
        <Row>
          <Button
            label="Change"
            name="Change ride"
            look="tinted"
            small
            grow
            onPress={actions.onChange}
          />
          <Button
            label="Withdraw"
            look="outline"
            small
            grow
            onPress={async () => (await confirm(withdrawQuestion)) && actions.onWithdraw()}
          />
        </Row>
      ) : (
        getOwnPlayers(view).map(renderSeatButton)
      )}
    </Card>
  );
}
