import { useState } from 'react';
import { Card, ListRow, Sheet, SubmitButton, SwitchRow, useForm } from '../..';
import { termsForm, toTypedTerms } from '../../../data/discover/listingFields';
import type { Listing, RegistrationTerms } from '../../../data/discover/records';
import { formatEnrollment, formatFee } from '../../../domain/discover/format';
import { counted } from '../../../domain/words';
import { TermsFields } from './TermsFields';

interface TermsCardProps {
  listing: Listing;
  onSave: (terms: RegistrationTerms) => Promise<void>;
}

/** The organizer's controls for a program's registration: open or closed, fee and capacity. */
export function TermsCard({ listing, onSave }: TermsCardProps) {
  const [isEditing, setIsEditing] = useState(false);
  const { feeCents, capacity } = listing;
  const capacityText = capacity === null ? 'No limit' : counted(capacity, 'spot');
  return (
    <Card fill="tint">
      <SwitchRow
        label={listing.registrationOpen ? 'Registration is open' : 'Registration is closed'}
        hint={formatEnrollment(listing)}
        value={listing.registrationOpen}
        onChange={(registrationOpen) => onSave({ registrationOpen, feeCents, capacity })}
      />
      <ListRow
        frame="bare"
        title="Fee and capacity"
        detail={`${formatFee(listing) ?? 'No fee'} · ${capacityText}`}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TermsSheet listing={listing} onSave={onSave} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}

function TermsSheet({ listing, onSave, onClose }: TermsCardProps & { onClose: () => void }) {
  const form = useForm(termsForm, toTypedTerms(listing), async (terms) => {
    await onSave(terms);
    onClose();
  });
  return (
    <Sheet title="Fee and capacity" onClose={onClose}>
      <TermsFields form={form} />
      <SubmitButton form={form} label="Save" />
    </Sheet>
  );
}
