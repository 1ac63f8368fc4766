#!/usr/bin/env node
// The installed command. Alone or with flags it serves the app in local mode; `serve` is the API for real use.
import path from 'node:path';

const given = process.argv.slice(2);
const web = path.join(import.meta.dirname, '..', 'dist', 'web');

function serverArguments() {
  if (given[0] === 'serve') return given.slice(1);
  return given[0]?.startsWith('-') === false ? given : ['--local', '--web', web, ...given];
}

process.argv.splice(2, given.length, ...serverArguments());
await import('../dist/server.mjs');
