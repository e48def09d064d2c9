import ListIcon from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ComponentType } from 'react';
import {
  Banner,
  Button,
  IconButton,
  Input,
  List,
  optionsOf,
  Row,
  Screen,
  Stack,
  ScrollingTabs,
  Text,
  type Action,
  type EmptyStateProps,
  type Option,
  type PressHandler,
} from '../../components';
import { FilterSheet } from '../../components/discover/FilterSheet';
import { ListingCard } from '../../components/discover/ListingCard';
import { ResultsMap } from '../../components/discover/ResultsMap';
import type { MapProps } from '../../data/discover/map';
import { listingTypePlurals, skillLabels, type ListingType } from '../../data/discover/records';
import {
  noFilters,
  searchDistances,
  type ListingFilters,
  type NearbyListing,
  type SearchOrigin,
} from '../../data/discover/search';
import type { Paged } from '../../data/loadable';
import { sportLabels } from '../../data/sports';

const typeTabs: Option<ListingType | null>[] = [
  { value: null, label: 'All' },
  ...optionsOf(listingTypePlurals),
];

interface DiscoverScreenProps {
  /** Undefined while it loads. */
  origin: SearchOrigin | undefined;
  text: string;
  filters: ListingFilters;
  results: Paged<NearbyListing>;
  /** Null where no map is available. */
  MapView: ComponentType<MapProps> | null;
  onTextChange: (text: string) => void;
  onFiltersChange: (filters: ListingFilters) => void;
  /** Switches the origin between the device location and the profile's ZIP. */
  onToggleOrigin: PressHandler;
  onOpen: (listingId: string) => void;
}

export function DiscoverScreen(props: DiscoverScreenProps) {
  const { origin, text, filters, results, MapView, onTextChange, onFiltersChange, onOpen } = props;
  const [isMapMode, setIsMapMode] = useState(false);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const filterLabels = getFilterLabels(filters);
  const hasResults = Boolean(results.data?.length);
  const isLastPage = hasResults && !results.loadMore && !results.loading && !results.error;

  const widerMiles = searchDistances.find((miles) => miles > filters.miles);
  const widenAction = widerMiles && {
    label: `Widen to ${widerMiles} miles`,
    onPress: () => onFiltersChange({ ...filters, miles: widerMiles }),
  };
  const clearAction = {
    label: 'Clear search and filters',
    onPress() {
      onTextChange('');
      onFiltersChange({ ...noFilters, miles: filters.miles });
    },
  };
  const isNarrowed = text !== '' || filterLabels.length > 0;
  const isEmpty = results.data?.length === 0;

  function getFooterAction(): Action | undefined {
    if (!widenAction) return undefined;
    if (isLastPage) return widenAction;
    return isEmpty && isNarrowed ? clearAction : undefined;
  }
  const footerAction = getFooterAction();

  return (
    <Screen
      fixed
      title="Discover"
      subtitle={origin?.label}
      actions={
        <>
          <IconButton
            icon={LocateFixed}
            look={origin?.source === 'device' ? 'primary' : 'tinted'}
            label={origin?.source === 'device' ? 'Use my ZIP code' : 'Use my location'}
            onPress={props.onToggleOrigin}
          />
          <IconButton
            icon={isMapMode ? ListIcon : MapIcon}
            label={isMapMode ? 'Show list' : 'Show map'}
            onPress={() => setIsMapMode(!isMapMode)}
          />
        </>
      }
      toolbar={
        <>
          <Row>
            <SearchBox text={text} onChange={onTextChange} />
            <IconButton
              icon={SlidersHorizontal}
              label="Filters"
              count={filterLabels.length}
              onPress={() => setIsFilterSheetOpen(true)}
            />
          </Row>
          <ScrollingTabs
            label="Listing type"
            options={typeTabs}
            value={filters.type}
            onChange={(type) => onFiltersChange({ ...filters, type })}
          />
        </>
      }
    >
      {isMapMode && MapView && origin && hasResults ? (
        <ResultsMap MapView={MapView} origin={origin} results={results} onOpen={onOpen} />
      ) : (
        <List
          state={results}
          header={
            <>
              {isMapMode && !MapView && (
                <Banner message="The map isn’t available in this version of Pinnie, so results are shown as a list." />
              )}
              <Text variant="caption" color="secondary">
                {[`Within ${filters.miles} miles`, ...filterLabels, 'Nearest first'].join(' · ')}
              </Text>
            </>
          }
          footer={footerAction && <Button {...footerAction} look="link" small />}
          empty={buildEmptyState(filters.miles, widenAction, isNarrowed ? clearAction : undefined)}
          renderItem={(listing) => (
            <ListingCard
              listing={listing}
              miles={listing.miles}
              onPress={() => onOpen(listing.id)}
            />
          )}
        />
      )}
      {isFilterSheetOpen && (
        <FilterSheet
          filters={filters}
          onChange={onFiltersChange}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

function SearchBox({ text, onChange }: { text: string; onChange: (text: string) => void }) {
  return (
    <Stack grow>
      <Input
        label="Search"
        placeholder="Name, sport or town"
        icon={Search}
        value={text}
        onChangeText={onChange}
        maxLength={100}
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          text !== '' && (
            <IconButton
              look="plain"
              icon={X}
              label="Clear the search"
              onPress={() => onChange('')}
            />
          )
        }
      />
    </Stack>
  );
}

const getFilterLabels = ({ type, sport, ageGroup, skill }: ListingFilters) =>
  [
    type && listingTypePlurals[type],
    sport && sportLabels[sport],
    ageGroup,
    skill && skillLabels[skill],
  ].filter((label) => label !== null);

function buildEmptyState(
  miles: number,
  widenAction?: Action,
  clearAction?: Action,
): EmptyStateProps {
  const base = { icon: SearchX, title: `Nothing within ${miles} miles` };
  if (widenAction) return { ...base, message: 'Try widening the distance.', action: widenAction };
  if (clearAction)
    return { ...base, message: 'Try other words or fewer filters.', action: clearAction };
  return { ...base, message: 'Nobody near you has a listing yet. Tell your coach about Pinnie.' };
}
