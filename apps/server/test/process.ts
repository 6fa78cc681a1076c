// The real `freight` command as a child process, for tests, checks and benchmarks.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const pathOf = (relative: string): string => fileURLToPath(new URL(relative, import.meta.url));

/** Arguments for Node. The first needs no build. */
const fromSource = ['--import', 'tsx', pathOf('../src/cli.ts')];
export const fromBuild = [pathOf('../../../dist/cli.js')];

export interface Launch {
  cli?: string[];
  /** The only settings that it gets. */
  env: Record<string, string | undefined>;
  /** A file descriptor for its log. */
  log?: number;
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** Gives the exit code, which is null when the signal killed it. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

export async function spawnServer(
  { cli = fromSource, env, log }: Launch,
  command: 'serve' | 'demo' = 'serve',
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...cli, command], {
    env: { PORT: '0', ...env },
    stdio: ['ignore', log ?? 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit') as Promise<[number | null]>;
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);
  void exited.then(() => process.off('exit', kill));

  const url = await new Promise<string>((resolve, reject) => {
    let printed = '';
    const read = (chunk: Buffer): void => {
      printed = (printed + chunk.toString()).slice(-10_000);
      const address = /(http:\/\/[\d.:]+)\/app\//.exec(printed)?.[1];
      if (address) resolve(address);
    };
    child.stdout?.on('data', read);
    child.stderr?.on('data', read);
    child.once('close', () => reject(new Error(`freight ${command} stopped:\n${printed}`)));
  });
  child.stderr?.pipe(process.stderr, { end: false });

  return {
    url,
    pid: child.pid!,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** Runs a command that ends by itself. A failure carries its `code` and `stderr`. */
export function runFreight(args: string[], { cli = fromSource, env }: Launch) {
  return promisify(execFile)(process.execPath, [...cli, ...args], { env });
}
