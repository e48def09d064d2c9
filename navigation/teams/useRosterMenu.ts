import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { MenuItem } from '../../components/Menu';
import { getTeamChatId } from '../../data/messages/ids';
import { useRosterExport } from '../../hooks/teams/import/useRosterExport';
import type { TeamMembership } from '../../hooks/teams/useTeamMembership';
import { useAppNavigation } from '../useAppNavigation';

/** Staff actions, listed both under the roster and in the team's settings. */
export function useRosterMenu({ team, canManage }: TeamMembership): MenuItem[] {
  const { navigate } = useAppNavigation();
  const chatItem = {
    icon: MessagesSquare,
    title: 'Team chat',
    detail: 'For the coaches and parents',
    onPress: () => navigate('Thread', { conversationId: getTeamChatId(team.id) }),
  };
  const importItem = {
    icon: FileUp,
    title: 'Import a roster',
    detail: 'From a spreadsheet or another team app',
    onPress: () => navigate('Import', { teamId: team.id, kind: 'roster' }),
  };
  const exportItem = {
    icon: FileDown,
    title: 'Export the roster',
    detail: 'As a CSV file',
    onPress: useRosterExport(team),
  };
  return canManage ? [chatItem, importItem, exportItem] : [chatItem, exportItem];
}
