// `npm test`: lint, types and every test that needs only Node. Arguments go to Jest.
import { installPackages, installSqlite } from './install.mjs';
import { finish, passedOn, step } from './step.mjs';

await finish(installPackages());
await finish(
  installSqlite(),
  step('Lint', 'eslint . --max-warnings 0', { quiet: true }),
  step('Types', 'tsc --noEmit', { quiet: true }),
);
await finish(step('Tests', `jest ${passedOn} --selectProjects node ios android`));
