// Builds the server and the browser app into dist/.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT, step } from './step.mjs';

export const SERVER_BUNDLE = path.join(ROOT, 'dist', 'server.mjs');

const MOBILE = path.join(ROOT, 'apps', 'mobile');
// app.config.ts insists on an address, but no export uses it: a browser talks to the server that served it, and a phone
// reads the one that its native build embeds.
const UNUSED_ADDRESS = { API_URL: 'https://calendar.example.org', EXPO_NO_DOTENV: '1' };

const WEB_STAMP = path.join(ROOT, 'dist', 'web.sha256');
const WEB_INPUTS = [
  ...['app', 'components', 'constants', 'contexts', 'hooks', 'lib', 'locales', 'packages', 'public'],
  ...['package-lock.json', 'tsconfig.json'],
  ...readdirSync(MOBILE)
    .filter((name) => !/^(\.|(ios|android|node_modules|dist)$)/.test(name))
    .map((name) => `apps/mobile/${name}`),
];

function filesUnder(entry) {
  if (!existsSync(entry) || path.basename(entry) === '__tests__') return [];
  if (statSync(entry).isFile()) return [entry];
  return readdirSync(entry)
    .sort()
    .flatMap((name) => filesUnder(path.join(entry, name)));
}

function webFingerprint() {
  const hash = createHash('sha256');
  for (const file of WEB_INPUTS.flatMap((input) => filesUnder(path.join(ROOT, input)))) {
    hash.update(`${path.relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

export async function buildWeb() {
  const fingerprint = webFingerprint();
  const built = existsSync(WEB_STAMP) && existsSync(path.join(ROOT, 'dist', 'web', 'index.html'));
  if (built && readFileSync(WEB_STAMP, 'utf8') === fingerprint) return;
  rmSync(WEB_STAMP, { force: true });
  await step('Building the browser app', 'expo export --platform web --output-dir ../../dist/web --max-workers 2', {
    cwd: MOBILE,
    quiet: true,
    env: UNUSED_ADDRESS,
  });
  writeFileSync(WEB_STAMP, fingerprint);
}

export async function buildServer() {
  const esbuild = await import('esbuild');
  await esbuild.build({
    absWorkingDir: ROOT,
    entryPoints: ['apps/server/main.ts'],
    outfile: SERVER_BUNDLE,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['better-sqlite3', 'pg-native'],
    // The CommonJS packages inside the bundle require Node's own modules.
    banner: { js: 'const require = process.getBuiltinModule("node:module").createRequire(import.meta.url);' },
  });
  await esbuild.stop();
}

/** Hermes bytecode for both phones, which catches imports that only a browser accepts. */
export function buildPhones() {
  const command = 'expo export --platform ios --platform android --output-dir ../../dist/phones --max-workers 2';
  // Hermes ships no compiler for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? ' --no-bytecode' : '';
  return step('Bundling for iOS and Android', command + flags, {
    cwd: MOBILE,
    env: UNUSED_ADDRESS,
    quiet: true,
    yielding: true,
  });
}
