import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { dayIn } from '../../domain/time';
import { formatDay, localZone } from '../../domain/timeLabels';
import { MonthGrid } from '../MonthGrid';
import { useField, type FieldProps } from './Field';
import { Picker } from './Picker';

/** Holds `YYYY-MM-DD`, so no time zone can move the day that was picked. */
export function DateField<Typed extends FieldValues, Parsed>(
  props: FieldProps<Typed, Parsed> & { earliest?: string; latest?: string },
) {
  const { value, onChange, frame } = useField(props);
  const day = typeof value === 'string' ? value : '';
  const [today] = useState(() => dayIn(new Date(), localZone()));
  const [browsed, setBrowsed] = useState<string>();
  const firstOffered = props.earliest && props.earliest > today ? props.earliest : today;
  const style = day.slice(0, 4) === today.slice(0, 4) ? 'long' : 'withYear';
  return (
    <Picker {...frame} icon={CalendarDays} shown={day && formatDay(day, style)}>
      {(close) => (
        <MonthGrid
          month={browsed ?? (day || firstOffered).slice(0, 7)}
          onMonthChange={setBrowsed}
          today={today}
          selected={day}
          earliest={props.earliest}
          latest={props.latest}
          onSelect={(picked) => {
            onChange(picked);
            close();
          }}
        />
      )}
    </Picker>
  );
}
