export const CalendarTools = () => null;
