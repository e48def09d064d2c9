/**
 * The access table. Each list names the actors who are allowed; everyone else must be denied.
 *
 * A collection row:
 * - `path`: a fixture document. `{name}` is replaced by the fixture's `ids[name]`.
 * - `get`, `list`, `create`, `update`, `delete`: default to nobody. `read` sets `get` and `list`.
 * - `newId`, `newFields`: `create` stores a copy of the document with these overrides.
 * - `changes`: the fields that `update` changes.
 *
 * A call row:
 * - `name`, `input`, `allowed`. A call counts as allowed if it writes or replies with data.
 * - `refusalAfterAccessCheck`: a refusal reason that also counts as allowed.
 * - `sender`: who sends it in test/faults and the calls benchmark. Defaults to `allowed[0]`.
 * - `refusalOnRepeat`: the refusal reason for a duplicate. By default, a duplicate must succeed.
 * - `refreshedOnRepeat`: a timestamp field that a duplicate is meant to update.
 *
 * Both:
 * - `pro`: the role of the pro who owns the data. Defaults to the file's `defaultPro`.
 * - `skipped`: actors for whom the attempt only repeats the stored state, so either outcome is valid.
 * - `variant`: distinguishes rows with the same `path` or `name`.
 */
import * as account from './account';
import * as booking from './booking';
import * as discover from './discover';
import * as family from './family';
import * as media from './media';
import * as messages from './messages';
import * as money from './money';
import * as schedule from './schedule';
import * as teams from './teams';

const areas = [account, booking, discover, family, media, messages, money, schedule, teams];

const listRows = (key) =>
  areas.flatMap((area) => area[key].map((row) => ({ pro: area.defaultPro, ...row })));

export const collectionRows = listRows('collectionRows');
export const callRows = listRows('callRows');

/** A row's field is a value, or a function of `{ uid, ids }`. */
export const resolveField = (field, scope) => (typeof field === 'function' ? field(scope) : field);

export const formatRowTitle = ({ name, path, variant }) =>
  [name ?? path, variant].filter(Boolean).join(' ');
