import { readFileSync } from 'node:fs';
import { host, ports, projectId } from '../../dev/project';
import { db } from '../../functions/core/store';
import { workerProjectIds } from '../support/workerProjects';
import { findUncoveredShapes, parseUsageReport } from './queryShapes';

const canaryCollection = 'indexCheckCanary';

async function fetchUsedShapes(project) {
  const database = `projects/${project}/databases/(default)`;
  const response = await fetch(
    `http://${host}:${ports.firestore}/emulator/v1/projects/${project}:indexUsage?database=${database}`,
  );
  const { reports = [] } = await response.json();
  // The stand-ins' collections, such as devMail, do not exist in production.
  return reports.map(parseUsageReport).filter((shape) => !/^dev[A-Z]/.test(shape.collectionGroup));
}

/** Throws if a query that the running emulator has served would need an undeclared index. */
export async function checkIndexes() {
  // `indexUsage` is undocumented. This query has no index, so a working check must report it.
  await db.collection(canaryCollection).where('first', '==', 1).orderBy('second').get();

  const indexConfig = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
  const shapesByProject = await Promise.all([projectId, ...workerProjectIds].map(fetchUsedShapes));
  const usedShapes = [
    ...new Map(shapesByProject.flat().map((shape) => [JSON.stringify(shape), shape])).values(),
  ];
  const uncoveredShapes = findUncoveredShapes(usedShapes, indexConfig);
  const missingIndexes = uncoveredShapes.filter(
    (shape) => shape.collectionGroup !== canaryCollection,
  );
  if (missingIndexes.length === uncoveredShapes.length) {
    throw new Error(
      `The emulator's indexUsage endpoint did not report the query on ${canaryCollection}.`,
    );
  }
  if (missingIndexes.length > 0) {
    const entries = missingIndexes.map((shape) => JSON.stringify(shape)).join(',\n');
    throw new Error(`firestore.indexes.json lacks these indexes:\n${entries}`);
  }
  console.log(`Indexes: ${usedShapes.length - 1} query shapes checked, none missing an index.`);
}
