import { offlineRefusal, Refusal } from '../data/refusal';
import type { DevActions } from './functions/actions';
import { functionsUrl } from './project';

/** Runs one of the dev backend's actions, from the panel, a stand-in, the ticker or a test. */
export async function devAction<Name extends keyof DevActions>(
  name: Name,
  ...input: Parameters<DevActions[Name]>
): Promise<Awaited<ReturnType<DevActions[Name]>>> {
  const response = await fetch(`${functionsUrl}/devAction`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ name, input }),
  }).catch(() => Promise.reject(offlineRefusal()));
  if (!response.ok) throw new Refusal('dev-action', await response.text());
  return ((await response.json()) as { result: Awaited<ReturnType<DevActions[Name]>> }).result;
}
