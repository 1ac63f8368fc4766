// Reads the server's settings from the environment. docs/hosting.md describes each.
import type { GrantSettings } from './auth/grants';
import type { ProviderSettings } from './auth/providers';
import type { ServerOptions } from './start';

const AUDIENCE_SETTINGS = { kakao: 'KAKAO_NATIVE_APP_KEY', apple: 'APPLE_BUNDLE_ID', google: 'GOOGLE_CLIENT_IDS' };

const APPLE_KEY_SETTINGS = ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'];

function grantsFrom(read: (name: string) => string | undefined): GrantSettings {
  const adminKey = read('KAKAO_ADMIN_KEY');
  const kakao = adminKey ? { adminKey } : undefined;
  const [teamId, keyId, pem] = APPLE_KEY_SETTINGS.map(read);
  // An environment file often holds a key's line breaks as \n.
  if (teamId && keyId && pem) return { kakao, apple: { teamId, keyId, privateKey: pem.replaceAll('\\n', '\n') } };
  if (teamId || keyId || pem) throw new Error(`Set all of ${APPLE_KEY_SETTINGS.join(', ')}, or none`);
  return { kakao };
}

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
    holidaysFile: read('HOLIDAYS_FILE'),
    providers,
    grants: grantsFrom(read),
  };
}
