import { readSheetsFromText } from '../files/readSheets';
import { buildRosterPreview } from '../roster/preview';
import { buildImportedEvent } from '../schedule/planImport';
import { buildSchedulePreview } from '../schedule/preview';

export const previewOptions = {
  answers: {},
  teamName: 'Cedar Hawks',
  timeZone: 'America/Chicago',
  today: '2027-02-01',
};

export const toImportFile = (name, bytes) => ({
  name,
  byteCount: bytes.length,
  readBytes: async () => bytes,
});

export const previewSchedule = (lines, { events = [], ...options } = {}) =>
  buildSchedulePreview(readSheetsFromText(lines.join('\n')), events, {
    ...previewOptions,
    ...options,
  });

export const previewRoster = (lines, { roster = [], pendingInvitations = [], ...options } = {}) =>
  buildRosterPreview(
    readSheetsFromText(lines.join('\n')),
    { roster, pendingInvitations },
    { ...previewOptions, ...options },
  );

export const getEventFields = (preview) => preview.rows.map((row) => row.values.fields);

export const getActions = (preview) => preview.rows.map((row) => row.action);

/** Returns the events that importing `lines` into an empty team stores. */
export const buildImportedEvents = (lines) =>
  previewSchedule(lines).rows.map(({ line, values }) =>
    buildImportedEvent(String(line), { id: 'team', timeZone: previewOptions.timeZone }, values),
  );
