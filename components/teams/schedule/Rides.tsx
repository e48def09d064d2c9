import { useState } from 'react';
import { Section, Sheet, StepperField, SubmitButton, Text, TextField, useForm } from '../..';
import { maxSeats, rideFields, type RideFields } from '../../../data/teams/schedule/calls';
import type { EventView } from '../../../domain/teams/schedule/eventView';
import { findRideByDriver } from '../../../domain/teams/schedule/involvement';
import { RideCard, type RideActions } from './RideCard';

interface RidesProps extends RideActions {
  view: EventView;
  onOffer: (offer: RideFields) => Promise<void>;
}

export function Rides({ view, onOffer, ...actions }: RidesProps) {
  const [offering, setOffering] = useState(false);
  const own = findRideByDriver(view.event, view.uid);
  const offer = () => setOffering(true);
  return (
    <Section title="Rides" link={own ? undefined : { label: 'Offer seats', onPress: offer }}>
      {view.event.rides.map((ride) => (
        <RideCard key={ride.driverId} view={view} ride={ride} onChange={offer} {...actions} />
      ))}
      {view.event.rides.length === 0 && (
        <Text variant="detail" color="secondary">
          Nobody has offered a ride yet. Have room in your car?
        </Text>
      )}
      {offering && <OfferSheet own={own} onOffer={onOffer} onClose={() => setOffering(false)} />}
    </Section>
  );
}

interface OfferSheetProps extends Pick<RidesProps, 'onOffer'> {
  own: RideFields | undefined;
  onClose: () => void;
}

function OfferSheet({ own, onOffer, onClose }: OfferSheetProps) {
  const form = useForm(rideFields, own ?? { seats: 2, note: '' }, (offer) =>
    onOffer(offer).then(onClose),
  );
  return (
    <Sheet title={own ? 'Your ride' : 'Offer a ride'} onClose={onClose}>
      <StepperField
        form={form}
        name="seats"
        label="Seats for other players"
        min={1}
        max={maxSeats}
      />
      <TextField
        form={form}
        name="note"
        label="Pickup details (optional)"
        hint="Where and when you leave. The whole team sees this."
      />
      <SubmitButton form={form} label={own ? 'Save ride' : 'Offer ride'} />
    </Sheet>
  );
}
