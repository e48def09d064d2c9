import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { FieldValues } from 'react-hook-form';
import { ChoiceCard } from '../ChoiceCard';
import { ChipChoice } from '../choices';
import { Stack } from '../layout';
import type { OptionsFieldProps } from './choiceFields';
import { useField } from './Field';
import { Picker } from './Picker';

/** One of many, chosen in a sheet: as cards where the options have details, else as chips. */
export function SelectField<Typed extends FieldValues, Parsed>(
  props: OptionsFieldProps<Typed, Parsed>,
) {
  const { label, options } = props;
  const { value, onChange, frame } = useField(props);
  return (
    <Picker {...frame} icon={ChevronDown} shown={options.find((one) => one.value === value)?.label}>
      {(close) => {
        const choose = (next: unknown) => {
          onChange(next);
          close();
        };
        return options.some((option) => option.detail) ? (
          <Stack gap="sm" role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <ChoiceCard
                key={String(option.value)}
                role="radio"
                title={option.label}
                detail={option.detail}
                selected={option.value === value}
                onPress={() => choose(option.value)}
              />
            ))}
          </Stack>
        ) : (
          <ChipChoice label={label} options={options} value={value} onChange={choose} />
        );
      }}
    </Picker>
  );
}
