// Passes a system link from the router, which asks outside the React tree, to the lock's gate inside it.
let gate: (() => Promise<boolean>) | undefined;

export function guardSystemLinks(mayFollow: () => Promise<boolean>): () => void {
  gate = mayFollow;
  return () => (gate = undefined);
}

/** False while no gate is mounted, since there is then no screen to open either. */
export async function mayFollowSystemLink(): Promise<boolean> {
  return (await gate?.()) ?? false;
}
