// A person's categories, and the everyday ones that they start with.
import { randomUUID } from 'node:crypto';
import type { Category, CategoryInput, MoneyFlow } from '@core/ledger';
import { Refusal } from '@core/refusal';
import type { Db } from '../database/store';
import { flag } from '../database/tables';
import { isReplay, type Write } from '../database/write';
import { findOwn, requireOwn, type Row } from './owner';

export const STARTERS = {
  food: { kind: 'expense', en: 'Food', ko: '식비' },
  transport: { kind: 'expense', en: 'Transport', ko: '교통' },
  housing: { kind: 'expense', en: 'Housing', ko: '주거' },
  bills: { kind: 'expense', en: 'Bills', ko: '공과금' },
  children: { kind: 'expense', en: 'Children', ko: '육아·교육' },
  health: { kind: 'expense', en: 'Health', ko: '건강' },
  leisure: { kind: 'expense', en: 'Leisure', ko: '여가' },
  other: { kind: 'expense', en: 'Other', ko: '기타' },
  salary: { kind: 'income', en: 'Salary', ko: '급여' },
  otherIncome: { kind: 'income', en: 'Other income', ko: '기타 수입' },
} as const satisfies Record<string, { kind: MoneyFlow; en: string; ko: string }>;

function categoryOf({ position: _, ...row }: Row<'categories'>): Category {
  return { ...row, archived: row.archived === 1 };
}

function rowsOf(db: Db, userId: string): Promise<Row<'categories'>[]> {
  return db.selectFrom('categories').selectAll().where('userId', '=', userId).orderBy('position').execute();
}

/** In the order that they were made. The first listing adds the starters; no device has a list yet, so none is told. */
export async function listCategories(write: Write, userId: string, language: 'en' | 'ko'): Promise<Category[]> {
  if (!(await isReplay(write, userId, ['starter categories']))) {
    const taken = (await rowsOf(write.db, userId)).map(({ name }) => name);
    const starters = Object.values(STARTERS)
      .map(({ kind, [language]: name }, index, all) => ({ kind, name, position: index - all.length }))
      .filter(({ name }) => !taken.includes(name))
      .map((starter) => ({ ...starter, id: randomUUID(), userId }));
    if (starters.length > 0) await write.db.insertInto('categories').values(starters).execute();
  }
  return (await rowsOf(write.db, userId)).map(categoryOf);
}

export async function saveCategory(write: Write, userId: string, id: string, input: CategoryInput): Promise<Category> {
  await findOwn(write.db, 'categories', userId, id);
  const content = { name: input.name, kind: input.kind, archived: flag(input.archived) };
  const position = ((await rowsOf(write.db, userId)).at(-1)?.position ?? 0) + 1;
  const row = await write.db
    .insertInto('categories')
    .values({ ...content, id, userId, position: Math.max(position, 0) })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(content))
    .returningAll()
    .executeTakeFirstOrThrow();
  write.stamp('ledger', [userId]);
  return categoryOf(row);
}

/** A category that has been used is archived instead, so that it keeps its entries. */
export async function eraseCategory(write: Write, userId: string, id: string): Promise<void> {
  const { db } = write;
  await requireOwn(db, 'categories', userId, id);
  const usedIn = (table: 'ledger_entries' | 'recurring_items'): Promise<unknown> =>
    db.selectFrom(table).select('id').where('categoryId', '=', id).limit(1).executeTakeFirst();
  const used = (await usedIn('ledger_entries')) ?? (await usedIn('recurring_items'));
  if (used) await db.updateTable('categories').set({ archived: 1 }).where('id', '=', id).execute();
  else await db.deleteFrom('categories').where('id', '=', id).execute();
  write.stamp('ledger', [userId]);
}

/** An archived category will do, since an entry may have been queued before it was archived. */
export async function requireCategory(db: Db, userId: string, id: string): Promise<Row<'categories'>> {
  const row = await findOwn(db, 'categories', userId, id);
  if (row) return row;
  throw new Refusal('invalid_input', { field: 'categoryId', problem: 'invalid', message: 'categoryId is not known' });
}
