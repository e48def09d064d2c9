import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, touchTarget, useTheme } from '../theme';
import { Row } from './layout';
import { Tappable, type PressHandler } from './Tappable';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

/** Options from a table of labels, such as `sportLabels`. */
export const optionsOf = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));

export interface ChoiceProps<Value> {
  /** The group's spoken name. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
}

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: PressHandler;
  role?: 'checkbox' | 'radio' | 'tab';
  segment?: boolean;
  /** Reduces the padding, so that a short label takes the minimum touch target. */
  compact?: boolean;
}

export function Chip({ label, selected, onPress, role = 'checkbox', segment, compact }: ChipProps) {
  const { colors } = useTheme();
  return (
    <Tappable
      role={role}
      {...(role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected })}
      onPress={onPress}
      style={[
        {
          minHeight: touchTarget,
          minWidth: touchTarget,
          paddingHorizontal: compact ? space.xs : 14,
          justifyContent: 'center',
          borderRadius: radius.pill,
          backgroundColor: selected ? colors.strong : colors.tint,
        },
        segment && { flex: 1, paddingHorizontal: space.xs, borderRadius: radius.small },
      ]}
    >
      <Text variant="label" color={selected ? 'onStrong' : 'text'} centered>
        {label}
      </Text>
    </Tappable>
  );
}

const chipsFor = <Value,>(
  { options, value, onChange }: ChoiceProps<Value>,
  kind: Pick<ChipProps, 'role' | 'segment'>,
) =>
  options.map((option) => (
    <Chip
      {...kind}
      key={String(option.value)}
      label={option.label}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

/** One of several, as chips that wrap. */
export function ChipChoice<Value>(props: ChoiceProps<Value>) {
  return (
    <Row wrap role="radiogroup" aria-label={props.label}>
      {chipsFor(props, { role: 'radio' })}
    </Row>
  );
}

/** One of two to four, on a track that fills the width. */
export function Segmented<Value>(props: ChoiceProps<Value>) {
  const { colors } = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={props.label}
      gap="none"
      style={{ padding: space.xs, borderRadius: radius.card, backgroundColor: colors.tint }}
    >
      {chipsFor(props, { role: 'radio', segment: true })}
    </Row>
  );
}

/** A screen's own tabs or filters, in one line that scrolls to the screen's edges. */
export function ScrollingTabs<Value>(props: ChoiceProps<Value>) {
  const scrollView = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<number, number>>({});
  const selectedOffset = tabOffsets[props.options.findIndex(({ value }) => value === props.value)];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    // The margin keeps part of the previous tab visible.
    scrollView.current?.scrollTo({ x: Math.max(0, selectedOffset - 3 * touchTarget) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg }}
    >
      <Row role="tablist" aria-label={props.label} style={{ paddingHorizontal: space.lg }}>
        {chipsFor(props, { role: 'tab' }).map((chip, index) => (
          <View
            key={chip.key}
            onLayout={({ nativeEvent: { layout } }) =>
              setTabOffsets((offsets) => ({ ...offsets, [index]: layout.x }))
            }
          >
            {chip}
          </View>
        ))}
      </Row>
    </ScrollView>
  );
}
