// Reanimated's own mock lacks the reduced-motion setting. Here it is on, so that screens change at once.
Object.assign(require('react-native-reanimated'), { useReducedMotion: () => true });
