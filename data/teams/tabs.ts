export const teamTabLabels = {
  roster: 'Roster',
  schedule: 'Schedule',
  attendance: 'Attendance',
  tryouts: 'Tryouts',
  registration: 'Registration',
  finances: 'Finances',
  announcements: 'Announcements',
} as const;

export type TeamTab = keyof typeof teamTabLabels;
