import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { ChipChoice, type ChoiceProps } from '../../choices';
import { Picker } from '../../form/Picker';

interface OptionPickerProps extends ChoiceProps<string> {
  hint?: string;
}

/** A select control that is not bound to a form. */
export function OptionPicker({ hint, onChange, ...choice }: OptionPickerProps) {
  const selectedLabel = choice.options.find(({ value }) => value === choice.value)?.label;
  return (
    <Picker label={choice.label} hint={hint} icon={ChevronDown} shown={selectedLabel}>
      {(close) => (
        <ChipChoice
          {...choice}
          onChange={(value) => {
            onChange(value);
            close();
          }}
        />
      )}
    </Picker>
  );
}
