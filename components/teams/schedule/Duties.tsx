import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import {
  Button,
  ChoiceField,
  IconButton,
  ListRow,
  Row,
  Section,
  Sheet,
  SubmitButton,
  Text,
  TextField,
  useFeedback,
  useForm,
} from '../..';
import { dutyFields } from '../../../data/teams/schedule/calls';
import type { Duty } from '../../../data/teams/schedule/records';
import { getAdultName, type EventView } from '../../../domain/teams/schedule/eventView';

interface DutyActions {
  view: EventView;
  onClaim: (dutyId: string) => Promise<void>;
  onRelease: (dutyId: string) => Promise<void>;
  onRemove: (dutyId: string) => Promise<void>;
}

type OnAdd = (label: string) => Promise<void>;

const commonDuties = ['Snacks', 'Water', 'Scorekeeper', 'Setup', 'Cleanup'].map((label) => ({
  value: label,
  label,
}));

export function Duties({ onAdd, ...actions }: DutyActions & { onAdd: OnAdd }) {
  const [adding, setAdding] = useState(false);
  const { event, isStaff } = actions.view;
  if (!isStaff && event.duties.length === 0) return null;
  const add = { label: 'Add a duty', onPress: () => setAdding(true) };
  return (
    <Section title="Duties" link={isStaff ? add : undefined}>
      {event.duties.map((duty) => (
        <DutyRow key={duty.id} duty={duty} {...actions} />
      ))}
      {event.duties.length === 0 && (
        <Text variant="detail" color="secondary">
          List what you need a hand with, such as snacks, and families can sign up.
        </Text>
      )}
      {adding && <DutySheet onAdd={onAdd} onClose={() => setAdding(false)} />}
    </Section>
  );
}

function DutyRow({ view, duty, onClaim, onRelease, onRemove }: DutyActions & { duty: Duty }) {
  const { confirm } = useFeedback();
  const { id, label, volunteerId } = duty;
  const isOwn = volunteerId === view.uid;
  const action = !volunteerId ? 'Sign up' : isOwn ? 'Give up' : 'Reopen';

  const withConfirmation = (verb: string, act: DutyActions['onRemove']) => async () => {
    const message = 'Anyone who signed up for it is told.';
    const question = { title: `${verb} “${label}”?`, message, confirmLabel: `${verb} duty` };
    if (await confirm({ ...question, danger: true })) await act(id);
  };
  const release = isOwn ? () => onRelease(id) : withConfirmation(action, onRelease);

  return (
    <ListRow
      title={label}
      detail={volunteerId ? getAdultName(view, volunteerId) : 'Needs a volunteer'}
      trailing={
        <Row gap="none">
          {(!volunteerId || isOwn || view.isStaff) && (
            <Button
              small
              look={volunteerId ? 'outline' : 'tinted'}
              label={action}
              name={`${action}: ${label}`}
              onPress={volunteerId ? release : () => onClaim(id)}
            />
          )}
          {view.isStaff && (
            <IconButton
              icon={X}
              look="plain"
              label={`Remove ${label}`}
              onPress={withConfirmation('Remove', onRemove)}
            />
          )}
        </Row>
      }
    />
  );
}

function DutySheet({ onAdd, onClose }: { onAdd: OnAdd; onClose: () => void }) {
  const form = useForm(dutyFields, { label: '' }, ({ label }) => onAdd(label).then(onClose));
  return (
    <Sheet title="Add a duty" onClose={onClose}>
      <ChoiceField form={form} name="label" label="Pick one" options={commonDuties} />
      <TextField form={form} name="label" label="Or name your own" />
      <SubmitButton form={form} label="Add duty" />
    </Sheet>
  );
}
