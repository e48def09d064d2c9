import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import { createServer } from 'node:net';
import { host } from '../project';

export interface Server {
  /** Rejects, naming the log, if the server ends without having been asked to. */
  running: Promise<void>;
}

interface ServerOptions {
  name: string;
  command: string;
  args: string[];
  readyWhen: RegExp;
}

const stoppers: (() => Promise<unknown>)[] = [];
let stopping: Promise<unknown> | undefined;

const stopServers = () => (stopping ??= Promise.all(stoppers.map((stop) => stop())));

/** Runs `work`, and stops every server that it started: at its end, on failure, or on Ctrl-C. */
export async function withServers(work: () => Promise<void>): Promise<never> {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopServers().then(() => process.exit(130)));
  }
  await work().finally(stopServers);
  process.exit();
}

export async function requireFreePorts(requiredPorts: number[]): Promise<void> {
  for (const port of requiredPorts) {
    const probe = createServer().listen(port, host);
    await once(probe, 'listening').catch(() => {
      throw new Error(
        `Port ${port} is in use. Stop what is using it (another Pinnie?) and try again.`,
      );
    });
    await once(probe.close(), 'close');
  }
}

export async function startServer({
  name,
  command,
  args,
  readyWhen,
}: ServerOptions): Promise<Server> {
  mkdirSync('dist/dev', { recursive: true });
  const logFile = `dist/dev/${name}.log`;
  const log = createWriteStream(logFile);
  // In its own process group, it gets one signal from us. A second would cut the data export short.
  const child = spawn(command, args, { detached: true, stdio: ['ignore', 'pipe', 'pipe'] });
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });

  const exited = once(child, 'exit');
  stoppers.push(() => {
    child.kill('SIGINT');
    return exited;
  });
  const running = exited.then(() => {
    if (!stopping) throw new Error(`The ${name} stopped unexpectedly. See ${logFile}.`);
  });
  const ready = new Promise<void>((resolve) =>
    child.stdout.on('data', (output: Buffer) => readyWhen.test(output.toString()) && resolve()),
  );
  await Promise.race([ready, running]);
  return { running };
}
