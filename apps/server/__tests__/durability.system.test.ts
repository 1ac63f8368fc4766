// What a SQLite server has acknowledged survives being killed, and being restored from a backup.
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sqlitePath } from '../database/open';
import type { Client } from './client';
import { serverProcesses } from './processes';

const processes = serverProcesses();

async function householdAt(visitor: Client) {
  const [mum, dad] = [await visitor.signIn('Mum', 'mum'), await visitor.signIn('Dad')];
  const spaceId = await mum.makeSpace();
  await mum.bringIn(dad, spaceId);
  return { mum, dad, spaceId };
}

async function everythingOf(person: Client) {
  const items = [];
  for (let page = { cursor: '', more: true, items: [] }; page.more; items.push(...page.items))
    page = await person.sync(page.cursor);
  return new Map(items.map((item: any) => [item.id, item]));
}

/** Each schedule was written together with one Inbox item and one revision, so a torn write would show. */
function expectWhole(path: string) {
  const file = new Sqlite(path, { readonly: true });
  const count = (query: string) => file.prepare(query).pluck().get();
  expect(file.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(file.pragma('foreign_key_check')).toEqual([]);
  const schedules = count('select count(*) from schedules');
  expect(count(`select count(*) from inbox_items where event = 'schedule_added'`)).toBe(schedules);
  expect(count('select rev from spaces')).toBe(schedules);
  file.close();
}

test('kill -9 during writes, 20 times, loses nothing that was acknowledged', async () => {
  const settings = { DATA_DIR: processes.folder('killed') };
  let server = await processes.start(settings);
  const { mum, dad, spaceId } = await householdAt(server.visitor);
  const acknowledged: any[] = [];

  for (let round = 0; round < 20; round++) {
    const killAt = acknowledged.length + 5 + ((round * 7) % 23);
    let killed: Promise<unknown> | undefined;
    const writers = Array.from({ length: 6 }, async () => {
      try {
        for (;;) {
          if (acknowledged.push(await server.as(dad).add({ spaceId })) === killAt) killed = server.stop('SIGKILL');
        }
      } catch (error) {
        if (!killed) throw error;
      }
    });
    await Promise.all(writers);
    await killed;
    server = await processes.start(settings);
  }

  const stored = await everythingOf(server.as(mum));
  expect(acknowledged.map(({ id }) => stored.get(id))).toEqual(acknowledged);
  expect(await server.stop()).toBe(0);
  expectWhole(sqlitePath(settings.DATA_DIR));
}, 180_000);

test('a backup taken during writes restores whole, and devices that were ahead of it start again', async () => {
  const [settings, restoredDir] = [{ DATA_DIR: processes.folder('live') }, processes.folder('restored')];
  const server = await processes.start(settings);
  const { mum, dad, spaceId } = await householdAt(server.visitor);
  const before = await Promise.all(Array.from({ length: 20 }, () => dad.add({ spaceId })));

  let backingUp = true;
  const backup = processes.run(['backup', sqlitePath(restoredDir)], settings).finally(() => (backingUp = false));
  while (backingUp) await dad.add({ spaceId });
  await backup;
  const lost = await dad.add({ spaceId });
  const ahead = await mum.sync();
  const written = (await everythingOf(mum)).size;
  await server.stop();
  expectWhole(sqlitePath(restoredDir));

  const restored = await processes.start({ DATA_DIR: restoredDir });
  const again = await restored.visitor.signIn('Mum', 'mum');
  const stored = await everythingOf(again);
  expect(before.map(({ id }) => stored.get(id))).toEqual(before);
  expect(stored.has(lost.id)).toBe(false);
  // Even once the restored feed has caught up with the old cursor.
  for (let count = stored.size; count <= written; count++) await again.add({ spaceId });
  const after = await again.sync(ahead.cursor);
  expect(after.reset).toBe(true);
  expect(after.stamps.household).not.toBe(ahead.stamps.household);
  await restored.stop();

  await expect(processes.run(['backup', sqlitePath(restoredDir)], settings)).rejects.toThrow('already exists');
});

test('the command line names what is wrong', async () => {
  const DATA_DIR = processes.folder('empty');
  await expect(processes.run([], { DATA_DIR })).rejects.toThrow('No sign-in provider is set');
  await expect(processes.run(['--lan'], { DATA_DIR })).rejects.toThrow('Usage:');
  await expect(processes.run(['backup', join(DATA_DIR, 'copy')], { DATA_DIR })).rejects.toThrow('There is no database');
});
