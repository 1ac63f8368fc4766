// Runs one named command and reports its progress. Uses only Node, since it also runs before anything is installed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import path from 'node:path';

export const ROOT = path.dirname(import.meta.dirname);

/** This script's own arguments, quoted for a step's command. */
export const passedOn = process.argv
  .slice(2)
  .map((argument) => JSON.stringify(argument))
  .join(' ');

const STILL_GOING_MS = 20_000;

/**
 * With `quiet`, the output is shown only if the command fails, so that steps can run side by side.
 * With `yielding`, it takes only the processor time that other steps leave.
 * A failure rejects.
 */
export async function step(title, command, { env, cwd = ROOT, quiet = false, yielding = false } = {}) {
  const began = Date.now();
  const elapsed = () => `${Math.round((Date.now() - began) / 1000)} s`;
  console.log(`▸ ${title}`);
  const child = spawn(command, {
    cwd,
    shell: true,
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    env: {
      ...process.env,
      PATH: [path.join(ROOT, 'node_modules', '.bin'), process.env.PATH].join(path.delimiter),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  });
  if (yielding) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => output.push(chunk));
  const ticker = quiet ? setInterval(() => console.log(`  ${title}… ${elapsed()}`), STILL_GOING_MS) : undefined;
  const [code] = await once(child, 'close').finally(() => clearInterval(ticker));
  if (code !== 0) {
    process.stderr.write(Buffer.concat(output));
    throw new Error(`${title} failed after ${elapsed()}`);
  }
  console.log(`✓ ${title} (${elapsed()})`);
}

/** Waits for every step, so that none is left running, then ends the process if any of them failed. */
export async function finish(...steps) {
  const failures = (await Promise.allSettled(steps)).filter(({ status }) => status === 'rejected');
  for (const { reason } of failures) console.error(`✗ ${reason.message}`);
  if (failures.length > 0) process.exit(1);
}
