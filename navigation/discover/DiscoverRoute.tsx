import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { noFilters } from '../../data/discover/search';
import { useListingSearch } from '../../hooks/discover/useListingSearch';
import { useSearchOrigin } from '../../hooks/discover/useSearchOrigin';
import { useDevice } from '../../hooks/handedIn';
import { DiscoverScreen } from '../../screens/discover/DiscoverScreen';
import { useAppNavigation } from '../useAppNavigation';

/** Search results are fetched, not live, so returning to the screen refreshes them. */
function useRefreshOnRefocus(refresh: () => void) {
  const wasFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasFocused.current) refresh();
      wasFocused.current = true;
    }, [refresh]),
  );
}

export function DiscoverRoute() {
  const { navigate } = useAppNavigation();
  const { MapView } = useDevice();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(noFilters);
  const { origin, toggleOrigin } = useSearchOrigin();
  const results = useListingSearch(origin, filters, text);
  useRefreshOnRefocus(results.retry);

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
