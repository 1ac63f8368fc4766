// What the phone's gestures and transitions need: a root for its touch handlers, and the reduced-motion setting.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
export { useReducedMotion } from 'react-native-reanimated';
