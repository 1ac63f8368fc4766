// The device's two clocks.
import type { Stamp } from '../lock/absence';

export function readClocks(): Stamp {
  return { wall: Date.now(), monotonic: performance.now() };
}
