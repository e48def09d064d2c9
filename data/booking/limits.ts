export const maxCapacity = 20;
export const maxWindows = 140;
export const maxSeriesWeeks = 12;
export const maxNoteLength = 500;
export const maxPlaceLength = 200;
