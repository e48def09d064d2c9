import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Input, List, type EmptyStateProps } from '..';
import { mapLoadable, type Loadable } from '../../data/loadable';
import type { Contact } from '../../data/messages/calls';
import { folded } from '../../domain/words';

const noMatches: EmptyStateProps = {
  icon: SearchX,
  title: 'Nobody by that name',
  message: 'Check the spelling, or search by team.',
};

interface ContactListProps {
  contacts: Loadable<Contact[]>;
  /** Rendered above the search box. */
  header?: ReactNode;
  empty: EmptyStateProps;
  renderContact: (contact: Contact) => ReactElement;
}

/** A virtualized contact list, filtered by name or description. */
export function ContactList({ contacts, header, empty, renderContact }: ContactListProps) {
  const [searchText, setSearchText] = useState('');
  const matchesSearch = ({ name, description }: Contact) =>
    folded(`${name} ${description}`).includes(folded(searchText));
  const hasContacts = Boolean(contacts.data?.length);
  return (
    <List
      state={mapLoadable(contacts, (all) => all.filter(matchesSearch))}
      renderItem={renderContact}
      empty={hasContacts ? noMatches : empty}
      header={
        <>
          {header}
          {hasContacts && (
            <Input
              label="Search people"
              placeholder="Search by name or team"
              icon={Search}
              autoCorrect={false}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </>
      }
    />
  );
}
