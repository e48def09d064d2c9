import { Banner, Button, Screen } from '../../components';
import { SlotPicker, type SlotPickerProps } from '../../components/booking/SlotPicker';
import type { Booking } from '../../data/booking/records';
import type { Slot } from '../../domain/booking/slots';
import { formatWhen } from '../../domain/timeLabels';

interface MoveBookingScreenProps {
  booking: Booking;
  picker: SlotPickerProps;
  onSubmit: (slot: Slot) => Promise<void>;
}

export function MoveBookingScreen({ booking, picker, onSubmit }: MoveBookingScreenProps) {
  const { selectedSlot } = picker;
  return (
    <Screen
      title="Move session"
      subtitle={booking.proName}
      footer={
        <Button
          label="Ask to move"
          disabled={!selectedSlot}
          onPress={() => selectedSlot && onSubmit(selectedSlot)}
        />
      }
    >
      <Banner
        message={`Pick another time at the same price. You keep your invoice, and your seat on ${formatWhen(booking.start, booking.timeZone)} until the move is confirmed.`}
      />
      <SlotPicker {...picker} />
    </Screen>
  );
}
