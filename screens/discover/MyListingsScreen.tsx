import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button, IconTile, List, ListRow, Screen, Sheet, Stack } from '../../components';
import { listingIcons } from '../../components/discover/listingIcons';
import { OwnListingRow } from '../../components/discover/OwnListingRow';
import { listingTypeLabels, type Listing, type ProgramType } from '../../data/discover/records';
import type { Paged } from '../../data/loadable';

const programChoices: { type: ProgramType; detail: string }[] = [
  { type: 'camp', detail: 'A day or more of coaching' },
  { type: 'league', detail: 'A season of games' },
  { type: 'tournament', detail: 'A competition on set dates' },
  { type: 'tryout', detail: 'One session to pick players' },
  { type: 'facility', detail: 'A gym, field, pool or rink' },
  { type: 'team', detail: 'With its own roster and schedule' },
];

interface MyListingsScreenProps {
  listings: Paged<Listing>;
  onOpen: (listingId: string) => void;
  /** Undefined for a trainer or media pro, whose only listing is made from their profile. */
  onCreate?: (type: ProgramType) => void;
}

export function MyListingsScreen({ listings, onOpen, onCreate }: MyListingsScreenProps) {
  const [isChoosingType, setIsChoosingType] = useState(false);
  return (
    <Screen
      fixed
      title="Listings"
      footer={
        onCreate && (
          <Button icon={Plus} label="New listing" onPress={() => setIsChoosingType(true)} />
        )
      }
    >
      <List
        state={listings}
        empty={{
          icon: Megaphone,
          title: 'No listings yet',
          message: onCreate
            ? 'List a camp, league, tournament, tryout, facility or team for families nearby to find.'
            : 'Your listing is being made from your profile. It will be here in a moment.',
        }}
        renderItem={(listing) => (
          <OwnListingRow listing={listing} onPress={() => onOpen(listing.id)} />
        )}
      />
      {isChoosingType && onCreate && (
        <Sheet title="What are you listing?" onClose={() => setIsChoosingType(false)}>
          <Stack>
            {programChoices.map(({ type, detail }) => (
              <ListRow
                key={type}
                frame="bare"
                leading={<IconTile icon={listingIcons[type]} />}
                title={listingTypeLabels[type]}
                detail={detail}
                onPress={() => {
                  setIsChoosingType(false);
                  onCreate(type);
                }}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </Screen>
  );
}
