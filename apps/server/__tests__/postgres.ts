// Starts a throwaway PostgreSQL cluster on loopback.
import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_HOME = '/usr/lib/postgresql';

export interface Postgres {
  /** A superuser's URL. */
  url: string;
  /** Stops the cluster, runs `whileDown`, and starts it again. */
  restart(whileDown?: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

/** Debian keeps the server's programs off PATH. */
export function programPath(name: string): string {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort((a, b) => Number(b) - Number(a)) : [];
  return versions.map((version) => join(DEBIAN_HOME, version, 'bin', name)).find(existsSync) ?? name;
}

/** PostgreSQL refuses to run as root. */
function clusterOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (option: string) => Number(execFileSync('id', [option, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

function freePort(): Promise<number> {
  return new Promise((resolve) => {
    const probe = createServer().listen(0, '127.0.0.1', () => {
      const { port } = probe.address() as AddressInfo;
      probe.close(() => resolve(port));
    });
  });
}

export async function startPostgres(): Promise<Postgres> {
  const dir = mkdtempSync(join(tmpdir(), 'calendar-postgres-'));
  const owner = clusterOwner();
  if (owner) chownSync(dir, owner.uid, owner.gid);
  const run = (name: string, ...args: string[]) =>
    promisify(execFile)(programPath(name), ['-D', join(dir, 'data'), ...args], { ...owner, cwd: dir });

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  const port = await freePort();
  const start = () => run('pg_ctl', '-l', join(dir, 'log'), '-o', `-h 127.0.0.1 -p ${port} -k ''`, '-w', 'start');
  const halt = (mode: string) => run('pg_ctl', '-m', mode, '-w', 'stop');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async restart(whileDown) {
      await halt('fast');
      try {
        await whileDown?.();
      } finally {
        await start();
      }
    },
    async stop() {
      await halt('immediate');
      rmSync(dir, { recursive: true, force: true });
    },
  };
}
