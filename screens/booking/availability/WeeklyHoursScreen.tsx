import { useWatch } from 'react-hook-form';
import {
  Button,
  ChoiceField,
  MoneyField,
  MultiChoiceField,
  Row,
  Screen,
  Stack,
  StepperField,
  SubmitButton,
  TextField,
  TimeField,
  useForm,
} from '../../../components';
import { AffectedBookings } from '../../../components/booking/AffectedBookings';
import { windowFields, type WindowFields } from '../../../data/booking/availabilityFields';
import { maxCapacity } from '../../../data/booking/limits';
import { slotLengths, type Availability, type Booking } from '../../../data/booking/records';
import { listStartMinutes } from '../../../domain/booking/slots';
import { centsAsTyped } from '../../../domain/cents';
import { timeAt } from '../../../domain/time';
import { formatTimeOfDay, weekdayNames } from '../../../domain/timeLabels';
import { counted } from '../../../domain/words';

interface WeeklyHoursScreenProps {
  /** Absent when adding. */
  window?: Availability;
  /** Initial values for a new window. */
  defaults: { priceCents: number | null; place: string };
  affectedBookings: Booking[];
  now: Date;
  onSave: (fields: WindowFields) => Promise<void>;
  onRemove: (window: Availability) => Promise<void>;
  onOpenBooking: (bookingId: string) => void;
}

const weekdayOptions = weekdayNames.map((name, weekday) => ({
  value: weekday,
  label: name.slice(0, 3),
}));
const lengthOptions = slotLengths.map((minutes) => ({ value: minutes, label: `${minutes} min` }));
const newWindow = { start: '16:00', end: '18:00', slotMinutes: 60, capacity: 1 } as const;

export function WeeklyHoursScreen(props: WeeklyHoursScreenProps) {
  const { window, defaults, onSave, onRemove } = props;
  const initial = window ?? { ...newWindow, ...defaults };
  const form = useForm(
    windowFields,
    {
      ...initial,
      weekdays: window ? [window.weekday] : [],
      priceCents: centsAsTyped(initial.priceCents),
    },
    onSave,
  );
  const [start, end, slotMinutes] = useWatch({
    control: form.control,
    name: ['start', 'end', 'slotMinutes'],
  });
  return (
    <Screen
      title={window ? 'Edit hours' : 'Add hours'}
      footer={<SubmitButton form={form} label="Save hours" />}
    >
      <MultiChoiceField
        form={form}
        name="weekdays"
        label="Every week on"
        options={weekdayOptions}
        compact
      />
      <Row gap="md" style={{ alignItems: 'flex-start' }}>
        <Stack grow>
          <TimeField form={form} name="start" label="From" />
        </Stack>
        <Stack grow>
          <TimeField form={form} name="end" label="Until" />
        </Stack>
      </Row>
      <ChoiceField
        form={form}
        name="slotMinutes"
        label="Session length"
        options={lengthOptions}
        hint={describeSessions(listStartMinutes({ start, end, slotMinutes }))}
      />
      <StepperField
        form={form}
        name="capacity"
        label="Players per session"
        hint={`1 for one-to-one, or a group of up to ${maxCapacity}.`}
        min={1}
        max={maxCapacity}
      />
      <MoneyField form={form} name="priceCents" label="Price per player" />
      <TextField
        form={form}
        name="place"
        label="Place"
        placeholder="Park, field or gym"
        hint="Include the street address, and families get exact directions."
      />
      <AffectedBookings
        bookings={props.affectedBookings}
        scope="in these hours"
        now={props.now}
        onOpen={props.onOpenBooking}
      />
      {window && (
        <Button label="Remove these hours" look="danger" onPress={() => onRemove(window)} />
      )}
    </Screen>
  );
}

function describeSessions(startMinutes: number[]): string | undefined {
  const lastStart = startMinutes.at(-1);
  if (lastStart === undefined) return undefined;
  const sessionCount = `${counted(startMinutes.length, 'session')} a day`;
  const time = formatTimeOfDay(timeAt(lastStart));
  return startMinutes.length === 1
    ? `${sessionCount}, at ${time}.`
    : `${sessionCount}, the last at ${time}.`;
}
