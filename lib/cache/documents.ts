// Whole values kept by key: the household, the sync's position, and the last answer of each list that was opened.
import type { Sql } from './types';

export async function readDocument<Value>(sql: Sql, key: string): Promise<Value | null> {
  const [row] = await sql.all<{ json: string }>('SELECT json FROM documents WHERE key = ?', key);
  return row ? (JSON.parse(row.json) as Value) : null;
}

/** A document that names a space is dropped when the person loses that space. */
export async function writeDocument(sql: Sql, key: string, value: unknown, spaceId?: string): Promise<void> {
  await sql.run('REPLACE INTO documents VALUES (?, ?, ?)', key, spaceId ?? null, JSON.stringify(value));
}

export async function dropDocument(sql: Sql, key: string): Promise<void> {
  await sql.run('DELETE FROM documents WHERE key = ?', key);
}
