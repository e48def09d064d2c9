import type { ItemActions } from '../../components/media/ItemButtons';
import { useAccount } from '../../hooks/account/useAccount';
import { useAppNavigation } from '../useAppNavigation';
import { ownerActions } from './ownerActions';

/** The user `ownerId` can caption and remove their items. Anyone else can report them. */
export function useItemActions(ownerId: string): ItemActions {
  const { navigate } = useAppNavigation();
  const { user } = useAccount();
  if (user.id === ownerId) return ownerActions;
  return { onReport: ({ id }) => navigate('Report', { kind: 'media', targetId: id }) };
}
