import { useState } from 'react';
import { optionsOf, Screen, Segmented } from '../../components';
import {
  BookingList,
  periodLabels,
  type BookingListProps,
  type Period,
} from '../../components/booking/BookingList';

interface MyBookingsScreenProps extends BookingListProps {
  onDiscover: () => void;
}

export function MyBookingsScreen({ onDiscover, ...listProps }: MyBookingsScreenProps) {
  const [period, setPeriod] = useState<Period>('upcoming');
  return (
    <Screen
      fixed
      title="My bookings"
      toolbar={
        <Segmented
          label="Show"
          options={optionsOf(periodLabels)}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      <BookingList
        {...listProps}
        period={period}
        emptyAction={{ label: 'Find a trainer', onPress: onDiscover }}
      />
    </Screen>
  );
}
