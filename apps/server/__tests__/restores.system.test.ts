// Every restore starts a new era, ends every session and tells everyone, on both databases.
import { execFileSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE_MS } from '@core/days';
import { sqlitePath } from '../database/open';
import { refused } from './client';
import { postgresDatabase } from './databases';
import { programPath, startPostgres } from './postgres';
import { serverProcesses } from './processes';

const processes = serverProcesses();

type Settings = Record<string, string>;

/** `backUp` gives a function that restores that backup, and gives the restored database's settings. */
async function restoreTwice(settings: Settings, backUp: () => Promise<() => Promise<Settings>>) {
  let server = await processes.start(settings);
  const [mum, dad] = [await server.visitor.signIn('Mum', 'mum'), await server.visitor.signIn('Dad', 'dad')];
  const code = await mum.invite(await mum.makeSpace());
  await mum.add({ title: 'Before' });
  await server.stop();
  const restore = await backUp();
  const backedUpAt = Date.now();

  server = await processes.start(settings);
  await server.as(mum).add({ title: 'Lost' });
  await server.as(dad).ok('POST', '/auth/logout');
  let page = await server.as(mum).sync();
  await server.stop();
  expect(server.log()).toBe('');

  for (const title of ['After the first', 'After the second']) {
    const restored = await restore();
    server = await processes.start(restored);
    for (const person of [mum, dad]) {
      expect(await server.as(person).send('GET', '/me')).toEqual(
        refused(401, 'signed_out', { databaseId: page.databaseId }),
      );
    }
    const [her, him] = [await server.visitor.signIn('Mum', 'mum'), await server.visitor.signIn('Dad', 'dad')];
    expect(await him.redeem(code)).toEqual(refused(410, 'invite_invalid'));
    await her.add({ title });
    await server.stop();

    server = await processes.start(restored);
    page = await server.as(her).sync(page.cursor);
    expect(page).toMatchObject({ reset: true, items: [{ title: 'Before' }, { title }] });
    for (const person of [her, him]) {
      const { items } = await server.as(person).ok('GET', '/inbox');
      expect(items).toMatchObject([{ event: 'server_restored', read: false }]);
      const beforeBackup = backedUpAt - Date.parse(items[0].detail.restoredTo);
      expect(beforeBackup >= 0 && beforeBackup < MINUTE_MS).toBe(true);
    }
    await server.stop();
  }
}

test('one SQLite backup, restored twice', async () => {
  const settings = { DATA_DIR: processes.folder('backed-up') };
  await restoreTwice(settings, async () => {
    const backup = join(settings.DATA_DIR, 'backup');
    await processes.run(['backup', backup], settings);
    return async () => {
      copyFileSync(backup, sqlitePath(settings.DATA_DIR));
      return settings;
    };
  });
}, 90_000);

test('one plain copy of the file, put back twice and declared with `restored`', async () => {
  const settings = { DATA_DIR: processes.folder('copied') };
  await restoreTwice(settings, async () => {
    const [file, copy] = [sqlitePath(settings.DATA_DIR), join(settings.DATA_DIR, 'copy')];
    copyFileSync(file, copy);
    return async () => {
      copyFileSync(copy, file);
      expect((await processes.run(['restored'], settings)).stdout).toContain('The database was restored to');
      return settings;
    };
  });
}, 90_000);

test('one PostgreSQL dump, restored twice', async () => {
  const postgres = await startPostgres();
  await restoreTwice({ DATABASE_URL: postgres.url }, async () => {
    // Rewriting and freezing the tables is no restore.
    execFileSync(programPath('psql'), [postgres.url, '-c', 'vacuum (full, freeze) history']);
    const dump = execFileSync(programPath('pg_dump'), ['--format=custom', postgres.url]);
    return async () => {
      const DATABASE_URL = (await postgresDatabase(postgres.url)).settings.databaseUrl!;
      execFileSync(programPath('pg_restore'), ['--dbname', DATABASE_URL], { input: dump });
      return { DATABASE_URL };
    };
  }).finally(postgres.stop);
}, 90_000);
