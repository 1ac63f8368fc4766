// The real server, in local mode on an in-memory database: one process for each test file.
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

let child: ChildProcess;

export const server = {
  url: '',
  async setClock(time: number) {
    child.send(time);
    await once(child, 'message');
  },
};

beforeAll(async () => {
  child = fork(join(__dirname, '../../../apps/server/main.ts'), ['--local'], {
    execArgv: ['--require', join(__dirname, 'server-clock.js'), '--import', 'tsx'],
    env: { ...process.env, PORT: '0', DATABASE_URL: ':memory:' },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  server.url = await new Promise((resolve, reject) => {
    child.stdout!.on('data', (text) => {
      const address = /Listening on (\S+)/.exec(String(text));
      if (address) resolve(address[1]!);
    });
    child.on('exit', (code) => reject(new Error(`The server ended with code ${code}`)));
  });
});

afterAll(() => void child.kill('SIGKILL'));
