// A browser's pages have no back gesture, so it is spared the gesture and animation libraries: a third of the bundle.
export { Fragment as GestureRoot } from 'react';

export function useReducedMotion(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}
