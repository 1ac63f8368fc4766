// One page of changes. It is written as JSON while it fills, since its limit is in bytes.
import type { Changes } from '@core/sync';

type List = 'items' | 'exceptions' | 'ownReminders';

export type Change = { [Name in List]: { list: Name; value: NonNullable<Changes[Name]>[number] } }[List];

export class Page {
  private readonly lists: Partial<Record<List, string[]>> = { items: [] };
  private readonly scheduleIds = new Set<string>();
  private bytes = 0;

  constructor(private readonly mostBytes: number) {}

  /** False when it does not fit. The first always does, so that a reader always moves on. */
  add({ list, value }: Change): boolean {
    // A schedule that moved is a change in two feeds.
    if (list === 'items' && this.scheduleIds.has(value.id)) return true;
    const json = JSON.stringify(value);
    const bytes = this.bytes + Buffer.byteLength(json) + ','.length;
    if (bytes > this.mostBytes && this.bytes > 0) return false;
    this.bytes = bytes;
    if (list === 'items') this.scheduleIds.add(value.id);
    (this.lists[list] ??= []).push(json);
    return true;
  }

  toJson(summary: Omit<Changes, List>): string {
    const lists = Object.entries(this.lists).map(([name, values]) => `"${name}":[${values.join()}]`);
    return `{${lists.join()},${JSON.stringify(summary).slice(1)}`;
  }
}
