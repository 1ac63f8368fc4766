// Runs before each phone test file: installs every double of a native module.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
// First, so that the doubles replace the stubs that it brings.
import 'expo-router/testing-library';

for (const file of readdirSync(join(__dirname, 'doubles'))) require(`./doubles/${file}`);
