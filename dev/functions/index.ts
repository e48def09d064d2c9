/** The dev entry of the backend: the real functions with stand-ins handed in, and a few of its own. */
import './disableKeepAlive';
import './retryClosedTransactions';
import { onRequest } from 'firebase-functions/https';
import { createBackend } from '../../functions/createBackend';
import { devActions, type DevActions } from './actions';
import * as benchmarkFunctions from './benchmarkFunctions';
import { devMedia } from './media';
import { devServices } from './services';

const devAction = onRequest({ cors: true }, async (request, response) => {
  const { name, input } = request.body as { name: keyof DevActions; input: unknown[] };
  try {
    const result: unknown = await Reflect.apply(devActions[name], undefined, input);
    response.json({ result });
  } catch (error) {
    response.status(400).send(error instanceof Error ? error.message : String(error));
  }
});

module.exports = { ...createBackend(devServices), ...benchmarkFunctions, devAction, devMedia };
