import { useState } from 'react';
import { noFilters } from '../../data/discover/search';
import { useListingSearch } from '../../hooks/discover/useListingSearch';
import { useSearchOrigin } from '../../hooks/discover/useSearchOrigin';
import { useDevice } from '../../hooks/handedIn';
import { DiscoverScreen } from '../../screens/discover/DiscoverScreen';
import { useAppNavigation } from '../useAppNavigation';
import { useRefocusEffect } from './useRefocusEffect';

export function DiscoverRoute() {
  const { navigate } = useAppNavigation();
  const { MapView } = useDevice();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(noFilters);
  const { origin, toggleOrigin, refreshPosition } = useSearchOrigin();
  const results = useListingSearch(origin, filters, text);
  // Neither the position nor the results are live.
  useRefocusEffect(() => {
    void refreshPosition();
    results.retry();
  });

  return (
    <DiscoverScreen
      origin={origin.data}
      text={text}
      filters={filters}
      results={results}
      MapView={MapView}
      onTextChange={setText}
      onFiltersChange={setFilters}
      onToggleOrigin={toggleOrigin}
      onOpen={(listingId) => navigate('Listing', { listingId })}
    />
  );
}
