import { Button, ChipChoice, Field, optionsOf, Row, Segmented, Sheet, type Option } from '..';
import { ageGroupOptions, listingTypeLabels, skillLabels } from '../../data/discover/records';
import { noFilters, searchDistances, type ListingFilters } from '../../data/discover/search';
import { sportLabels } from '../../data/sports';

const distanceOptions: Option<number>[] = searchDistances.map((miles) => ({
  value: miles,
  label: `${miles} mi`,
}));

interface FilterSheetProps {
  filters: ListingFilters;
  onChange: (filters: ListingFilters) => void;
  onClose: () => void;
}

/** Each choice applies immediately, so the filters are kept however the sheet is dismissed. */
export function FilterSheet({ filters, onChange, onClose }: FilterSheetProps) {
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <Row>
          <Button grow look="outline" label="Reset" onPress={() => onChange(noFilters)} />
          <Button grow label="Show results" onPress={onClose} />
        </Row>
      }
    >
      <Field label="Distance">
        <Segmented
          label="Distance"
          options={distanceOptions}
          value={filters.miles}
          onChange={(miles) => onChange({ ...filters, miles })}
        />
      </Field>
      <OptionalChoice
        label="Sport"
        options={optionsOf(sportLabels)}
        value={filters.sport}
        onChange={(sport) => onChange({ ...filters, sport })}
      />
      <OptionalChoice
        label="Age group"
        options={ageGroupOptions}
        value={filters.ageGroup}
        onChange={(ageGroup) => onChange({ ...filters, ageGroup })}
      />
      <OptionalChoice
        label="Skill level"
        options={optionsOf(skillLabels)}
        value={filters.skill}
        onChange={(skill) => onChange({ ...filters, skill })}
      />
      <OptionalChoice
        label="Type"
        options={optionsOf(listingTypeLabels)}
        value={filters.type}
        onChange={(type) => onChange({ ...filters, type })}
      />
    </Sheet>
  );
}

interface OptionalChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

function OptionalChoice<Value>({ options, ...choice }: OptionalChoiceProps<Value>) {
  return (
    <Field label={choice.label}>
      <ChipChoice<Value | null> {...choice} options={[{ value: null, label: 'Any' }, ...options]} />
    </Field>
  );
}
