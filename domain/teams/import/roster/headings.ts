import type { RosterField } from '../../../../data/teams/import/columns';
import type { TableRow } from '../table';
import { nonPlayerMessage, nonPlayerRolePattern } from './parsePlayer';

type RosterRow = TableRow<RosterField>;

const groupNamePattern =
  /^(\w+ )?(players|roster|boys|girls|goalies|goalkeepers|forwards|midfielders|defense|defenders|alternates|subs|coaches|managers|staff|parents|volunteers)$/i;
// `Goalies:`, `Updated 1/5/2027` or `U10`.
const notePattern = /:|\d\/\d|\b20\d\d\b|^u-?\d+\b/i;

/** Returns the row's only value if it names a group or is a note, else null. */
function findHeading({ cells }: RosterRow): string | null {
  const [text, ...otherValues] = Object.values(cells).filter(Boolean);
  if (!text || otherValues.length > 0) return null;
  return groupNamePattern.test(text) || notePattern.test(text) ? text : null;
}

/** Sets the `skipReason` of each heading, and of the rows under one such as `Coaches`. */
export function skipHeadings(rows: RosterRow[]): RosterRow[] {
  let isUnderAdultHeading = false;
  return rows.map((row) => {
    if (row.skipReason) return row;
    const heading = findHeading(row);
    if (!heading) return isUnderAdultHeading ? { ...row, skipReason: nonPlayerMessage } : row;
    const isGroupName = groupNamePattern.test(heading.replace(/:$/, ''));
    if (isGroupName) isUnderAdultHeading = nonPlayerRolePattern.test(heading);
    return { ...row, skipReason: 'A heading or note' };
  });
}
