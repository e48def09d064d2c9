import { useState } from 'react';
import { watchPortfolio } from '../../api/media/portfolio';
import { LoadStatus, Section, Text } from '../../components';
import { Gallery } from '../../components/media/Gallery';
import { buildGridRows, MediaRow } from '../../components/media/MediaRow';
import { useLive } from '../../hooks/useLive';
import { useAppNavigation } from '../useAppNavigation';
import { useItemActions } from './useItemActions';

const previewCount = 6;

/** The latest portfolio items of `proId`, for their listing page. */
export function PortfolioPreview({ proId }: { proId: string }) {
  const { navigate } = useAppNavigation();
  const [openId, setOpenId] = useState<string | null>(null);
  const actions = useItemActions(proId);
  const portfolio = useLive(watchPortfolio(proId, previewCount));
  const items = portfolio.data ?? [];
  const link = { label: 'Full portfolio', onPress: () => navigate('Portfolio', { proId }) };
  return (
    <Section title="Portfolio" link={items.length === previewCount ? link : undefined}>
      <LoadStatus state={portfolio} />
      {portfolio.data?.length === 0 && <Text color="secondary">No photos or videos yet.</Text>}
      {buildGridRows(items).map((row) => (
        <MediaRow key={row.id} row={row} onOpen={setOpenId} />
      ))}
      <Gallery items={items} actions={actions} openId={openId} onOpen={setOpenId} />
    </Section>
  );
}
