// Runs the server's own tests against a PostgreSQL that lives only for this run.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from '@/apps/server/__tests__/postgres';

async function runSuite(): Promise<void> {
  const postgres = await startPostgres();
  try {
    const jest = spawn(
      process.execPath,
      [require.resolve('jest/bin/jest'), 'apps/server', '--selectProjects', 'node'],
      {
        stdio: 'inherit',
        env: { ...process.env, TEST_DATABASE_URL: postgres.url },
      },
    );
    const [code] = await once(jest, 'exit');
    process.exitCode = code === 0 ? 0 : 1;
  } finally {
    await postgres.stop();
  }
}

void runSuite();
