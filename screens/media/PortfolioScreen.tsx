import Eye from 'lucide-react-native/icons/eye';
import { Banner } from '../../components';
import { portfolioFileLimit } from '../../data/media/limits';
import { AlbumScreen, type AlbumProps } from './AlbumScreen';

const ownerEmptyState = {
  title: 'Show your best work',
  message: 'Families look here before they book. Add a few favorites, then tap one to caption it.',
};
const visitorEmptyState = {
  title: 'Nothing here yet',
  message: 'Send a message to ask for samples.',
};

export function PortfolioScreen({ proName, ...album }: AlbumProps & { proName?: string }) {
  return (
    <AlbumScreen
      {...album}
      title="Portfolio"
      subtitle={proName}
      fileLimit={portfolioFileLimit}
      empty={album.isOwner ? ownerEmptyState : visitorEmptyState}
      intro={
        album.isOwner && (
          <Banner
            icon={Eye}
            message="Every adult on Pinnie can see these. Show a child only with their parent’s permission, and leave names out."
          />
        )
      }
    />
  );
}
