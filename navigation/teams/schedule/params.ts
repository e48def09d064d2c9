export interface ScheduleParams {
  Event: { eventId: string };
  NewEvent: { teamId: string };
  CopyEvent: { eventId: string };
  EditEvent: { eventId: string };
  EventAnswers: { eventId: string };
  TakeAttendance: { eventId: string };
  AttendanceHistory: { teamId: string; playerId: string };
}
