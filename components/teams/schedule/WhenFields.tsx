import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import {
  DateField,
  MultiChoiceField,
  Row,
  Stack,
  SwitchField,
  SwitchRow,
  Text,
  TimeField,
  type Form,
} from '../..';
import type { EventForm, eventForm } from '../../../data/teams/schedule/calls';
import { maxRepeatDays } from '../../../data/teams/schedule/eventFields';
import { timeZoneLabels } from '../../../data/timeZones';
import { canSpanDays, getUntimedLabel } from '../../../domain/teams/schedule/eventLabels';
import { shiftDay, weekdayOf } from '../../../domain/time';
import { localZone, weekdayNames } from '../../../domain/timeLabels';

interface FormProps {
  form: Form<z.input<typeof eventForm>, EventForm>;
}

const weekdays = weekdayNames.map((name, value) => ({ value, label: name.slice(0, 3) }));

export function WhenFields({ form, timeZone }: FormProps & { timeZone: string }) {
  const { kind, day, lastDay, allDay } = useWatch({ control: form.control, name: 'event' });
  const spansDays = canSpanDays(kind) || Boolean(lastDay);
  return (
    <>
      <DateField form={form} name="event.day" label={spansDays ? 'First day' : 'Date'} />
      {spansDays && (
        <DateField form={form} name="event.lastDay" label="Last day" earliest={day || undefined} />
      )}
      {!allDay && (
        <Row style={{ alignItems: 'flex-start' }}>
          <Stack grow>
            <TimeField form={form} name="event.startTime" label="Starts" />
          </Stack>
          <Stack grow>
            <TimeField form={form} name="event.endTime" label="Ends" />
          </Stack>
        </Row>
      )}
      {!allDay && timeZone !== localZone() && (
        <Text variant="detail" color="secondary">
          {`Times are in the team’s zone: ${timeZoneLabels[timeZone]}.`}
        </Text>
      )}
      <SwitchField form={form} name="event.allDay" label={getUntimedLabel(kind)} />
    </>
  );
}

export function RepeatFields({ form }: FormProps) {
  const [day, repeat] = useWatch({ control: form.control, name: ['event.day', 'repeat'] });
  const weekly = { weekdays: day ? [weekdayOf(day)] : [], until: '' };
  return (
    <>
      <SwitchRow
        label="Repeat weekly"
        value={Boolean(repeat)}
        onChange={(on) => form.setValue('repeat', on ? weekly : null, { shouldDirty: true })}
      />
      {repeat && (
        <>
          <MultiChoiceField
            form={form}
            name="repeat.weekdays"
            label="Every"
            options={weekdays}
            compact
          />
          <DateField
            form={form}
            name="repeat.until"
            label="Until"
            earliest={day ? shiftDay(day, 1) : undefined}
            latest={day ? shiftDay(day, maxRepeatDays) : undefined}
          />
        </>
      )}
    </>
  );
}
