import { noFilters } from '../../../data/discover/search';
import { range } from '../../lists';
import { buildListingTags, buildSearchTags } from '../tags';

const camp = {
  type: 'camp',
  sport: 'soccer',
  title: 'Summer Camp',
  owner: { name: 'Jo Park' },
  town: 'Austin, TX',
  zip: '78701',
  description: '',
  ageGroups: [],
  skill: null,
};

function matchesSearch(listingFields, text) {
  const tags = buildListingTags({ ...camp, ...listingFields });
  return buildSearchTags({ ...noFilters, text }).every((tag) => tags[tag]);
}

test('the last word of a long description is searchable', () => {
  const description = `${range(300)
    .map((index) => `w${index}`)
    .join(' ')} futsal`;
  expect(matchesSearch({ description }, 'futsal')).toBe(true);
});

test('a word that the listing does not contain does not match', () => {
  expect(matchesSearch({}, 'futsal')).toBe(false);
});

test.each([
  ['St. Louis', 'Saint Louis, MO'],
  ['Ft Worth', 'Fort Worth, TX'],
  ['Mount Vernon', 'Mt Vernon, WA'],
])('"%s" matches the town "%s"', (text, town) => {
  expect(matchesSearch({ town }, text)).toBe(true);
});

const beginnerTrainer = {
  type: 'trainer',
  skill: 'beginner',
  owner: { name: 'Jo Park', sports: ['soccer'] },
};

test.each([
  ['beginner soccer', true],
  ['soccer for beginners', true],
  ['private soccer coaches', true],
  ['Austin, Texas', true],
  ['elite soccer', false],
  ['Austin, Minnesota', false],
])('"%s" matches a beginners’ trainer in Austin, TX: %s', (text, expected) => {
  expect(matchesSearch(beginnerTrainer, text)).toBe(expected);
});
