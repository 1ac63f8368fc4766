// Runs before each phone test file: installs every double of a native module.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

for (const file of readdirSync(join(__dirname, 'doubles'))) require(`./doubles/${file}`);
