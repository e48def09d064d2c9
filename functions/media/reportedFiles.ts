/** An owner cannot delete a file while an open report shows it. The decision deletes it instead. */
import { FieldValue } from 'firebase-admin/firestore';
import type { RetainedFile } from '../../data/admin/reports/records';
import type { Context } from '../core/context';
import { retryOnConflict } from '../core/retryOnConflict';
import { collection } from '../core/store';
import { defineStep } from '../core/tasks';

/** Adds `file` to an open report that shows it. Returns false if there is none. */
async function retainForReport(file: RetainedFile): Promise<boolean> {
  const { docs } = await collection('reports')
    .where('accusedId', '==', file.ownerId)
    .where('status', '==', 'open')
    .get();
  const report = docs.find((snapshot) =>
    snapshot.data().evidence.some(({ mediaUrl }) => mediaUrl === file.url),
  );
  if (!report) return false;
  await report.ref.update(
    { retainedFiles: FieldValue.arrayUnion(file) },
    { lastUpdateTime: report.updateTime },
  );
  return true;
}

export async function removeUnlessReported(
  { services }: Context,
  file: RetainedFile,
): Promise<void> {
  const isRetained = await retryOnConflict(() => retainForReport(file));
  if (!isRetained) await services.mediaStore?.remove(file.path);
}

export const removeUnlessReportedStep = defineStep('removeUnlessReported', removeUnlessReported);
