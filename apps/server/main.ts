// The command line: serves, or makes a backup.
import { parseArgs } from 'node:util';
import { backUp } from './database/backup';
import { settingsFrom } from './settings';
import { startServer } from './start';

const USAGE = `Usage: shared-family-calendar [--local [--lan]] [--web <dir>]
       shared-family-calendar backup <file>

  --local      Sign in with no provider keys; for trying the app on this computer
  --lan        Let phones on the local network reach local mode
  --web <dir>  Also serve the browser build in <dir>

Settings: PORT, HOST, TRUST_PROXY, DATA_DIR, DATABASE_URL, KAKAO_NATIVE_APP_KEY, APPLE_BUNDLE_ID, GOOGLE_CLIENT_IDS`;

function fail(error: NodeJS.ErrnoException): void {
  console.error(error.code === 'EADDRINUSE' ? `${error.message}. Set PORT to another.` : error.message || error.code);
  process.exitCode = 1;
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
  if (command || (values.lan && !values.local)) throw new Error(USAGE);

  const server = await startServer({ ...settings, local: values.local, lan: values.lan, webDir: values.web });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close().catch(fail));
  console.log(`Listening on http://localhost:${server.port}`);
}

main().catch(fail);
