// A phone has no ways out of a screen that pass the navigator by.
export interface ExitGuard {
  /** Whether leaving would lose something just now. */
  holds(): boolean;
  /** The browser's Back or Forward was pressed, and has been undone. */
  onHeld(): void;
}

/** Returns a function that ends the guard. */
export const guardBrowserExits: (guard: ExitGuard) => () => void = () => () => undefined;
