// A browser gives no haptic feedback.
export const feel: typeof import('./haptics').feel = () => undefined;
