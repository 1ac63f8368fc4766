// Installs and builds what is missing, then becomes the server, which reads the same arguments.
import { pathToFileURL } from 'node:url';
import { buildServer, buildWeb, SERVER_BUNDLE } from './bundles.mjs';
import { installPackages, installSqlite } from './install.mjs';
import { finish } from './step.mjs';

await finish(installPackages());
await finish(installSqlite(), buildServer(), process.argv.includes('--web') && buildWeb());
await import(pathToFileURL(SERVER_BUNDLE).href);
