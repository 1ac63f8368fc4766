// A person's categories, and the everyday ones that they start with.
import { randomUUID } from 'node:crypto';
import { ApiError } from '@core/api-error';
import type { Category, CategoryInput, EntryContent, MoneyFlow } from '@core/ledger';
import { namesakes } from '@core/ledger-rules';
import { LIMITS } from '@core/limits';
import { flag } from '../database/flag';
import type { Db } from '../database/store';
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

async function isUsed(db: Db, id: string): Promise<boolean> {
  const usedIn = (table: 'ledger_entries' | 'recurring_items'): Promise<unknown> =>
    db.selectFrom(table).select('id').where('categoryId', '=', id).limit(1).executeTakeFirst();
  return Boolean((await usedIn('ledger_entries')) ?? (await usedIn('recurring_items')));
}

function invalid(field: string, message: string): ApiError {
  return new ApiError('invalid_input', { field, problem: 'invalid', message });
}

/** In the order that they were made. The first listing adds the starters; no device has a list yet, so none is told. */
export async function listCategories(write: Write, userId: string, language: 'en' | 'ko'): Promise<Category[]> {
  if (!(await isReplay(write, userId, ['starter categories'], { lasting: true }))) {
    const own = await rowsOf(write.db, userId);
    const starters = Object.values(STARTERS)
      .map(({ kind, [language]: name }, index, all) => ({ kind, name, position: index - all.length }))
      .filter((starter) => namesakes(own, starter).length === 0)
      .map((starter) => ({ ...starter, id: randomUUID(), userId }));
    if (starters.length > 0) await write.db.insertInto('categories').values(starters).execute();
  }
  return (await rowsOf(write.db, userId)).map(categoryOf);
}

export async function saveCategory(write: Write, userId: string, id: string, input: CategoryInput): Promise<Category> {
  const before = await findOwn(write.db, 'categories', userId, id);
  const rows = await rowsOf(write.db, userId);
  // An earlier release stored namesakes, and each may keep its name.
  const twins = namesakes(rows, input);
  if (twins.length > 0 && !twins.some((twin) => twin.id === id)) throw new ApiError('name_taken');
  const limit = LIMITS.categoriesPerPerson;
  if (!before && rows.length >= limit) throw new ApiError('too_many_categories', { limit });
  if (before && before.kind !== input.kind && (await isUsed(write.db, id))) {
    throw invalid('kind', 'kind cannot change once the category has been used');
  }
  const content = { name: input.name, kind: input.kind, archived: flag(input.archived) };
  const position = (rows.at(-1)?.position ?? 0) + 1;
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
  if (await isUsed(db, id)) await db.updateTable('categories').set({ archived: 1 }).where('id', '=', id).execute();
  else await db.deleteFrom('categories').where('id', '=', id).execute();
  write.stamp('ledger', [userId]);
}

type Filing = Pick<EntryContent, 'type' | 'categoryId'>;

/**
 * An archived category will do, since an entry may have been queued before it was archived. A record that an earlier
 * release stored under the other kind may stay there.
 */
export async function checkFiling(
  db: Db,
  userId: string,
  { type, categoryId }: Filing,
  stored?: Filing,
): Promise<void> {
  const category = await findOwn(db, 'categories', userId, categoryId);
  if (!category) throw invalid('categoryId', 'categoryId is not known');
  if (category.kind === type || (stored?.type === type && stored.categoryId === categoryId)) return;
  throw invalid('categoryId', `categoryId names a category for ${category.kind}, but type is ${type}`);
}
