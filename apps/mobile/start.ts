// What happens once in each process, with or without a screen.
import { defineBackgroundWork } from '@/lib/device/background';
import { createRuntime, type Runtime } from '@/lib/runtime/runtime';

export function startRuntime(): Runtime {
  const runtime = createRuntime();
  defineBackgroundWork(runtime.syncInBackground);
  return runtime;
}
