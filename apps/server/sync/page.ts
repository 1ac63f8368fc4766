// One page of changes. It is written as JSON while it fills, since its limit is in bytes.
import type { Changes } from '@core/sync';

const LISTS = ['items', 'exceptions', 'ownReminders'] as const;
type List = (typeof LISTS)[number];

const FIRST_READ = 100;

export type Change = { [Name in List]: { list: Name; value: NonNullable<Changes[Name]>[number] } }[List];

export class Page {
  /** Each list's values as JSON, without the brackets. Only `items` is sent when empty. */
  private readonly written: Partial<Record<List, string[]>> = { items: [] };
  private readonly scheduleIds = new Set<string>();
  private bytes = 0;
  private count = 0;

  constructor(private readonly mostBytes: number) {}

  /** How many more changes are worth reading: one more than would fit, were they like those so far. */
  wanted(): number {
    return this.bytes === 0 ? FIRST_READ : Math.max(1, Math.ceil((this.mostBytes / this.bytes - 1) * this.count));
  }

  /** Takes as many as fit, in order, and says how many. An empty page takes one of any size, so a reader moves on. */
  take(changes: readonly Change[]): number {
    if (this.addAll(changes, this.mostBytes)) return changes.length;
    const unfit = changes.findIndex((change) => !this.addAll([change], this.bytes === 0 ? Infinity : this.mostBytes));
    return unfit === -1 ? changes.length : unfit;
  }

  toJson(summary: Omit<Changes, List>): Buffer {
    const lists = Object.entries(this.written).map(([name, values]) => `"${name}":[${values.join()}]`);
    return Buffer.from(`{${lists.join()},${JSON.stringify(summary).slice(1)}`);
  }

  private addAll(changes: readonly Change[], mostBytes: number): boolean {
    // A schedule that moved is a change in two places.
    const ids = new Set<string>();
    const fresh = changes.filter(
      ({ list, value }) =>
        list !== 'items' || (!this.scheduleIds.has(value.id) && !ids.has(value.id) && ids.add(value.id)),
    );
    const parts = LISTS.flatMap((name) => {
      const values = fresh.filter(({ list }) => list === name).map(({ value }) => value);
      return values.length > 0 ? { name, json: JSON.stringify(values).slice(1, -1) } : [];
    });
    const bytes = parts.reduce((sum, { json }) => sum + Buffer.byteLength(json) + ','.length, this.bytes);
    if (bytes > mostBytes) return false;

    this.bytes = bytes;
    this.count += fresh.length;
    for (const id of ids) this.scheduleIds.add(id);
    for (const { name, json } of parts) (this.written[name] ??= []).push(json);
    return true;
  }
}
