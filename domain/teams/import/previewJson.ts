/** The preview of an import into an empty team, as `npm run import:preview` prints it. */
import type { ImportedEvent } from '../../../data/teams/import/calls';
import type {
  ImportKind,
  ImportPreview,
  PreviewOptions,
  Sheet,
} from '../../../data/teams/import/preview';
import { toEventDetails } from '../schedule/wallClock';
import { buildRosterPreview } from './roster/preview';
import { buildSchedulePreview } from './schedule/preview';

function toPreviewJson<Values>(
  preview: ImportPreview<Values>,
  toRowJson: (values: Values) => object,
) {
  const { rows, problems, skipped, questions, assumptions, blockingError, headerLine } = preview;
  return {
    rows: rows.map(({ line, values }) => ({ line, ...toRowJson(values) })),
    problems: blockingError
      ? [{ line: headerLine, message: blockingError }, ...problems]
      : problems,
    skipped,
    questions,
    assumptions,
    columns: preview.columns.map(({ id, header, field }) => ({ id, header, field })),
  };
}

/** Omits empty properties. */
function toEventJson({ fields, status, result }: ImportedEvent, timeZone: string): object {
  const { kind, start, end, ...details } = toEventDetails(fields, timeZone);
  const event = {
    kind,
    start: start.toISOString(),
    end: end.toISOString(),
    ...details,
    status,
    result,
  };
  return Object.fromEntries(Object.entries(event).filter(([, value]) => value));
}

export function buildPreviewJson(kind: ImportKind, sheets: Sheet[], options: PreviewOptions) {
  if (kind === 'schedule') {
    const preview = buildSchedulePreview(sheets, [], options);
    return toPreviewJson(preview, (event) => toEventJson(event, options.timeZone));
  }
  const preview = buildRosterPreview(sheets, { roster: [], pendingInvitations: [] }, options);
  return { ...toPreviewJson(preview, (player) => player), invitations: preview.invitations };
}
