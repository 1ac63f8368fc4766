// The device's two clocks.
import type { Stamp } from './ports/lock';

export function readClocks(): Stamp {
  return { wall: Date.now(), monotonic: performance.now() };
}
