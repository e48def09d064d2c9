/** Reports and decisions outlive an account, so that deleting it cannot end an investigation. */
import type { Report } from '../../../data/admin/reports/records';
import type { Child } from '../../../data/family/records';
import { getLoginIds } from '../../../domain/family/login';
import { erasedName, redactAllMatches, type Redactor } from '../../../domain/withoutName';
import { createUserRedactor } from '../../account/privacy/userRedactor';
import type { Lifecycle } from '../../core/lifecycle';
import { collection, pagesOf, readAll, ref } from '../../core/store';
import { createGuardianRedactor } from '../../family/guardianRedactor';

interface ErasedPerson {
  redact: Redactor;
  userIds: string[];
}

function redactReport(report: Report, { redact, userIds }: ErasedPerson) {
  const redactAuthor = (userId: string, authorName: string) =>
    userIds.includes(userId) ? erasedName : authorName;
  return {
    reporterName: redactAuthor(report.reporterId, report.reporterName),
    accusedName: redactAuthor(report.accusedId, report.accusedName),
    note: redact(report.note),
    evidence: report.evidence.map((evidence) => ({
      ...evidence,
      authorName: redactAuthor(evidence.authorId, evidence.authorName),
      text: redact(evidence.text),
    })),
  };
}

async function redactDecisions(subjectId: string, redact: Redactor) {
  const decisions = await readAll(collection('adminDecisions').where('subjectId', '==', subjectId));
  await Promise.all(
    decisions.map(({ id, note }) => ref('adminDecisions', id).update({ note: redact(note) })),
  );
}

async function redactRecordsAbout(subjectId: string, person: ErasedPerson) {
  const query = collection('reports').where('aboutIds', 'array-contains', subjectId);
  for await (const reports of pagesOf(query)) {
    for (const report of reports) {
      await ref('reports', report.id).update(redactReport(report, person));
      await redactDecisions(report.id, person.redact);
    }
  }
  await redactDecisions(subjectId, person.redact);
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
    const userIds = getLoginIds(child);
    await redactRecordsAbout(child.id, {
      redact: (text) => redactAllMatches(text, child.firstName),
      userIds,
    });
    // A report by or about a guardian can name the child in its text.
    for (const guardianId of child.guardianIds) {
      const redact = await createGuardianRedactor(guardianId, child);
      await redactRecordsAbout(guardianId, { redact, userIds });
    }
  },

  eraseUser: async (_, user) =>
    redactRecordsAbout(user.id, {
      redact: await createUserRedactor(user),
      userIds: [user.id],
    }),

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
