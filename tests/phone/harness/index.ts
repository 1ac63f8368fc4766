// All that a test of the running app needs. Importing it starts a server for the test file.
//
//   const { mina, jun, space } = await makeFamily();
//   await app.launch({ as: mina });
//   await makeSchedule(jun, { spaceId: space.id, title: 'Swimming' });
//   await see('Swimming');
export { fireEvent, screen, within } from '@testing-library/react-native';
export { appState } from '../doubles/app-state';
export { asyncStorage } from '../doubles/async-storage';
export { backgroundTasks } from '../doubles/background-task';
export { haptics } from '../doubles/haptics';
export { linking } from '../doubles/linking';
export { ownerPrompt } from '../doubles/local-authentication';
export { language } from '../doubles/localization';
export { notifications } from '../doubles/notifications';
export { screenCapture } from '../doubles/screen-capture';
export { secureStore } from '../doubles/secure-store';
export { sqlite } from '../doubles/sqlite';
export { app } from './app';
export { clock } from './clock';
export { network } from './network';
export * from './people';
export { eventually, settle } from './settle';
export * from './touch';
