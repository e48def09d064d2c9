import type { PrivacyCollections } from './account/privacy/records';
import type { AccountCollections } from './account/records';
import type { AdminCollections } from './admin/records';
import type { ReportsCollections } from './admin/reports/records';
import type { BookingCollections } from './booking/records';
import type { ReviewsCollections } from './booking/reviews/records';
import type { ProgramsCollections } from './discover/programs/records';
import type { DiscoverCollections } from './discover/records';
import type { FamilyCollections } from './family/records';
import type { MediaCollections } from './media/records';
import type { MessagesCollections } from './messages/records';
import type { MoneyCollections } from './money/records';
import type { TaskCollections } from './tasks';
import type { TeamsCollections } from './teams/records';
import type { ScheduleCollections } from './teams/schedule/records';

/** Every collection's name, with the type of its records. */
type Collections = AccountCollections &
  PrivacyCollections &
  AdminCollections &
  ReportsCollections &
  BookingCollections &
  ReviewsCollections &
  DiscoverCollections &
  ProgramsCollections &
  FamilyCollections &
  MediaCollections &
  MessagesCollections &
  MoneyCollections &
  TaskCollections &
  TeamsCollections &
  ScheduleCollections;

type Name = keyof Collections;

/** A collection's name, or a subcollection's path such as `conversations/abc/messages`. */
export type CollectionPath = Name | `${string}/${string}/${Name}`;

type LastName<Path> = Path extends `${string}/${string}/${infer Last}` ? Last : Path;

export type RecordAt<Path extends CollectionPath> = Collections[LastName<Path> & Name];
