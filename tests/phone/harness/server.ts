// The real server, in local mode on an in-memory database: one process for each test file.
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

let child: ChildProcess | undefined;

async function stop() {
  if (child?.kill('SIGKILL')) await once(child, 'exit');
}

export const server = {
  url: '',
  async setClock(time: number) {
    child!.send(time);
    await once(child!, 'message');
  },
  /** Replaces the process by one on this database. Its clock is the real one until it is set. */
  async startOn(database: { DATABASE_URL: string } | { DATA_DIR: string }) {
    await stop();
    const started = fork(join(__dirname, '../../../apps/server/main.ts'), ['--local'], {
      execArgv: ['--require', join(__dirname, 'server-clock.js'), '--import', 'tsx'],
      env: { ...process.env, PORT: '0', DATABASE_URL: '', ...database },
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    child = started;
    server.url = await new Promise((resolve, reject) => {
      started.stdout!.on('data', (text) => {
        const address = /Listening on (\S+)/.exec(String(text));
        if (address) resolve(address[1]!);
      });
      started.on('exit', (code) => reject(new Error(`The server ended with code ${code}`)));
    });
  },
};

beforeAll(() => server.startOn({ DATABASE_URL: ':memory:' }));
afterAll(stop);
