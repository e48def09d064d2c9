import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {
  Card,
  EmailField,
  MultiChoiceField,
  Screen,
  SubmitButton,
  useForm,
} from '../../components';
import { Points } from '../../components/family/Points';
import { guardianInvitationForm, type GuardianInvitationFields } from '../../data/family/calls';
import type { Child } from '../../data/family/records';
import { guardianInvitationDays } from '../../domain/family/guardians';

interface InviteGuardianScreenProps {
  family: Child[];
  /** The child selected initially. */
  childId: string;
  onInvite: (invitation: GuardianInvitationFields) => Promise<void>;
}

const terms = [
  {
    icon: CalendarDays,
    title: 'What they get',
    text: 'The calendar, team conversations, bookings and invoices of the children you pick, and nothing about any other child.',
  },
  {
    icon: ShieldCheck,
    title: 'What stays with you',
    text: 'Only you change logins, permissions and guardians. You can remove them at any time.',
  },
];

export function InviteGuardianScreen({ family, childId, onInvite }: InviteGuardianScreenProps) {
  const form = useForm(guardianInvitationForm, { email: '', childIds: [childId] }, onInvite);
  return (
    <Screen title="Invite a guardian" footer={<SubmitButton form={form} label="Send invitation" />}>
      <EmailField
        form={form}
        name="email"
        label="Their email"
        autoComplete="off"
        hint={`They get a link that works once, for ${guardianInvitationDays} days.`}
      />
      <MultiChoiceField
        form={form}
        name="childIds"
        label="Guardian of"
        options={family.map(({ id, firstName }) => ({ value: id, label: firstName }))}
      />
      <Card fill="tint">
        <Points points={terms} />
      </Card>
    </Screen>
  );
}
