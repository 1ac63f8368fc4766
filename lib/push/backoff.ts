// How long to wait before trying the server again: doubling to a ceiling, spread so that devices do not return as one.
export function retryDelay(failures: number): number {
  return Math.min(1000 * 2 ** failures, 15_000) * (0.5 + Math.random() / 2);
}
