import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Keeps Expo, Firebase and Google's libraries from looking for an outside host. */
export const offlineEnv = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NO_UPDATE_NOTIFIER: '1',
  // The Functions emulator runs `npm show` at each load, and blocks for 10 s without a network.
  npm_config_offline: 'true',
};

export async function runCommand(
  command: string,
  args: string[],
  extraEnv: Record<string, string> = {},
): Promise<void> {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...offlineEnv, ...extraEnv },
  });
  await once(child, 'exit');
  if (child.exitCode !== 0) throw new Error(`"${command} ${args.join(' ')}" failed.`);
}

/** Runs a script's body, and turns a failure into one line and a non-zero exit. */
export function runScript(body: () => Promise<void>): void {
  body().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
