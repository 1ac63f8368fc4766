// What happens once in each process, with or without a screen.
// Metro evaluates a module when it is first used. These two must see the process begin.
import '@/lib/device/browser-exits';
import '@/lib/device/zone';
import { defineBackgroundWork } from '@/lib/device/background';
import { createRuntime, type Runtime } from '@/lib/runtime/runtime';

export function startRuntime(): Runtime {
  const runtime = createRuntime();
  defineBackgroundWork(runtime.syncInBackground);
  return runtime;
}
