import Star from 'lucide-react-native/icons/star';
import type { FieldValues } from 'react-hook-form';
import { Field, Icon, Row, Tappable, Text, useField, type FieldProps } from '../..';
import { counted } from '../../../domain/words';
import { space, useTheme } from '../../../theme';

const starLabels = ['Poor', 'Fair', 'Good', 'Great', 'Outstanding'];

export function StarIcon({ filled, size }: { filled: boolean; size: number }) {
  // The accent color has too little contrast on white, so the light theme adds a dark outline.
  const outline = useTheme().dark ? 'accent' : 'text';
  return filled ? (
    <Icon glyph={Star} size={size} color={outline} fill="accent" />
  ) : (
    <Icon glyph={Star} size={size} color="lineStrong" />
  );
}

export function Stars({ stars, size = 16 }: { stars: number; size?: number }) {
  return (
    <Row accessible role="img" aria-label={`${stars} out of 5 stars`} style={{ gap: 2 }}>
      {starLabels.map((starLabel, index) => (
        <StarIcon key={starLabel} filled={index < stars} size={size} />
      ))}
    </Row>
  );
}

export function StarsField<Typed extends FieldValues, Parsed>(props: FieldProps<Typed, Parsed>) {
  const { value, onChange, frame } = useField(props);
  const stars = typeof value === 'number' ? value : 0;
  return (
    <Field {...frame}>
      <Row wrap>
        <Row role="radiogroup" aria-label={props.label} gap="none">
          {starLabels.map((starLabel, index) => (
            <Tappable
              key={starLabel}
              role="radio"
              aria-label={`${counted(index + 1, 'star')}: ${starLabel}`}
              aria-checked={stars === index + 1}
              onPress={() => onChange(index + 1)}
              style={{ padding: space.xs }}
            >
              <StarIcon filled={index < stars} size={36} />
            </Tappable>
          ))}
        </Row>
        <Text variant="strong">{starLabels[stars - 1]}</Text>
      </Row>
    </Field>
  );
}
