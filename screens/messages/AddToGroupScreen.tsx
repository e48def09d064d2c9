import { Screen, SubmitButton, useForm } from '../../components';
import { GroupMemberPicker } from '../../components/messages/GroupMemberPicker';
import type { Loadable } from '../../data/loadable';
import { groupMemberFields, type Contact } from '../../data/messages/calls';

interface AddToGroupScreenProps {
  contacts: Loadable<Contact[]>;
  onAdd: (userIds: string[]) => Promise<void>;
}

export function AddToGroupScreen({ contacts, onAdd }: AddToGroupScreenProps) {
  const form = useForm(groupMemberFields, { userIds: [] }, ({ userIds }) => onAdd(userIds));
  return (
    <Screen fixed title="Add people" footer={<SubmitButton form={form} label="Add to group" />}>
      <GroupMemberPicker form={form} name="userIds" label="People" contacts={contacts} />
    </Screen>
  );
}
