// The real app, launched and killed as a phone does it. Storage and notifications outlive a kill; memory does not.
import { cleanupAsync, render } from '@testing-library/react-native';
import { ExpoRoot, router, type Href } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/testing-library';
import { Component, createElement, type ComponentType, type ReactNode } from 'react';
import { appState } from '../doubles/app-state';
import { asyncStorage } from '../doubles/async-storage';
import { backgroundTasks } from '../doubles/background-task';
import { linking } from '../doubles/linking';
import { notifications } from '../doubles/notifications';
import { secureStore } from '../doubles/secure-store';
import { sqlite } from '../doubles/sqlite';
import { dropTimers } from './clock';
import type { Person } from './people';
import { appProcess, nextTurn } from './process';
import { settle } from './settle';
import { startRuntime } from '@/apps/mobile/start';
import { RuntimeProvider } from '@/contexts/RuntimeContext';
import type { Runtime } from '@/lib/runtime/runtime';

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

let runtime: Runtime;
let view: ReturnType<typeof render> | undefined;

interface Launch {
  as?: Person;
  /** The path of a link that opens the app. */
  link?: string;
  /** Further routes by file name, such as `(signed-in)/probe`. */
  routes?: Record<string, ComponentType>;
  /** False returns on the first frame. */
  wait?: boolean;
}

class CrashWatch extends Component<{ children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError(error: unknown) {
    appProcess.crash = error;
    return { crashed: true };
  }

  override render() {
    return !this.state.crashed && this.props.children;
  }
}

function routeFiles(extra: Record<string, ComponentType>) {
  const files = getMockContext('./app');
  const added = Object.fromEntries(
    Object.entries(extra).map(([name, screen]) => [`./${name}.tsx`, { default: screen }]),
  );
  const keys = [...new Set([...files.keys(), ...Object.keys(added)])];
  return Object.assign((key: string) => added[key] ?? files(key), files, { keys: () => keys });
}

function startProcess() {
  appProcess.start();
  runtime = startRuntime();
}

export const app = {
  /** Puts this person's session on the device, as signing in does, and leaves the app closed. */
  async signInAs(person: Person) {
    await app.kill();
    startProcess();
    await runtime.session.begin(person);
    await app.kill();
  },

  /** Starts the app, killing it first if it runs. */
  async launch({ as, link, routes = {}, wait = true }: Launch = {}) {
    await (as ? app.signInAs(as) : view && app.kill());
    linking.launchPath = link ?? null;
    appState.set('active');
    startProcess();
    // `renderRouter` would install fake timers of its own, so its root is rendered here.
    const children = createElement(ExpoRoot, { context: routeFiles(routes) });
    view = render(createElement(RuntimeProvider, { runtime, children }), { wrapper: CrashWatch });
    if (wait) await settle();
  },

  async kill() {
    appProcess.end();
    await cleanupAsync();
    view = undefined;
    await nextTurn();
    appProcess.end();
    dropTimers();
  },

  /** Removes all that the app stored, apart from the iOS keychain. */
  async uninstall() {
    await app.kill();
    for (const kept of [asyncStorage.values, sqlite.files, backgroundTasks.registered]) kept.clear();
    Object.assign(notifications, { pending: [], tray: [] });
    if (host.platform === 'android') secureStore.values.clear();
  },

  /** The person goes to the home screen. iOS passes through `inactive`. */
  async leave() {
    if (host.platform === 'ios') appState.set('inactive');
    appState.set('background');
    await settle();
  },

  async return() {
    appState.set('active');
    await settle();
  },

  /** The system runs the background task. A closed app is started for it with no screen, and ended after. */
  async runBackgroundTask() {
    if (view) return backgroundTasks.run();
    appState.set('background');
    startProcess();
    const results = await backgroundTasks.run();
    await app.kill();
    return results;
  },

  /** Navigates as a link inside the app would. */
  async open(path: string) {
    router.push(path as Href);
    await settle();
  },

  async back() {
    router.back();
    await settle();
  },

  get running() {
    return view !== undefined;
  },

  get path() {
    return store.getRouteInfo().pathname;
  },

  /** The parts of the running process. */
  get runtime() {
    return runtime;
  },
};

// Outside `act`, React schedules its work as it does on a phone, and `settle` waits for it.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(app.kill);
