import type { Sport } from '../sports';
import type { AgeGroup, Listing, ListingType, Skill } from './records';

export const searchDistances = [5, 10, 25, 50] as const;

export const searchPageSize = 20;

export interface Point {
  lat: number;
  lng: number;
}

/** The point that distances are measured from. */
export interface SearchOrigin extends Point {
  source: 'device' | 'zip';
  /** Such as `Near Cedar Park, TX`. */
  label: string;
}

/** Null means any. */
export interface ListingFilters {
  type: ListingType | null;
  sport: Sport | null;
  ageGroup: AgeGroup | null;
  skill: Skill | null;
  miles: number;
}

export const noFilters: ListingFilters = {
  type: null,
  sport: null,
  ageGroup: null,
  skill: null,
  miles: 25,
};

export interface ListingSearch extends ListingFilters {
  origin: Point;
  text: string;
}

export interface NearbyListing extends Listing {
  miles: number;
}
