// Reads the server's settings from the environment. docs/hosting.md describes each.
import type { ProviderSettings } from './auth/providers';
import type { ServerOptions } from './start';

const AUDIENCE_SETTINGS = { kakao: 'KAKAO_NATIVE_APP_KEY', apple: 'APPLE_BUNDLE_ID', google: 'GOOGLE_CLIENT_IDS' };

export function settingsFrom(env: Record<string, string | undefined>): ServerOptions {
  const read = (name: string): string | undefined => env[name]?.trim() || undefined;
  const port = read('PORT') ?? '8787';
  if (!/^\d+$/.test(port) || Number(port) > 65_535) throw new Error(`PORT must be from 0 to 65535, not "${port}"`);

  const providers: ProviderSettings = Object.fromEntries(
    Object.entries(AUDIENCE_SETTINGS).flatMap(([provider, name]) => {
      const audiences = read(name)?.match(/[^\s,]+/g);
      return audiences ? [[provider, { audiences }]] : [];
    }),
  );
  return {
    port: Number(port),
    host: read('HOST'),
    trustProxy: read('TRUST_PROXY'),
    dataDir: read('DATA_DIR'),
    databaseUrl: read('DATABASE_URL'),
    providers,
  };
}
