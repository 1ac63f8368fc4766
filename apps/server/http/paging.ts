// Lists that are read newest first, a page at a time, by a rising `seq`.
import { z } from 'zod';
import type { Page } from '@core/fields';

export const PAGE_SIZE = 30;

export const seqParam = z.coerce.number().pipe(z.int32().min(0)).optional();

/** `rows` is the result of a query limited to PAGE_SIZE + 1. */
export function cutPage<Item extends { seq: number }>(rows: Item[]): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, next: rows.length > PAGE_SIZE ? items.at(-1)!.seq : null };
}
