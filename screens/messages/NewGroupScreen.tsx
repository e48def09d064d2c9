import { Screen, SubmitButton, TextField, useForm } from '../../components';
import { GroupMemberPicker } from '../../components/messages/GroupMemberPicker';
import type { Loadable } from '../../data/loadable';
import { groupFields, type Contact, type GroupFields } from '../../data/messages/calls';

interface NewGroupScreenProps {
  contacts: Loadable<Contact[]>;
  onCreate: (fields: GroupFields) => Promise<void>;
}

export function NewGroupScreen({ contacts, onCreate }: NewGroupScreenProps) {
  const form = useForm(groupFields, { title: '', userIds: [] }, onCreate);
  return (
    <Screen fixed title="New group" footer={<SubmitButton form={form} label="Create group" />}>
      <GroupMemberPicker
        form={form}
        name="userIds"
        label="People"
        contacts={contacts}
        header={<TextField form={form} name="title" label="Group name" />}
      />
    </Screen>
  );
}
