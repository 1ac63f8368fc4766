// A browser runs nothing once the page is closed.
export function defineBackgroundWork(_work: () => Promise<boolean>): void {}

export async function wantBackgroundWork(_wanted: boolean): Promise<void> {}
