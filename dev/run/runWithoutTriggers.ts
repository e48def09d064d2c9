import { host } from '../project';

// A pooled connection can time out unnoticed while a benchmark blocks the event loop.
const sendHubCommand = (command: string) =>
  fetch(`http://${host}:4400/functions/${command}`, {
    method: 'PUT',
    headers: { connection: 'close' },
  });

let areTriggersDisabled = false;

/** Runs `work` with the emulator's Firestore triggers disabled. Calls may be nested. */
export async function runWithoutTriggers<Result>(work: () => Promise<Result>): Promise<Result> {
  if (areTriggersDisabled) return work();
  await sendHubCommand('disableBackgroundTriggers');
  areTriggersDisabled = true;
  try {
    return await work();
  } finally {
    areTriggersDisabled = false;
    await sendHubCommand('enableBackgroundTriggers');
  }
}
