// `npm run test:system`: all that needs Chromium, PostgreSQL, whole processes or the phone bundles.
import { buildPhones, buildServer, buildWeb } from './bundles.mjs';
import { installPackages, installSqlite } from './install.mjs';
import { finish, step } from './step.mjs';

await finish(installPackages());
await finish(installSqlite(), buildServer());
await finish(
  buildWeb(),
  step('Server tests on PostgreSQL', 'tsx tests/on-postgres.ts').then(() =>
    step('Faults and phone permissions', 'jest --selectProjects faults --maxWorkers=2'),
  ),
);
await finish(buildPhones(), step('Journeys in Chromium', 'playwright test'));
