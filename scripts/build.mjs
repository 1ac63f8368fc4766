// `npm run build`: the server and the browser app, or only those named (`server`, `web`, `phones`).
import { buildPhones, buildServer, buildWeb } from './bundles.mjs';
import { installPackages } from './install.mjs';
import { finish } from './step.mjs';

const BUILDS = { server: buildServer, web: buildWeb, phones: buildPhones };
const named = process.argv.length > 2 ? process.argv.slice(2) : ['server', 'web'];

// This is also `prepare`, and with NODE_ENV=production npm has left out all that a build needs.
await finish(installPackages());
for (const name of named) {
  if (!Object.hasOwn(BUILDS, name)) throw new Error(`No build is called ${name}: ${Object.keys(BUILDS).join(', ')}`);
  await finish(BUILDS[name]());
}
