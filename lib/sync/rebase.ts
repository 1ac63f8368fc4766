// Puts an edit on top of a record's latest version, so that only a change to the same field is a conflict.

export interface Versions<Content> {
  /** What the person saw before they changed it. */
  base: Content;
  edited: Content;
  latest: Content;
  /** Their own earlier tries, which may be what made the latest version. */
  unconfirmed: readonly Content[];
}

/** Each of `groups` holds fields that make sense only together, such as a start and an end. */
export function rebase<Content extends object>(
  groups: readonly (readonly (keyof Content)[])[],
  { base, edited, latest, unconfirmed }: Versions<Content>,
): { content: Content; conflicts: boolean } {
  const content = { ...edited };
  let conflicts = false;
  for (const fields of groups) {
    const valueIn = (version: Content): string => JSON.stringify(fields.map((field) => version[field]));
    const changedByOthers = ![base, edited, ...unconfirmed].map(valueIn).includes(valueIn(latest));
    if (!changedByOthers) continue;
    if (valueIn(edited) !== valueIn(base)) conflicts = true;
    else for (const field of fields) content[field] = latest[field];
  }
  return { content, conflicts };
}
