import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { FieldValues } from 'react-hook-form';
import { toggled } from '../../domain/lists';
import { ChoiceCard } from '../ChoiceCard';
import { Chip, ChipChoice, type Option } from '../choices';
import { IconButton } from '../IconButton';
import { Row } from '../layout';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';
import { Field, useField, type FieldProps } from './Field';

export interface OptionsFieldProps<Typed extends FieldValues, Parsed> extends FieldProps<
  Typed,
  Parsed
> {
  options: readonly Option<unknown>[];
}

/** One of a few, as chips. */
export function ChoiceField<Typed extends FieldValues, Parsed>(
  props: OptionsFieldProps<Typed, Parsed>,
) {
  const { value, onChange, frame } = useField(props);
  return (
    <Field {...frame}>
      <ChipChoice label={props.label} options={props.options} value={value} onChange={onChange} />
    </Field>
  );
}

/** Seven 44-point chips and their gaps fit between the gutters of a 360-point screen. */
const compactRowStyle = { gap: 2, justifyContent: 'space-between' } as const;

/** Any of a few, as chips. `compact` fits the seven weekdays on one line. */
export function MultiChoiceField<Typed extends FieldValues, Parsed>(
  props: OptionsFieldProps<Typed, Parsed> & { compact?: boolean },
) {
  const { value, onChange, frame } = useField(props);
  const picked: unknown[] = Array.isArray(value) ? value : [];
  return (
    <Field {...frame}>
      <Row wrap role="group" aria-label={props.label} style={props.compact && compactRowStyle}>
        {props.options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            compact={props.compact}
            selected={picked.includes(option.value)}
            onPress={() => onChange(toggled(picked, option.value))}
          />
        ))}
      </Row>
    </Field>
  );
}

export function SwitchField<Typed extends FieldValues, Parsed>(props: FieldProps<Typed, Parsed>) {
  const { value, onChange, frame } = useField(props);
  return (
    <Field error={frame.error}>
      <SwitchRow label={props.label} hint={props.hint} value={value === true} onChange={onChange} />
    </Field>
  );
}

/** A box to tick, for consent. */
export function CheckField<Typed extends FieldValues, Parsed>(props: FieldProps<Typed, Parsed>) {
  const { value, onChange, frame } = useField(props);
  return (
    <Field error={frame.error}>
      <ChoiceCard
        role="checkbox"
        title={props.label}
        detail={props.hint}
        selected={value === true}
        onPress={() => onChange(value !== true)}
      />
    </Field>
  );
}

export function StepperField<Typed extends FieldValues, Parsed>(
  props: FieldProps<Typed, Parsed> & { min: number; max: number },
) {
  const { value, onChange, frame } = useField(props);
  const count = Number(value);
  return (
    <Field {...frame}>
      <Row role="group" aria-label={props.label}>
        <IconButton
          icon={Minus}
          label="Fewer"
          disabled={count <= props.min}
          onPress={() => onChange(count - 1)}
        />
        <Text variant="figure" centered aria-live="polite" style={{ minWidth: 48 }}>
          {count}
        </Text>
        <IconButton
          icon={Plus}
          label="More"
          disabled={count >= props.max}
          onPress={() => onChange(count + 1)}
        />
      </Row>
    </Field>
  );
}
