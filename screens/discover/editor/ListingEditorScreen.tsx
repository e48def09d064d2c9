import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Banner,
  Button,
  Screen,
  Section,
  Sheet,
  SubmitButton,
  SwitchField,
  useForm,
} from '../../../components';
import { ListingCard } from '../../../components/discover/ListingCard';
import {
  ListingDetails,
  type ListingCapabilities,
} from '../../../components/discover/ListingDetails';
import { ListingHero } from '../../../components/discover/ListingHero';
import {
  listingForm,
  toTypedListing,
  type ListingFormValues,
} from '../../../data/discover/listingFields';
import type { Listing, ListingCore } from '../../../data/discover/records';
import { isProgramType, isTeamListing } from '../../../domain/discover/content';
import { CoverField } from './CoverField';
import { ListingFields } from './ListingFields';

interface ListingEditorScreenProps {
  title: string;
  listing: ListingCore;
  today: string;
  capabilities: ListingCapabilities;
  /** Undefined where photos cannot be stored. */
  onPickPhoto?: () => Promise<string | null>;
  /** Resolves to the listing as it would be stored, without saving it. */
  onPreview: (values: ListingFormValues) => Promise<Listing>;
  onSave: (values: ListingFormValues) => Promise<void>;
  onEditProfile: () => void;
}

export function ListingEditorScreen(props: ListingEditorScreenProps) {
  const { title, listing, today, capabilities, onPickPhoto, onPreview, onSave } = props;
  const form = useForm(listingForm, toTypedListing(listing), onSave);
  const [preview, setPreview] = useState<Listing | null>(null);
  const shouldPublish = useWatch({ control: form.control, name: 'publish' });
  const isDraft = listing.chosenStatus === 'draft';
  const draftLabel = shouldPublish ? 'Publish' : 'Save draft';
  const showPreview = form.handleSubmit(async (values) => setPreview(await onPreview(values)));

  return (
    <Screen
      title={title}
      footer={<SubmitButton form={form} label={isDraft ? draftLabel : 'Save'} />}
    >
      {!isProgramType(listing.type) && (
        <Banner
          message="Your name, portrait, sports, ZIP code, bio and rate come from your profile."
          action={{ label: 'Edit profile', onPress: props.onEditProfile }}
        />
      )}
      {isTeamListing(listing) && <Banner message="The name and sport come from the team." />}
      {onPickPhoto && <CoverField form={form} onPickPhoto={onPickPhoto} />}
      <ListingFields form={form} listing={listing} today={today} />
      {isDraft && (
        <SwitchField
          form={form}
          name="publish"
          label="Show in Discover"
          hint="Turn this off to keep a draft that only you can see."
        />
      )}
      <Button look="outline" icon={Eye} label="Preview" onPress={() => showPreview()} />
      {preview && (
        <Sheet title="Preview" onClose={() => setPreview(null)}>
          <Section title="In search results">
            <ListingCard listing={preview} />
          </Section>
          <Section title="When families open it">
            <ListingHero listing={preview} />
          </Section>
          <ListingDetails listing={preview} {...capabilities} />
        </Sheet>
      )}
    </Screen>
  );
}
