// The bundle's entry: the screens, and the task that the system runs without them.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { RuntimeProvider } from '@/contexts/RuntimeContext';
import { Routes } from './Routes';
import { startRuntime } from './start';

const runtime = startRuntime();
// The cache opens while the router loads. If it cannot, the screens ask again and say why.
void Promise.allSettled([runtime.accounts.current()]);

registerRootComponent(() => (
  <RuntimeProvider runtime={runtime}>
    <Routes />
  </RuntimeProvider>
));
