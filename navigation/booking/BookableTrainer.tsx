import type { ReactNode } from 'react';
import { watchListing } from '../../api/discover/listings';
import { AwaitRecord } from '../../components';
import type { Listing } from '../../data/discover/records';
import { isOpenToFamilies } from '../../domain/discover/visibility';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { NotBookableScreen } from '../../screens/booking/book/NotBookableScreen';
import { useAppNavigation } from '../useAppNavigation';

interface BookableTrainerProps {
  proId: string;
  children: (listing: Listing) => ReactNode;
}

/** Renders `children` only while `proId` is a trainer who accepts requests. */
export function BookableTrainer({ proId, children }: BookableTrainerProps) {
  const navigation = useAppNavigation();
  const now = useNow();
  const state = useLive(watchListing(proId));
  const listing = state.data;
  const acceptsBookings = listing?.type === 'trainer' && isOpenToFamilies(listing, now);
  if (listing !== undefined && !acceptsBookings) {
    return <NotBookableScreen onDiscover={() => navigation.replace('Explore')} />;
  }
  return (
    <AwaitRecord title="Book" state={state}>
      {children}
    </AwaitRecord>
  );
}
