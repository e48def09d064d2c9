import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { z } from 'zod';
import {
  Banner,
  Button,
  DoubleTapGuard,
  Row,
  Screen,
  SubmitButton,
  Text,
  TextField,
  useForm,
} from '../../../components';
import { BookingSummary } from '../../../components/booking/BookingSummary';
import { SlotPicker, type SlotPickerProps } from '../../../components/booking/SlotPicker';
import { bookingNote } from '../../../data/booking/calls';
import { getTotalCents } from '../../../domain/booking/series';
import type { Slot } from '../../../domain/booking/slots';
import { describePaymentTerms } from '../../../domain/booking/statusText';
import { formatPrice } from '../../../domain/cents';
import { counted, listed } from '../../../domain/words';
import { ChildrenStep, type ChildrenStepProps } from './ChildrenStep';
import { StepProgress } from './StepProgress';
import { WeeklyRepeat, type WeeklyRepeatProps } from './WeeklyRepeat';

export interface SessionRequest {
  slots: Slot[];
  note: string;
  quotedCents: number;
}

interface BookScreenProps extends ChildrenStepProps, WeeklyRepeatProps {
  proName: string;
  picker: SlotPickerProps;
  onSubmit: (request: SessionRequest) => Promise<void>;
}

const steps = [
  { name: 'children', heading: 'Who is training?' },
  { name: 'slot', heading: 'Pick a time' },
  { name: 'review', heading: 'Review your request' },
] as const;

const noteFields = z.object({ note: bookingNote });

export function BookScreen(props: BookScreenProps) {
  const { proName, picker, preview, childIds, familyChildren, onSubmit } = props;
  const [stepIndex, setStepIndex] = useState(0);
  const step = steps[stepIndex] ?? steps[0];

  const { selectedSlot } = picker;
  const slots = preview.data?.openSlots ?? [];
  const quotedCents = getTotalCents(slots) * childIds.length;
  const clash = selectedSlot ? picker.getClash(selectedSlot) : null;
  const selectedChildren = (familyChildren.data ?? []).filter(({ id }) => childIds.includes(id));
  const form = useForm(noteFields, { note: '' }, ({ note }) =>
    onSubmit({ slots, note, quotedCents }),
  );

  function showPreviousStep() {
    // A refusal concerns the choices that are about to change.
    form.clearErrors('root');
    setStepIndex(stepIndex - 1);
  }

  const footer = (
    <>
      {step.name !== 'children' && slots.length > 0 && (
        <Row style={{ justifyContent: 'space-between' }}>
          <Text color="secondary">
            {counted(slots.length, 'session')} · {counted(childIds.length, 'child', 'children')}
          </Text>
          <Text variant="figure">{formatPrice(quotedCents)}</Text>
        </Row>
      )}
      {step.name === 'review' ? (
        <DoubleTapGuard>
          <SubmitButton form={form} label="Send request" disabled={slots.length === 0} />
        </DoubleTapGuard>
      ) : (
        <Button
          label="Continue"
          disabled={step.name === 'children' ? childIds.length === 0 : !selectedSlot}
          onPress={() => setStepIndex(stepIndex + 1)}
        />
      )}
    </>
  );

  return (
    <Screen
      // Remounting resets the scroll offset for each step.
      key={step.name}
      title="Book a session"
      subtitle={`Step ${stepIndex + 1} of ${steps.length} · ${proName}`}
      onBack={stepIndex > 0 ? showPreviousStep : undefined}
      toolbar={<StepProgress stepIndex={stepIndex} stepCount={steps.length} />}
      footer={footer}
    >
      <Text variant="title" role="heading" aria-level={2}>
        {step.heading}
      </Text>
      {step.name === 'children' && <ChildrenStep {...props} />}
      {step.name === 'slot' && <SlotPicker {...picker} />}
      {step.name === 'review' && !selectedSlot && (
        <Banner
          tone="error"
          message="That time is no longer available."
          action={{ label: 'Pick another time', onPress: showPreviousStep }}
        />
      )}
      {step.name === 'review' && selectedSlot && (
        <>
          {clash !== null && <Banner tone="attention" icon={TriangleAlert} message={`${clash}.`} />}
          <WeeklyRepeat {...props} />
          <BookingSummary
            proName={proName}
            childNames={listed(selectedChildren.map(({ firstName }) => firstName))}
            sessions={slots}
            timeZone={picker.timeZone}
            totalCents={quotedCents}
          />
          <TextField
            form={form}
            name="note"
            label="Note (optional)"
            placeholder="Goals, position, anything to know"
            multiline
          />
          {quotedCents > 0 && (
            <Banner message={describePaymentTerms(selectedSlot.start, props.now)} />
          )}
        </>
      )}
    </Screen>
  );
}
