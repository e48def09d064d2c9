import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { ChoiceCard, Input, Stack, Text, useField, type Form } from '..';
import type { InvoiceDraft, TypedInvoice } from '../../data/money/calls';
import type { Client } from '../../data/money/records';
import { formatChildNames } from '../../domain/family/childNames';
import { folded } from '../../domain/words';
import { Picker } from '../form/Picker';

const maxVisibleCount = 12;

interface FamilyFieldProps {
  form: Form<TypedInvoice, InvoiceDraft>;
  families: Client[];
}

export function FamilyField({ form, families }: FamilyFieldProps) {
  const { value, onChange, frame } = useField({ form, name: 'payerId', label: 'Family' });
  const picked = families.find(({ parentId }) => parentId === value);
  return (
    <Picker {...frame} icon={ChevronDown} shown={picked?.parentName}>
      {(close) => (
        <FamilyChoices
          families={families}
          picked={picked}
          onPick={({ parentId, childIds }) => {
            onChange(parentId);
            form.setValue('childIds', childIds);
            close();
          }}
        />
      )}
    </Picker>
  );
}

interface FamilyChoicesProps {
  families: Client[];
  picked: Client | undefined;
  onPick: (family: Client) => void;
}

function FamilyChoices({ families, picked, onPick }: FamilyChoicesProps) {
  const [searchText, setSearchText] = useState('');
  const matches = families.filter((family) =>
    folded(`${family.parentName} ${formatChildNames(family)}`).includes(folded(searchText)),
  );
  return (
    <>
      {families.length > maxVisibleCount && (
        <Input
          label="Search families"
          placeholder="A parent’s or child’s name"
          icon={Search}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <Stack gap="sm" role="radiogroup" aria-label="Family">
        {matches.slice(0, maxVisibleCount).map((family) => (
          <ChoiceCard
            key={family.id}
            role="radio"
            title={family.parentName}
            detail={formatChildNames(family)}
            selected={family.id === picked?.id}
            onPress={() => onPick(family)}
          />
        ))}
      </Stack>
      {matches.length === 0 && <Text color="secondary">No family has that name.</Text>}
      {matches.length > maxVisibleCount && (
        <Text color="secondary">Search to find {matches.length - maxVisibleCount} more.</Text>
      )}
    </>
  );
}
