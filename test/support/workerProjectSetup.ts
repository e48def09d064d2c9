/** Gives the test file an empty database in the worker's own Firestore project. */
import '../../dev/emulatorEnv';
import { allowDevMediaUrls } from '../../dev/allowDevMediaUrls';
import { db } from '../../functions/core/store';
import { clearDatabase } from '../access/database';
import { workerProjectIds } from './workerProjects';

const projectId = workerProjectIds[process.env.VITEST_POOL_ID - 1];

// This file runs before each test file, and `db.settings` can be called only once.
if (process.env.TEST_PROJECT_ID !== projectId) db.settings({ projectId });
process.env.TEST_PROJECT_ID = projectId;

await clearDatabase(projectId);
await allowDevMediaUrls();
