import UserMinus from 'lucide-react-native/icons/user-minus';
import type { Team } from '../../data/teams/records';
import { formatStaffRole } from '../../domain/teams/labels';
import { IconButton } from '../IconButton';
import { Stack } from '../layout';
import { Text } from '../Text';
import { PersonRow, type GetMessageHandler } from './PersonRow';

interface StaffListProps {
  team: Team;
  getMessageHandler: GetMessageHandler;
  onRemoveAssistant?: (userId: string) => Promise<void>;
}

export function StaffList({ team, getMessageHandler, onRemoveAssistant }: StaffListProps) {
  if (team.staffIds.length === 0) return <Text color="secondary">The coach has left Pinnie.</Text>;
  return (
    <Stack gap="sm">
      {team.staffIds.map((userId) => {
        const name = team.staffNames[userId] ?? '';
        const removeButton = onRemoveAssistant && userId !== team.coachId && (
          <IconButton
            icon={UserMinus}
            label={`Remove ${name}`}
            onPress={() => onRemoveAssistant(userId)}
          />
        );
        return (
          <PersonRow
            key={userId}
            name={name}
            detail={formatStaffRole(team, userId)}
            actions={removeButton}
            onMessage={getMessageHandler(userId)}
          />
        );
      })}
    </Stack>
  );
}
