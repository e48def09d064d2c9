import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {
  EmailField,
  IconTile,
  ListRow,
  Screen,
  Section,
  SubmitButton,
  useForm,
} from '../../components';
import { PlayerFormFields } from '../../components/teams/PlayerFormFields';
import { newPlayerFields, type NewPlayerFields } from '../../data/teams/forms';

const defaults = { firstName: '', lastInitial: '', jersey: '', emails: '' };

interface AddPlayerScreenProps {
  /** False until the coach is in good standing, which contacting a family requires. */
  canContactFamilies: boolean;
  onSave: (fields: NewPlayerFields) => Promise<void>;
  onOpenRegistrants: () => void;
}

export function AddPlayerScreen(props: AddPlayerScreenProps) {
  const { canContactFamilies, onSave, onOpenRegistrants } = props;
  const form = useForm(newPlayerFields, defaults, onSave);
  return (
    <Screen title="Add a player" footer={<SubmitButton form={form} label="Add to roster" />}>
      {canContactFamilies && (
        <>
          <ListRow
            leading={<IconTile icon={ClipboardList} />}
            title="Pick from your sign-ups"
            detail="Children who registered with you, and your own"
            onPress={onOpenRegistrants}
          />
          <Section title="Or add by name" />
        </>
      )}
      <PlayerFormFields form={form} canEditFirstName />
      {canContactFamilies && (
        <EmailField
          form={form}
          name="emails"
          label="Parent’s email (optional)"
          hint="They get a link to join. You can also invite them later."
          autoComplete="off"
        />
      )}
    </Screen>
  );
}
