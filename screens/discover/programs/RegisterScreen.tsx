import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import {
  Avatar,
  Banner,
  Button,
  ChoiceCard,
  DoubleTapGuard,
  Field,
  Screen,
  Stack,
  SubmitButton,
  Text,
  TextField,
  useForm,
} from '../../../components';
import { ListingCard } from '../../../components/discover/ListingCard';
import { signUpFields, type SignUpFields } from '../../../data/discover/programs/calls';
import type { Registration } from '../../../data/discover/programs/records';
import type { Listing } from '../../../data/discover/records';
import type { Child } from '../../../data/family/records';
import { formatPrice } from '../../../domain/cents';
import { formatAges } from '../../../domain/discover/format';
import { countOpenSpots } from '../../../domain/discover/programs/enrollment';
import { describeWaitlist, formatSignUpAction } from '../../../domain/discover/programs/format';
import {
  acceptsSignUps,
  canSignUpAgain,
  getSignUpFeeCents,
  matchesAgeGroups,
} from '../../../domain/discover/programs/signUp';
import { ageOf } from '../../../domain/family/age';
import { toggled } from '../../../domain/lists';

interface RegisterScreenProps {
  listing: Listing;
  parentId: string;
  familyChildren: Child[];
  /** The family's existing registrations in this program. */
  registrations: Registration[];
  now: Date;
  onAddChild: () => void;
  onSubmit: (fields: SignUpFields) => Promise<void>;
}

export function RegisterScreen(props: RegisterScreenProps) {
  const { listing, familyChildren, registrations, now, onAddChild, onSubmit } = props;
  const form = useForm(signUpFields, { childIds: [], note: '' }, onSubmit);
  const { field, fieldState } = useController({ control: form.control, name: 'childIds' });
  const selectedIds = field.value;
  const openSpotCount = countOpenSpots(listing);
  const totalCents = getSignUpFeeCents(listing, props.parentId) * selectedIds.length;
  const isOpen = acceptsSignUps(listing, now);

  const findBlockingRegistration = (child: Child) =>
    registrations.find((existing) => existing.childId === child.id && !canSignUpAgain(existing));

  function describeChild(child: Child): string {
    const existing = findBlockingRegistration(child);
    if (existing)
      return existing.status === 'declined' ? 'Declined by the organizer' : 'Already signed up';
    const age = `Age ${ageOf(child.birthYear, now)}`;
    if (matchesAgeGroups(listing.ageGroups, child.birthYear, now)) return age;
    return `${age}. This is meant for ${formatAges(listing)}, but you can still sign up.`;
  }

  return (
    <Screen
      title={formatSignUpAction(listing)}
      footer={
        isOpen && (
          <>
            {totalCents > 0 && (
              <Text variant="label" centered>
                {`${formatPrice(totalCents)} in all, invoiced only on acceptance`}
              </Text>
            )}
            <DoubleTapGuard>
              <SubmitButton form={form} label="Submit sign-up" />
            </DoubleTapGuard>
          </>
        )
      }
    >
      <ListingCard listing={listing} />
      {!isOpen && <Banner tone="attention" message="Registration for this program is closed." />}
      {isOpen && openSpotCount < Math.max(1, selectedIds.length) && (
        <Banner tone="attention" message={describeWaitlist(listing)} />
      )}
      <Field label="Who is signing up?" error={fieldState.error?.message}>
        <Stack gap="sm">
          {familyChildren.map((child) => (
            <ChoiceCard
              key={child.id}
              role="checkbox"
              leading={<Avatar name={child.firstName} />}
              title={child.firstName}
              detail={describeChild(child)}
              selected={selectedIds.includes(child.id)}
              disabled={Boolean(findBlockingRegistration(child))}
              onPress={() => field.onChange(toggled(selectedIds, child.id))}
            />
          ))}
          <Button small look="tinted" icon={Plus} label="Add a child" onPress={onAddChild} />
        </Stack>
      </Field>
      <TextField
        form={form}
        name="note"
        label="Note for the organizer"
        hint="Optional: experience, position, or a friend to be placed with."
        multiline
      />
    </Screen>
  );
}
