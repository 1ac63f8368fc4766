// The command line: serves, makes a backup, or declares a restore.
import { parseArgs } from 'node:util';
import { backUp } from './database/backup';
import { existingSqlitePath, locationOf, openDatabase, type DatabaseSettings } from './database/open';
import { settleRestore } from './database/restores';
import { settingsFrom } from './settings';
import { startServer, type ServerOptions } from './start';

const USAGE = `Usage: shared-family-calendar [--local [--lan]] [--web <dir>]
       shared-family-calendar backup <file>
       shared-family-calendar restored

  --local      Sign in with no provider keys; for trying the app on this computer
  --lan        Let phones on the local network reach local mode
  --web <dir>  Also serve the browser build in <dir>
  backup       Copy the SQLite database while the server runs
  restored     Run once after putting back a copy of the disk or of the database's files

Settings: PORT, HOST, TRUST_PROXY, DATA_DIR, DATABASE_URL, KAKAO_NATIVE_APP_KEY, APPLE_BUNDLE_ID, GOOGLE_CLIENT_IDS`;

function fail(error: NodeJS.ErrnoException): void {
  console.error(error.code === 'EADDRINUSE' ? `${error.message}. Set PORT to another.` : error.message || error.code);
  process.exitCode = 1;
}

/** Service managers send SIGKILL after ten seconds. */
const EXIT_WITHIN_MS = 9000;

function restoreNotice(restoredTo: string | undefined): string {
  return `The database was restored to ${restoredTo}. Every session has ended, and everyone is told in their Inbox.`;
}

async function declareRestored(settings: DatabaseSettings): Promise<void> {
  if (!settings.databaseUrl) existingSqlitePath(settings.dataDir);
  const { store } = await openDatabase(settings, {
    warn: (_detail: unknown, message?: string) => console.error(message),
  });
  console.log(restoreNotice(await settleRestore({ store, now: Date.now }, true).finally(store.close)));
}

async function serve(options: ServerOptions): Promise<void> {
  const server = await startServer(options);
  function stop(): void {
    setTimeout(() => {
      console.error('The database or a sign-in provider did not answer in time; exiting without it');
      process.exit(1);
    }, EXIT_WITHIN_MS).unref();
    server.close().catch(fail);
  }
  process.once('SIGINT', stop).once('SIGTERM', stop);

  if (server.isNew && options.databaseUrl !== ':memory:') {
    const setting = options.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    console.error(
      `Made a new, empty database at ${locationOf(options)}. If you expected your data, stop and check ${setting}.`,
    );
  }
  if (server.restoredTo) console.error(restoreNotice(server.restoredTo));
  console.log(`Listening on http://localhost:${server.port}`);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      local: { type: 'boolean' },
      lan: { type: 'boolean' },
      web: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  const settings = settingsFrom(process.env);
  const [command, file] = positionals;
  if (command === 'backup' && file && positionals.length === 2) {
    backUp(settings, file);
    return console.log(`Backed up to ${file}`);
  }
  if (command === 'restored' && !file) return declareRestored(settings);
  if (command || (values.lan && !values.local)) throw new Error(USAGE);
  await serve({ ...settings, local: values.local, lan: values.lan, webDir: values.web });
}

main().catch(fail);
