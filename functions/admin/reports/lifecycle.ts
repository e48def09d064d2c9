/** Reports and decisions outlive an account, so that deleting it cannot end an investigation. */
import type { Report } from '../../../data/admin/reports/records';
import type { Child } from '../../../data/family/records';
import { getLoginIds } from '../../../domain/family/login';
import { erasedName, withoutName } from '../../../domain/withoutName';
import type { Lifecycle } from '../../core/lifecycle';
import { collection, pagesOf, readAll, ref } from '../../core/store';

interface ErasedPerson {
  name: string;
  userIds: string[];
}

function redactReport(report: Report, { name, userIds }: ErasedPerson) {
  const redactAuthor = (userId: string, authorName: string) =>
    userIds.includes(userId) ? erasedName : authorName;
  return {
    reporterName: redactAuthor(report.reporterId, report.reporterName),
    accusedName: redactAuthor(report.accusedId, report.accusedName),
    note: withoutName(report.note, name),
    evidence: report.evidence.map((evidence) => ({
      ...evidence,
      authorName: redactAuthor(evidence.authorId, evidence.authorName),
      text: withoutName(evidence.text, name),
    })),
  };
}

async function redactDecisions(subjectId: string, name: string) {
  const decisions = await readAll(collection('adminDecisions').where('subjectId', '==', subjectId));
  await Promise.all(
    decisions.map(({ id, note }) =>
      ref('adminDecisions', id).update({ note: withoutName(note, name) }),
    ),
  );
}

async function redactReportsAbout(subjectId: string, person: ErasedPerson) {
  const query = collection('reports').where('aboutIds', 'array-contains', subjectId);
  for await (const reports of pagesOf(query)) {
    for (const report of reports) {
      await ref('reports', report.id).update(redactReport(report, person));
      await redactDecisions(report.id, person.name);
    }
  }
}

/** Points the reports against a child's past uids at the current one, which the admin can reinstate. */
async function moveReportsToCurrentLogin({ id, loginUserId, pastLoginIds }: Child) {
  if (!loginUserId || pastLoginIds.length === 0) return;
  const reports = await readAll(collection('reports').where('aboutIds', 'array-contains', id));
  await Promise.all(
    reports
      .filter(({ accusedId }) => pastLoginIds.includes(accusedId))
      .map((report) => ref('reports', report.id).update({ accusedId: loginUserId })),
  );
}

export const reportsLifecycle: Lifecycle = {
  childChanged: (_, child) => moveReportsToCurrentLogin(child),

  async eraseChild(_, child) {
    // A report by or about a guardian can name the child in its text.
    for (const subjectId of [child.id, ...child.guardianIds]) {
      await redactReportsAbout(subjectId, { name: child.firstName, userIds: getLoginIds(child) });
      await redactDecisions(subjectId, child.firstName);
    }
  },

  async eraseUser(_, user) {
    await redactReportsAbout(user.id, { name: user.name, userIds: [user.id] });
    await redactDecisions(user.id, user.name);
  },

  async exportUser(user) {
    const reports = await readAll(collection('reports').where('reporterId', '==', user.id));
    return {
      reports: reports.map(({ kind, reason, note, createdAt }) => ({
        kind,
        reason,
        note,
        createdAt,
      })),
    };
  },
};
