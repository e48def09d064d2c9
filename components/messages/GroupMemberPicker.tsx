import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Avatar, ChoiceCard, Field, Text, useField, type FieldProps } from '..';
import type { Loadable } from '../../data/loadable';
import type { Contact } from '../../data/messages/calls';
import { toggled } from '../../domain/lists';
import { ContactList } from './ContactList';

interface GroupMemberPickerProps<Typed extends FieldValues, Parsed> extends FieldProps<
  Typed,
  Parsed
> {
  contacts: Loadable<Contact[]>;
  header?: ReactNode;
}

/** A form field whose value is the selected contact ids. Put it in `<Screen fixed>`. */
export function GroupMemberPicker<Typed extends FieldValues, Parsed>({
  contacts,
  header,
  ...field
}: GroupMemberPickerProps<Typed, Parsed>) {
  const { value, onChange, frame } = useField(field);
  const selectedIds: unknown[] = Array.isArray(value) ? value : [];
  return (
    <ContactList
      contacts={contacts}
      header={
        <>
          {header}
          <Field {...frame}>
            <Text variant="detail" color="secondary">
              {selectedIds.length} picked. Everyone in a group can read its earlier messages.
            </Text>
          </Field>
        </>
      }
      empty={{
        icon: Users,
        title: 'Nobody to add',
        message: 'Adults from your teams, your family and your bookings show up here.',
      }}
      renderContact={({ id, name, description, photoUrl }) => (
        <ChoiceCard
          role="checkbox"
          title={name}
          detail={description}
          leading={<Avatar name={name} photoUrl={photoUrl} />}
          selected={selectedIds.includes(id)}
          onPress={() => onChange(toggled(selectedIds, id))}
        />
      )}
    />
  );
}
