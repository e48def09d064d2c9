/**
 * A listing stores every filter value and word prefix that it matches as a key of one map. Each
 * filter is then an equality, which Firestore combines without a composite index.
 */
import {
  ageGroups,
  listingTypeLabels,
  listingTypePlurals,
  skillLabels,
  type Listing,
  type ListingType,
} from '../../data/discover/records';
import type { ListingSearch } from '../../data/discover/search';
import { listSports, type Sport } from '../../data/sports';
import { stateNames } from '../../data/states';
import { unique } from '../lists';
import { folded } from '../words';
import { isProgramType } from './content';

const minPrefixLength = 2;
const maxPrefixLength = 10;
/** Later words are indexed whole, which keeps a long description's listing small. */
const maxWordsWithPrefixes = 48;
const maxSearchWords = 8;

const typeSynonyms: Partial<Record<ListingType, string>> = {
  media: 'photographers photography videographers',
  team: 'coaches clubs',
  trainer: 'training coaches coaching private lessons',
};

const placeNameSynonyms = [
  ['saint', 'st'],
  ['fort', 'ft'],
  ['mount', 'mt'],
];

/** Ignored in a search such as "soccer camps near me", unless it has no other words. */
const stopWords = ['and', 'at', 'for', 'in', 'me', 'my', 'near', 'of', 'the', 'with'];

type UntaggedListing = Omit<Listing, 'tags'>;

/** Rewrites `u-10` and `10u` in lower-case `text` as `u10`. */
const normalizeAgeGroups = (text: string) =>
  text.replace(/\bu-(\d{1,2})\b/g, 'u$1').replace(/\b(\d{1,2})u\b/g, 'u$1');

/** The distinct words of `text`, in lower case, without accents and cut to `maxPrefixLength`. */
function splitWords(text: string): string[] {
  const words = normalizeAgeGroups(folded(text))
    .replace(/\bbeginners\b/g, 'beginner')
    .replace(/['’]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .map((word) => [...word].slice(0, maxPrefixLength))
    .filter((letters) => letters.length >= minPrefixLength)
    .map((letters) => letters.join(''));
  return unique(words);
}

function getPrefixes(word: string): string[] {
  const letters = [...word];
  const prefixes = [];
  for (let length = minPrefixLength; length <= letters.length; length += 1) {
    prefixes.push(letters.slice(0, length).join(''));
  }
  return prefixes;
}

/** `{ sport: ['golf'] }` becomes `['sport_golf']`. Null values are skipped. */
const toTags = (valuesByKind: Record<string, readonly (string | null)[]>) =>
  Object.entries(valuesByKind).flatMap(([kind, values]) =>
    values.filter((value) => value !== null).map((value) => `${kind}_${value}`),
  );

export const getListingSports = (listing: UntaggedListing): Sport[] =>
  isProgramType(listing.type) ? [listing.sport] : listing.owner.sports;

/** The description, preceded by the bio on a trainer's or media pro's listing. */
export function getAboutText({ type, owner, description }: UntaggedListing): string {
  if (isProgramType(type)) return description;
  return [owner.bio, description].filter(Boolean).join('\n\n');
}

export function buildListingTags(listing: UntaggedListing): Listing['tags'] {
  const searchableText = [
    listing.title,
    listing.owner.name,
    listingTypeLabels[listing.type],
    listingTypePlurals[listing.type],
    typeSynonyms[listing.type],
    listSports(getListingSports(listing)),
    listing.town,
    listing.zip,
    getAboutText(listing),
  ].join(' ');
  const words = splitWords(searchableText);
  const acceptedAgeGroups = listing.ageGroups.length > 0 ? listing.ageGroups : ageGroups;
  const acceptedSkills = listing.skill ? [listing.skill] : Object.keys(skillLabels);
  const stateName = stateNames[listing.town.slice(-2)] ?? '';
  const tags = toTags({
    type: [listing.type],
    sport: getListingSports(listing),
    age: acceptedAgeGroups,
    skill: acceptedSkills,
    word: [
      ...words.slice(0, maxWordsWithPrefixes).flatMap(getPrefixes),
      ...words.slice(maxWordsWithPrefixes),
      ...placeNameSynonyms
        .filter((synonyms) => synonyms.some((word) => words.includes(word)))
        .flat(),
      ...splitWords([...acceptedAgeGroups, ...acceptedSkills, stateName].join(' ')),
    ],
  });
  return Object.fromEntries(tags.map((tag) => [tag, true]));
}

function getSearchWords(text: string): string[] {
  const words = splitWords(text);
  const keywords = words.filter((word) => !stopWords.includes(word));
  return (keywords.length > 0 ? keywords : words).slice(0, maxSearchWords);
}

/** A listing matches the search if it has all of the returned tags. */
export const buildSearchTags = ({ type, sport, ageGroup, skill, text }: ListingSearch): string[] =>
  toTags({
    type: [type],
    sport: [sport],
    age: [ageGroup],
    skill: [skill],
    word: getSearchWords(text),
  });
