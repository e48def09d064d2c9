import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { call } from '../../../api/call';
import { useFeedback } from '../../../components';
import type { MenuItem } from '../../../components/Menu';
import type { ChildSummary } from '../../../data/account/privacy/calls';
import { useDataExport } from '../../../hooks/account/privacy/useDataExport';

/** Returns a function that builds a child's Export and Erase menu items. */
export function useChildDataMenu(onErased?: () => void) {
  const { confirm, toast } = useFeedback();
  const exportData = useDataExport();

  async function eraseChild({ id, firstName }: ChildSummary) {
    const confirmed = await confirm({
      title: `Erase ${firstName} from Pinnie?`,
      message: `This removes ${firstName}’s profile, login, messages and team places for every guardian, and cancels upcoming bookings. It can’t be undone.`,
      confirmLabel: 'Erase for good',
      danger: true,
    });
    if (!confirmed) return;
    await call('eraseChild', { childId: id });
    toast(`${firstName}’s data was erased`);
    onErased?.();
  }

  return (child: ChildSummary): MenuItem[] => [
    { icon: Download, title: `Export ${child.firstName}’s data`, onPress: () => exportData(child) },
    {
      icon: Trash,
      title: `Erase ${child.firstName}’s data`,
      danger: true,
      onPress: () => eraseChild(child),
    },
  ];
}
