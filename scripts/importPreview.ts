/** Prints an import's preview as JSON. Exits with 1 when the file gives no rows. */
import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { tzOffset } from '@date-fns/tz';
import type { ImportAnswers } from '../data/teams/import/preview';
import { readSheetsFromFile } from '../domain/teams/import/files/readSheets';
import { buildPreviewJson } from '../domain/teams/import/previewJson';
import { dayIn } from '../domain/time';

const usage =
  'Usage: npm run -s import:preview -- schedule|roster FILE --team NAME --zone ZONE [--answer ID=VALUE]...';

/** Each pair answers a question or maps a column, as in `hour-6=PM` or `column-2=date`. */
function parseAnswers(pairs: string[]): ImportAnswers {
  const answers: ImportAnswers = {};
  for (const pair of pairs) {
    const [, id, value] = /^([^=]+)=(.+)$/.exec(pair) ?? [];
    if (!id || !value) throw new Error(`--answer must be ID=VALUE, but is "${pair}".`);
    answers[id] = value;
  }
  return answers;
}

async function printPreview(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      team: { type: 'string', default: '' },
      zone: { type: 'string' },
      answer: { type: 'string', multiple: true, default: [] },
    },
  });
  const [kind, filePath] = positionals;
  if ((kind !== 'schedule' && kind !== 'roster') || !filePath) throw new Error(usage);
  if (kind === 'schedule' && !values.zone) throw new Error(`--zone is required.\n${usage}`);

  const now = new Date();
  const timeZone = values.zone ?? 'UTC';
  if (Number.isNaN(tzOffset(timeZone, now))) {
    throw new Error(`--zone must be an IANA name such as America/Chicago, but is "${timeZone}".`);
  }

  const sheets = await readSheetsFromFile({
    name: filePath,
    byteCount: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  });
  const preview = buildPreviewJson(kind, sheets, {
    answers: parseAnswers(values.answer),
    teamName: values.team,
    timeZone,
    today: dayIn(now, timeZone),
  });
  console.log(JSON.stringify(preview, null, 2));
  if (preview.rows.length === 0) process.exitCode = 1;
}

// Sets `exitCode` because `process.exit()` would truncate a large preview written to a pipe.
printPreview().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
