// Runs the real command line as a process of its own.
import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { buildSync } from 'esbuild';
import { Client } from './client';

const ROOT = join(__dirname, '../../..');

/** The server is bundled once for the test file, and every process that it starts is ended with it. */
export function serverProcesses() {
  const dir = mkdtempSync(join(tmpdir(), 'calendar-server-'));
  const program = join(dir, 'main.cjs');
  const running = new Set<ChildProcess>();

  beforeAll(() => {
    symlinkSync(join(ROOT, 'node_modules'), join(dir, 'node_modules'));
    const entryPoints = [join(ROOT, 'apps/server/main.ts')];
    buildSync({ entryPoints, outfile: program, bundle: true, platform: 'node', external: ['better-sqlite3'] });
  });
  afterAll(() => {
    for (const child of running) child.kill('SIGKILL');
    rmSync(dir, { recursive: true });
  });

  return {
    folder(name: string) {
      mkdirSync(join(dir, name));
      return join(dir, name);
    },

    run: (args: string[], env: Record<string, string>) =>
      promisify(execFile)(process.execPath, [program, ...args], { env: env as any, cwd: dir }),

    async start(settings: Record<string, string>) {
      const child = spawn(process.execPath, [program, '--local'], { env: { PORT: '0', ...settings } as any, cwd: dir });
      running.add(child);
      let log = '';
      child.stderr.on('data', (text) => (log += text));
      const exited = once(child, 'close').finally(() => running.delete(child));
      const [line] = await Promise.race([once(child.stdout, 'data'), exited]);
      const port = /^Listening on http:\/\/localhost:(\d+)\n$/.exec(String(line))?.[1];
      if (!port) throw new Error(`The server did not start: ${log}`);
      return {
        port: Number(port),
        /** What it has written to standard error. */
        log: () => log,
        visitor: new Client(Number(port)),
        /** The same session, through this process. */
        as: ({ token }: Client) => new Client(Number(port), token),
        /** Resolves to the exit code. */
        async stop(signal: NodeJS.Signals = 'SIGTERM') {
          child.kill(signal);
          return (await exited)[0];
        },
      };
    },
  };
}
