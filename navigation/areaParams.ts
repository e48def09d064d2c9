import type { AccountParams } from './account/params';
import type { PrivacyParams } from './account/privacy/params';
import type { AdminParams } from './admin/params';
import type { ReportsParams } from './admin/reports/params';
import type { BookingParams } from './booking/params';
import type { ReviewsParams } from './booking/reviews/params';
import type { DiscoverParams } from './discover/params';
import type { ProgramsParams } from './discover/programs/params';
import type { FamilyParams } from './family/params';
import type { MediaParams } from './media/params';
import type { MessagesParams } from './messages/params';
import type { MoneyParams } from './money/params';
import type { TeamsParams } from './teams/params';
import type { ImportParams } from './teams/import/params';
import type { ScheduleParams } from './teams/schedule/params';

export type AreaParams = AccountParams &
  PrivacyParams &
  AdminParams &
  ReportsParams &
  BookingParams &
  ReviewsParams &
  DiscoverParams &
  ProgramsParams &
  FamilyParams &
  MediaParams &
  MessagesParams &
  MoneyParams &
  TeamsParams &
  ImportParams &
  ScheduleParams;
