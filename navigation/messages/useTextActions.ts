import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useFeedback } from '../../components';
import type { MenuItem } from '../../components/Menu';
import { listLinks } from '../../domain/messages/links';
import { useAccount } from '../../hooks/account/useAccount';
import { useDevice } from '../../hooks/handedIn';

/** The actions on a message's text: copy it and, for adults only, open its links. */
export function useTextActions() {
  const { clipboard, otherApps } = useDevice();
  const { toast } = useFeedback();
  const { user } = useAccount();

  async function copyText(body: string) {
    await clipboard.copy(body);
    toast('Copied.');
  }

  function getTextActions(body: string): MenuItem[] {
    if (!body) return [];
    const links = user.child ? [] : listLinks(body);
    const linkActions = links.map(({ hostname, href }) => ({
      icon: ExternalLink,
      title: `Open ${hostname}`,
      onPress: () => otherApps.open(href),
    }));
    return [...linkActions, { icon: Copy, title: 'Copy text', onPress: () => copyText(body) }];
  }

  return { copyText, getTextActions };
}
