// expo-task-manager and expo-background-task. A registration outlives the process; a definition does not.
import { native, onProcessEnd } from '../harness/process';

const defined = new Map<string, (body: object) => Promise<number>>();

export const backgroundTasks = {
  registered: new Map<string, { minimumInterval?: number }>(),
  /** Runs every registered task, as the system does when it sees fit, and gives their results. */
  run: () => Promise.all([...backgroundTasks.registered.keys()].map((name) => defined.get(name)!({ error: null }))),
};

beforeEach(() => backgroundTasks.registered.clear());
onProcessEnd(() => defined.clear());

jest.doMock('expo-task-manager', () => ({ defineTask: defined.set.bind(defined) }));

jest.doMock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: native((name: string, options = {}) => {
    if (!defined.has(name)) throw new Error(`Task '${name}' is not defined`);
    if (!backgroundTasks.registered.has(name)) backgroundTasks.registered.set(name, options);
  }),
  unregisterTaskAsync: native((name: string) => void backgroundTasks.registered.delete(name)),
}));
