import { adultRoles } from '../../../data/account/records';
import type { Routes } from '../../types';
import { AttendanceHistoryRoute, EventAnswersRoute, TakeAttendanceRoute } from './attendanceRoutes';
import { CopyEventRoute, EditEventRoute, NewEventRoute } from './eventFormRoutes';
import { EventRoute } from './EventRoute';
import type { ScheduleParams } from './params';

export const scheduleRoutes: Routes<ScheduleParams> = {
  Event: { component: EventRoute, audience: [...adultRoles, 'child'] },
  NewEvent: { component: NewEventRoute, audience: ['coach'] },
  CopyEvent: { component: CopyEventRoute, audience: ['coach'] },
  EditEvent: { component: EditEventRoute, audience: ['coach'] },
  EventAnswers: { component: EventAnswersRoute, audience: adultRoles },
  TakeAttendance: { component: TakeAttendanceRoute, audience: ['coach'] },
  AttendanceHistory: { component: AttendanceHistoryRoute, audience: adultRoles },
};
