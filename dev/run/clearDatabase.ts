import { allowDevMediaUrls } from '../allowDevMediaUrls';
import { host, ports, projectId } from '../project';
import { runWithoutTriggers } from './runWithoutTriggers';

/** The emulator scans a whole collection for each query, so old data slows everything after it. */
export async function clearDatabase(): Promise<void> {
  const url = `http://${host}:${ports.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  await runWithoutTriggers(() => fetch(url, { method: 'DELETE' }));
  await allowDevMediaUrls();
}
