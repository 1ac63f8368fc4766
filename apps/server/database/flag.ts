// Booleans are stored as 0 or 1, since SQLite binds no others.
export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}
