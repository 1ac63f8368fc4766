// What a host meets: the files' modes, a wrong DATA_DIR, stopping, and a link to PostgreSQL that freezes.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { join } from 'node:path';
import { sqlitePath } from '../database/open';
import { refused } from './client';
import { startPostgres } from './postgres';
import { serverProcesses } from './processes';

const processes = serverProcesses();

test('the database, its journal and a backup are private, even those that an earlier release left readable', async () => {
  const DATA_DIR = processes.folder('plain');
  const files = () => readdirSync(DATA_DIR).map((name) => join(DATA_DIR, name));
  const modes = () => files().map((file) => (statSync(file).mode & 0o777).toString(8));
  await (await processes.start({ DATA_DIR })).stop('SIGKILL');
  expect(modes()).toEqual(['600', '600', '600']);

  for (const file of files()) chmodSync(file, 0o644);
  const server = await processes.start({ DATA_DIR });
  await processes.run(['backup', join(DATA_DIR, 'backup')], { DATA_DIR });
  expect(modes()).toEqual(['600', '600', '600', '600']);
  await server.stop();
});

test('a mistyped DATA_DIR is announced, and devices can tell that it is another database', async () => {
  const DATA_DIR = processes.folder('family');
  let server = await processes.start({ DATA_DIR });
  const mum = await server.visitor.signIn();
  const { databaseId, cursor } = await mum.sync();
  await server.stop();

  server = await processes.start({ DATA_DIR: `${DATA_DIR}y` });
  const answer = await server.as(mum).send('GET', '/schedules');
  expect(answer).toEqual(refused(401, 'signed_out', { databaseId: expect.any(String) }));
  expect(answer.body.databaseId).not.toBe(databaseId);
  await server.stop();
  expect(server.log()).toContain(`Made a new, empty database at ${sqlitePath(`${DATA_DIR}y`)}`);

  server = await processes.start({ DATA_DIR });
  expect(await server.as(mum).sync(cursor)).toMatchObject({ databaseId, cursor });
  await server.stop();
  expect(server.log()).toBe('');
});

test('a database that cannot be opened is named, without its password', async () => {
  const DATA_DIR = processes.folder('damaged');
  writeFileSync(sqlitePath(DATA_DIR), 'This is not a database. '.repeat(50));
  await expect(processes.start({ DATA_DIR })).rejects.toThrow(`at ${sqlitePath(DATA_DIR)}: file is not a database`);

  const hangsUp = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(hangsUp, 'listening');
  const place = `127.0.0.1:${(hangsUp.address() as AddressInfo).port}/calendar`;
  const failure = await processes.start({ DATABASE_URL: `postgres://mum:secret@${place}` }).catch(String);
  hangsUp.close();
  expect(failure).toContain(`Cannot open the database at ${place}: `);
  expect(failure).not.toContain('secret');
});

// The server gives up, with exit code 1, after nine seconds. So 0 means that it had closed by then.
test('SIGTERM lets an open request finish, and neither a silent connection nor a stalled request delays it', async () => {
  const server = await processes.start({ DATA_DIR: processes.folder('stopped') });
  const mum = await server.visitor.signIn();
  async function beginPut() {
    const headers = {
      authorization: `Bearer ${mum.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const put = request(`http://127.0.0.1:${server.port}/schedules/${randomUUID()}`, { method: 'PUT', headers });
    await once(put, 'continue');
    return put;
  }
  const silent = connect(server.port, '127.0.0.1').resume();
  const [open, stalled, line] = [await beginPut(), await beginPut(), await mum.listen()];
  const cut = Promise.all([once(stalled, 'error'), once(silent, 'close')]);

  const exitCode = server.stop();
  await line.closed;
  const [response] = await once(open.end(JSON.stringify(mum.draft())), 'response');
  expect(response.resume().statusCode).toBe(200);
  await cut;
  expect(await exitCode).toBe(0);
});

/** Passes connections on until it freezes. Those that it holds then stay open, and silent for good. */
async function freezableLinkTo(url: string) {
  const sockets: Socket[] = [];
  const hold = (socket: Socket) => (sockets.push(socket), socket.on('error', () => socket.destroy()));
  let frozen = false;
  const relay = createServer({ allowHalfOpen: true }, (near) => {
    hold(near);
    if (!frozen) near.pipe(hold(connect(Number(new URL(url).port), '127.0.0.1'))).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  return {
    url: Object.assign(new URL(url), { port: (relay.address() as AddressInfo).port }).href,
    freeze() {
      frozen = true;
      for (const socket of sockets) socket.unpipe().pause();
    },
    thaw: () => void (frozen = false),
    close() {
      for (const socket of sockets) socket.destroy();
      relay.close();
    },
  };
}

test('a frozen link to PostgreSQL gives 503, and requests and live updates go on over a new one', async () => {
  const postgres = await startPostgres();
  const link = await freezableLinkTo(postgres.url);
  try {
    const server = await processes.start({ DATABASE_URL: link.url });
    const mum = await server.visitor.signIn();
    const line = await mum.listen();
    expect(await line.next()).toBe('ready');

    link.freeze();
    const moreThanThePool = Array.from({ length: 12 }, () =>
      mum.send('PUT', `/schedules/${randomUUID()}`, mum.draft()),
    );
    const answers = await Promise.all([mum.send('GET', '/health'), mum.send('GET', '/schedules'), ...moreThanThePool]);
    expect(answers).toEqual(Array(14).fill(refused(503, 'unavailable')));

    link.thaw();
    expect(await line.next()).toBe('changed');
    const added = await mum.add();
    expect(await line.next()).toBe('changed');
    expect((await mum.sync()).items).toEqual([added]);
    expect(await server.stop()).toBe(0);
  } finally {
    link.close();
    await postgres.stop();
  }
}, 60_000);
