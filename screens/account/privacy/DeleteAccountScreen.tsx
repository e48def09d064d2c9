import CalendarX from 'lucide-react-native/icons/calendar-x';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import {
  Banner,
  Button,
  Card,
  PasswordField,
  Screen,
  SubmitButton,
  useForm,
} from '../../../components';
import { Points, type Point } from '../../../components/family/Points';
import { reauthenticationForm } from '../../../data/account/privacy/calls';
import type { Child } from '../../../data/family/records';

interface DeleteAccountScreenProps {
  /** The children whom this account manages. */
  family: Child[];
  /** Undefined unless the user is a pro. */
  onOpenPlan?: () => void;
  onExport: () => Promise<void>;
  onDelete: (password: string) => Promise<void>;
}

const consequences: Point[] = [
  {
    icon: Trash,
    title: 'Removed for good',
    text: 'Your profile and sign-in, and any listings, photos and videos.',
  },
  {
    icon: CalendarX,
    title: 'Cancelled',
    text: 'Your upcoming bookings, and any events you run. We tell the other side.',
  },
  {
    icon: EyeOff,
    title: 'Kept without your name',
    text: 'Messages, reviews and settled invoices, which other people still need.',
  },
];

export function DeleteAccountScreen({
  family,
  onOpenPlan,
  onExport,
  onDelete,
}: DeleteAccountScreenProps) {
  const form = useForm(
    reauthenticationForm,
    { password: '' },
    ({ password }) => onDelete(password),
    {
      askBeforeLeaving: false,
    },
  );
  const childrenPoint = {
    icon: Users,
    title: 'Your children',
    text: family.map(describeChildOutcome).join(' '),
  };
  return (
    <Screen
      title="Delete account"
      footer={<SubmitButton form={form} label="Delete my account" look="danger" />}
    >
      {onOpenPlan && (
        <Banner
          tone="attention"
          message="If you have a plan, cancel it first. Deleting your account doesn’t stop its billing."
          action={{ label: 'Open Subscription', onPress: onOpenPlan }}
        />
      )}
      <Card fill="tint">
        <Points points={family.length > 0 ? [...consequences, childrenPoint] : consequences} />
      </Card>
      <PasswordField
        form={form}
        name="password"
        label="Your password"
        hint="So that we know it’s you."
        autoComplete="current-password"
      />
      <Button label="Export my data first" icon={Download} look="link" onPress={onExport} />
    </Screen>
  );
}

function describeChildOutcome({ firstName, parentId, guardianIds, guardianNames }: Child): string {
  const successorId = guardianIds.find((id) => id !== parentId);
  return successorId
    ? `${firstName}’s profile passes to ${guardianNames[successorId]}, without a login.`
    : `${firstName}’s profile and data are erased.`;
}
