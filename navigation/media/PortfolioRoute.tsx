import { watchListing } from '../../api/discover/listings';
import { watchPortfolio } from '../../api/media/portfolio';
import { useAccount } from '../../hooks/account/useAccount';
import { useUploader } from '../../hooks/media/useUploader';
import { useLive } from '../../hooks/useLive';
import { useLivePages } from '../../hooks/useLivePages';
import { PortfolioScreen } from '../../screens/media/PortfolioScreen';
import type { RouteProps } from '../types';
import { useItemActions } from './useItemActions';

export function PortfolioRoute({ route }: RouteProps<'Portfolio'>) {
  const { user } = useAccount();
  const proId = route.params?.proId ?? user.id;
  const isOwner = proId === user.id && user.role === 'media';
  return (
    <PortfolioScreen
      isOwner={isOwner}
      proName={useLive(isOwner ? null : watchListing(proId)).data?.owner.name}
      items={useLivePages((count) => watchPortfolio(proId, count))}
      actions={useItemActions(proId)}
      uploader={useUploader(null)}
    />
  );
}
