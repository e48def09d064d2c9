import type { PayMethod } from '../money/records';
import type { Sport } from '../sports';

export const listingTypeLabels = {
  team: 'Team',
  trainer: 'Trainer',
  media: 'Media pro',
  camp: 'Camp',
  tryout: 'Tryout',
  league: 'League',
  tournament: 'Tournament',
  facility: 'Facility',
} as const;

export const listingTypePlurals: Record<ListingType, string> = {
  team: 'Teams',
  trainer: 'Trainers',
  media: 'Media pros',
  camp: 'Camps',
  tryout: 'Tryouts',
  league: 'Leagues',
  tournament: 'Tournaments',
  facility: 'Facilities',
};

export const skillLabels = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
  elite: 'Elite',
} as const;

// prettier-ignore
export const ageGroups = [
  'U6', 'U7', 'U8', 'U9', 'U10', 'U11', 'U12', 'U13', 'U14', 'U15', 'U16', 'U17', 'U18',
] as const;

export const ageGroupOptions = ageGroups.map((group) => ({ value: group, label: group }));

export type ListingType = keyof typeof listingTypeLabels;
/** What a coach or organizer lists, and families register for. */
export type ProgramType = Exclude<ListingType, 'trainer' | 'media'>;
export type Skill = keyof typeof skillLabels;
export type AgeGroup = (typeof ageGroups)[number];
export type ListingStatus = 'draft' | 'published' | 'hidden';
export type HiddenReason = 'owner' | 'lapsed' | 'barred' | 'finished' | 'archived' | 'removed';

export interface ProgramDates {
  /** Both days are included, and both are null for a program without dates. */
  startDate: string | null;
  endDate: string | null;
  /** `HH:mm`, or null where the program takes whole days. */
  startTime: string | null;
  endTime: string | null;
}

export interface RegistrationTerms {
  registrationOpen: boolean;
  /** For each child. On a pro's own listing, their rate. */
  feeCents: number | null;
  /** Null for no limit. */
  capacity: number | null;
}

/** What the owner enters. A pro's own listing takes title, sport, ZIP and fee from their profile. */
export interface ListingContent extends ProgramDates, RegistrationTerms {
  title: string;
  sport: Sport;
  description: string;
  /** The cover. The owner's portrait is `owner.photoUrl`. */
  photoUrl: string | null;
  /** Empty for all ages. */
  ageGroups: AgeGroup[];
  /** Null for all levels. */
  skill: Skill | null;
  zip: string;
  address: string;
  /** Usual days and hours, in the owner's words. */
  schedule: string;
}

export interface Enrollment {
  capacity: number | null;
  /** Registrations that are submitted or accepted. */
  enrolledCount: number;
  /** Registration ids, in order of promotion. */
  waitlist: string[];
}

/** The fields of a listing that `composeListing` does not derive. */
export interface ListingCore extends ListingContent, Enrollment {
  /** A trainer's or media pro's own listing has their uid. */
  id: string;
  ownerId: string;
  type: ListingType;
  /** The team whose roster an accepted child joins. */
  teamId: string | null;
  /** What the owner chose, so that subscribing again restores only what the lapse hid. */
  chosenStatus: ListingStatus;
  /** The owner cannot publish past this. */
  takenDown: 'archived' | 'removed' | null;
  /** The distinct prices of a trainer's weekly windows, ascending. They replace `feeCents`. */
  windowPricesCents?: number[];
  createdAt: Date;
}

export interface Listing extends ListingCore {
  status: ListingStatus;
  hiddenReason: HiddenReason | null;
  /** When the owner's plan or the program ends. Null unless published. */
  visibleUntil: Date | null;
  /** The public copy of the pro. It names payment methods, never their handles. */
  owner: {
    name: string;
    photoUrl: string | null;
    bio: string;
    sports: Sport[];
    methods: PayMethod[];
  };
  /** The badge. */
  verified: boolean;
  ratingAvg: number;
  ratingCount: number;
  timeZone: string;
  /** Such as `Cedar Park, TX`. */
  town: string;
  /** The ZIP's centroid. */
  lat: number;
  lng: number;
  /** With `zip` and `tags`, the fields that Discover queries: see domain/discover/tags.ts. */
  cell: string;
  tags: Record<string, true>;
}

export interface DiscoverCollections {
  listings: Listing;
}
