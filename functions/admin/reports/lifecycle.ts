import type { Report } from '../../../data/admin/reports/records';
import { getLoginIds } from '../../../domain/family/login';
import type { Lifecycle } from '../../core/lifecycle';
import { collection, pagesOf, readAll, ref } from '../../core/store';

const anonymous = 'Deleted user';

/** A report outlives an account, or deleting one would end an inquiry. The name in it does not. */
async function anonymize(subjectId: string, name: string, uids: string[]) {
  const scrub = (text: string) => (name ? text.replaceAll(name, anonymous) : text);
  const nameFor = (id: string, copied: string) => (uids.includes(id) ? anonymous : scrub(copied));
  const anonymized = (report: Report) => ({
    reporterName: nameFor(report.reporterId, report.reporterName),
    accusedName: nameFor(report.accusedId, report.accusedName),
    note: scrub(report.note),
    evidence: report.evidence.map((one) => ({
      ...one,
      authorName: nameFor(one.authorId, one.authorName),
      text: scrub(one.text),
    })),
  });
  for await (const page of pagesOf(
    collection('reports').where('aboutIds', 'array-contains', subjectId),
  )) {
    await Promise.all(page.map((report) => ref('reports', report.id).update(anonymized(report))));
  }
}

export const reportsLifecycle: Lifecycle = {
  eraseChild: (_, child) => anonymize(child.id, child.firstName, getLoginIds(child)),
  eraseUser: (_, user) => anonymize(user.id, user.name, [user.id]),
  async exportUser(user) {
    const made = await readAll(collection('reports').where('reporterId', '==', user.id));
    return {
      reports: made.map(({ kind, reason, note, createdAt }) => ({ kind, reason, note, createdAt })),
    };
  },
};
