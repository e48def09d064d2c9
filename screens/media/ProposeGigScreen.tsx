import CameraOff from 'lucide-react-native/icons/camera-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Avatar,
  Banner,
  DateField,
  EmptyState,
  ListRow,
  MultiChoiceField,
  Outcome,
  Row,
  Screen,
  SelectField,
  Stack,
  SubmitButton,
  Text,
  TextField,
  TimeField,
  useForm,
} from '../../components';
import { GuardianWarning } from '../../components/booking/GuardianWarning';
import type { Listing } from '../../data/discover/records';
import type { Child } from '../../data/family/records';
import { gigFields, type GigFields } from '../../data/media/gigFields';
import { getBookableDays } from '../../domain/booking/days';
import { getGigPriceCents } from '../../domain/booking/gigs';
import { responseTimeoutHours } from '../../domain/booking/status';
import { formatPrice } from '../../domain/cents';
import { formatFee } from '../../domain/discover/format';
import { formatMinutes, getDurationOptions, getProposedSpan } from '../../domain/media/proposal';
import { later, minuteMs, type Span } from '../../domain/time';
import { formatZoneHint } from '../../domain/timeLabels';

export const proposeGigTitle = 'Propose a shoot';

interface ProposeGigScreenProps {
  listing: Listing;
  acceptsBookings: boolean;
  familyChildren: Child[];
  initialValues: GigFields;
  /** The time zone of the `day` and `time` fields. */
  timeZone: string;
  now: Date;
  /** Returns why the pro cannot take `span`, or undefined if no conflict is known. */
  getConflictMessage: (span: Span) => string | undefined;
  onDayChange: (day: string) => void;
  onAddChild: () => void;
  onSubmit: (fields: GigFields) => Promise<void>;
}

export function ProposeGigScreen(props: ProposeGigScreenProps) {
  if (!props.acceptsBookings) {
    return (
      <Screen title={proposeGigTitle}>
        <Outcome
          muted
          icon={CameraOff}
          title="Not open for requests"
          message="You can’t book this pro right now. You’ll find others in Discover."
        />
      </Screen>
    );
  }
  if (props.familyChildren.length === 0) {
    return (
      <Screen title={proposeGigTitle}>
        <EmptyState
          icon={UserPlus}
          title="Who is the shoot for?"
          message="Add your child first. It takes a first name, a birth year and a sport."
          action={{ label: 'Add a child', onPress: props.onAddChild }}
        />
      </Screen>
    );
  }
  return <ProposalForm {...props} />;
}

function ProposalForm(props: ProposeGigScreenProps) {
  const { listing, familyChildren, initialValues, timeZone, now, onDayChange } = props;
  const form = useForm(gigFields, initialValues, props.onSubmit);
  const [childIds, day, time, minutes] = useWatch({
    control: form.control,
    name: ['childIds', 'day', 'time', 'minutes'],
  });
  useEffect(() => onDayChange(day), [day, onDayChange]);

  const span = day && time ? getProposedSpan({ day, time, minutes }, timeZone) : null;
  const conflictMessage = span && props.getConflictMessage(span);
  // The price depends only on the duration, so it is shown before a start is picked.
  const priceCents = getGigPriceCents(listing.feeCents, {
    start: now,
    end: later(now, minutes * minuteMs),
  });
  const { first, last } = getBookableDays(now, timeZone);
  const { name, photoUrl } = listing.owner;

  const footer = (
    <>
      <Row>
        <Text color="secondary" style={{ flex: 1 }}>
          Total for {formatMinutes(minutes)}
        </Text>
        <Text variant="figure">{formatPrice(priceCents)}</Text>
      </Row>
      <SubmitButton form={form} label="Send request" />
    </>
  );

  return (
    <Screen title={proposeGigTitle} footer={footer}>
      <ListRow
        leading={<Avatar name={name} photoUrl={photoUrl} />}
        title={name}
        detail={[formatFee(listing)]}
      />
      <MultiChoiceField
        form={form}
        name="childIds"
        label="Who is it for?"
        options={familyChildren.map(({ id, firstName }) => ({ value: id, label: firstName }))}
      />
      <GuardianWarning
        selectedChildren={familyChildren.filter(({ id }) => childIds.includes(id))}
      />
      <DateField form={form} name="day" label="Date" earliest={first} latest={last} />
      <Row gap="md" style={{ alignItems: 'flex-start' }}>
        <Stack grow>
          <TimeField form={form} name="time" label="Starts" hint={formatZoneHint(timeZone)} />
        </Stack>
        <Stack grow>
          <SelectField
            form={form}
            name="minutes"
            label="Length"
            options={getDurationOptions(initialValues.minutes)}
          />
        </Stack>
      </Row>
      {conflictMessage ? <Banner tone="error" message={conflictMessage} /> : null}
      <TextField form={form} name="place" label="Place" icon={MapPin} />
      <TextField
        form={form}
        name="note"
        label="Note (optional)"
        hint="Jersey number, team colors, or the moments you want most."
        multiline
      />
      <Banner
        message={`${name} has ${responseTimeoutHours} hours to answer. You get an invoice once they confirm, with no added fees.`}
      />
    </Screen>
  );
}
