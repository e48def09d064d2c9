import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  optionsOf,
  Screen,
  SelectField,
  SubmitButton,
  SwitchField,
  TextField,
  useForm,
} from '../../../components';
import { RepeatFields, WhenFields } from '../../../components/teams/schedule/WhenFields';
import { Refusal } from '../../../data/refusal';
import type { Team } from '../../../data/teams/records';
import { eventForm, scopeLabels, type EventForm } from '../../../data/teams/schedule/calls';
import type { EventFields } from '../../../data/teams/schedule/eventFields';
import { eventKindLabels, sideLabels, type TeamEvent } from '../../../data/teams/schedule/records';
import { unique } from '../../../domain/lists';
import { weekdayOf } from '../../../domain/time';
import { weekdayNames } from '../../../domain/timeLabels';
import {
  listChangedFields,
  mergeEventEdit,
  toEventFields,
} from '../../../domain/teams/schedule/wallClock';

interface EventFormScreenProps {
  team: Pick<Team, 'name' | 'timeZone'>;
  editing?: TeamEvent;
  /** A new event starts as this one, without its date. */
  copying?: TeamEvent;
  onSave: (form: EventForm) => Promise<void>;
}

const blankEvent: EventFields = {
  kind: 'practice',
  name: '',
  day: '',
  lastDay: '',
  allDay: false,
  startTime: '',
  endTime: '',
  location: '',
  opponent: '',
  homeOrAway: null,
  arriveMinutesEarly: 0,
  uniform: '',
  notes: '',
};

const sides = [...optionsOf(sideLabels), { value: null, label: 'Neither' }];

const getArrivalOptions = (current: number) =>
  unique([0, 10, 15, 20, 30, 45, 60, current]).map((value) => ({
    value,
    label: value === 0 ? 'At the start' : `${value} minutes early`,
  }));

const describeSeriesEdit = ({ day }: EventFields) =>
  `Later events get only what you change here. A new date moves the later ${weekdayNames[weekdayOf(day)]}s.`;

export function EventFormScreen({ team, editing, copying, onSave }: EventFormScreenProps) {
  const fresh = copying ? { ...toEventFields(copying), day: '', lastDay: '' } : blankEvent;
  const [initial] = useState(editing ? toEventFields(editing) : fresh);
  const hasOpponent = ({ kind }: Pick<EventFields, 'kind'>) =>
    kind === 'game' || (kind === initial.kind && Boolean(initial.opponent || initial.homeOrAway));

  function saveEvent({ event, ...options }: EventForm) {
    const edited = hasOpponent(event) ? event : { ...event, opponent: '', homeOrAway: null };
    if (!editing) return onSave({ ...options, event: edited });
    if (options.scope === 'following' && listChangedFields(initial, edited).length === 0) {
      const sentence =
        'You haven’t changed anything. To give later events this time or place, edit the next one.';
      throw new Refusal('no-changes', sentence);
    }
    return onSave({ ...options, event: mergeEventEdit(toEventFields(editing), initial, edited) });
  }

  const form = useForm(
    eventForm,
    { event: initial, repeat: null, scope: 'one', tellFamilies: true },
    saveEvent,
  );
  const [kind, allDay, scope] = useWatch({
    control: form.control,
    name: ['event.kind', 'event.allDay', 'scope'],
  });

  return (
    <Screen
      title={editing ? 'Edit event' : 'New event'}
      subtitle={team.name}
      footer={<SubmitButton form={form} label={editing ? 'Save changes' : 'Add to schedule'} />}
    >
      {Boolean(editing?.seriesId) && (
        <ChoiceField
          form={form}
          name="scope"
          label="Change"
          hint={scope === 'following' ? describeSeriesEdit(initial) : undefined}
          options={optionsOf(scopeLabels)}
        />
      )}
      <ChoiceField
        form={form}
        name="event.kind"
        label="Type"
        options={optionsOf(eventKindLabels)}
      />
      {hasOpponent({ kind }) && (
        <>
          <TextField form={form} name="event.opponent" label="Opponent" autoCapitalize="words" />
          <ChoiceField form={form} name="event.homeOrAway" label="Home or away" options={sides} />
        </>
      )}
      <TextField form={form} name="event.name" label="Name (optional)" autoCapitalize="words" />
      <WhenFields form={form} timeZone={(editing ?? team).timeZone} />
      {!editing && <RepeatFields form={form} />}
      <TextField
        form={form}
        name="event.location"
        label="Place"
        hint="Include the street address, and families get exact directions."
      />
      {!allDay && (
        <SelectField
          form={form}
          name="event.arriveMinutesEarly"
          label="Arrive"
          options={getArrivalOptions(initial.arriveMinutesEarly)}
        />
      )}
      <TextField form={form} name="event.uniform" label="Uniform (optional)" />
      <TextField form={form} name="event.notes" label="Notes (optional)" multiline />
      <SwitchField
        form={form}
        name="tellFamilies"
        label="Tell families"
        hint="They get one notice. Their calendars update either way."
      />
    </Screen>
  );
}
