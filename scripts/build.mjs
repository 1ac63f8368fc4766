// `npm run build`: the server and the browser app, or only those named (`server`, `web`).
import { buildServer, buildWeb } from './bundles.mjs';
import { finish } from './step.mjs';

const BUILDS = { server: buildServer, web: buildWeb };
const named = process.argv.slice(2);

await finish(...(named.length > 0 ? named : Object.keys(BUILDS)).map((name) => BUILDS[name]()));
