import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  DateField,
  MultiChoiceField,
  optionsOf,
  Section,
  SelectField,
  TextField,
  TimeField,
} from '../../../components';
import { TermsFields } from '../../../components/discover/programs/TermsFields';
import { ageGroupOptions, skillLabels, type ListingCore } from '../../../data/discover/records';
import { sportLabels } from '../../../data/sports';
import { hasDateRange, isProgramType, isTeamListing } from '../../../domain/discover/content';
import type { ListingForm } from './listingForm';

const skillOptions = [{ value: null, label: 'All levels' }, ...optionsOf(skillLabels)];

interface ListingFieldsProps {
  form: ListingForm;
  listing: ListingCore;
  today: string;
}

/** The editable fields of `listing`, which depend on its type. */
export function ListingFields({ form, listing, today }: ListingFieldsProps) {
  const { type } = listing;
  const isProgram = isProgramType(type);
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  return (
    <>
      {isProgram && !isTeamListing(listing) && (
        <>
          <TextField form={form} name="title" label="Name" autoCapitalize="words" />
          <SelectField form={form} name="sport" label="Sport" options={optionsOf(sportLabels)} />
        </>
      )}
      <TextField
        form={form}
        name="description"
        label="Description"
        hint={
          isProgram ? 'What children do, and what to bring.' : 'Shown after your profile’s bio.'
        }
        multiline
      />

      <Section title="Who it’s for" />
      <MultiChoiceField
        form={form}
        name="ageGroups"
        label="Age groups"
        hint="Pick none for all ages."
        options={ageGroupOptions}
      />
      {type !== 'media' && (
        <ChoiceField form={form} name="skill" label="Skill level" options={skillOptions} />
      )}

      <Section title="When and where" />
      {hasDateRange(type) && (
        <>
          <DateField form={form} name="startDate" label="First day" />
          <DateField form={form} name="endDate" label="Last day" earliest={startDate ?? today} />
        </>
      )}
      {type === 'tryout' ? (
        <>
          <DateField form={form} name="startDate" label="Date" earliest={today} />
          <TimeField form={form} name="startTime" label="Starts" />
          <TimeField form={form} name="endTime" label="Ends" />
        </>
      ) : (
        <TextField
          form={form}
          name="schedule"
          label="Schedule"
          hint="Usual days and hours, such as “Weekdays, 9 AM to noon”."
        />
      )}
      <TextField form={form} name="address" label="Address" autoCapitalize="words" />
      {isProgram && (
        <>
          <TextField form={form} name="zip" label="ZIP code" inputMode="numeric" />
          <Section title="Registration" />
          <TermsFields form={form} />
        </>
      )}
    </>
  );
}
