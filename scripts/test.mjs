// `npm test`: lint, types and every test that needs only Node. Arguments go to Jest.
import { installPackages, installSqlite } from './install.mjs';
import { finish, step } from './step.mjs';

const jestArguments = process.argv.slice(2).map((argument) => JSON.stringify(argument));

await finish(installPackages());
await finish(
  installSqlite(),
  step('Lint', 'eslint . --max-warnings 0', { quiet: true }),
  step('Types', 'tsc --noEmit', { quiet: true }),
);
await finish(step('Tests', ['jest', ...jestArguments, '--selectProjects node ios android'].join(' ')));
