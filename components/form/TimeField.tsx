import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { range } from '../../domain/lists';
import { minutesOf, timeAt } from '../../domain/time';
import { formatTimeOfDay } from '../../domain/timeLabels';
import { Button } from '../Button';
import { ChipChoice, Segmented } from '../choices';
import { Field, useField, type FieldProps } from './Field';
import { Picker } from './Picker';

// Each option's value is the minutes that it adds to the time.
const halves = [
  { value: 0, label: 'AM' },
  { value: 720, label: 'PM' },
];
const hours = range(12).map((n) => ({ value: n * 60, label: String(n || 12) }));
const minutes = range(12).map((n) => ({ value: n * 5, label: timeAt(n * 5).slice(2) }));

/** Holds `HH:mm`. */
export function TimeField<Typed extends FieldValues, Parsed>(props: FieldProps<Typed, Parsed>) {
  const { value, onChange, frame } = useField(props);
  const time = typeof value === 'string' ? value : '';
  return (
    <Picker {...frame} icon={Clock} shown={time && formatTimeOfDay(time)}>
      {(close) => (
        <TimeChooser
          initial={time || '16:00'}
          onChoose={(chosen) => {
            onChange(chosen);
            close();
          }}
        />
      )}
    </Picker>
  );
}

function TimeChooser({ initial, onChoose }: { initial: string; onChoose: (time: string) => void }) {
  const [total, setTotal] = useState(minutesOf(initial));
  const part = (value: number) => ({
    value,
    onChange: (next: number) => setTotal(total - value + next),
  });
  return (
    <>
      <Segmented label="AM or PM" options={halves} {...part(total - (total % 720))} />
      <Field label="Hour">
        <ChipChoice label="Hour" options={hours} {...part((total % 720) - (total % 60))} />
      </Field>
      <Field label="Minutes">
        <ChipChoice label="Minutes" options={minutes} {...part(total % 60)} />
      </Field>
      <Button
        label={`Set ${formatTimeOfDay(timeAt(total))}`}
        onPress={() => onChoose(timeAt(total))}
      />
    </>
  );
}
