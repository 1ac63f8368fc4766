// What counts as a match: every word that was typed is part of a word in the title or the memo.
import type { ScheduleContent } from '@core/schedule';

export type Worded = Pick<ScheduleContent, 'title' | 'memo'>;

const WORDS_BEFORE_MATCH = 2;
const WORDS_IN_EXCERPT = 20;

/** Case, width, accents, how Hangul is composed and which quotes the keyboard chose make no difference. */
function fold(text: string): string {
  const plain = /^[\n -~가-힣]*$/.test(text)
    ? text
    : text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]|\ufe0f/g, '')
        .replace(/[‘’]/g, "'")
        .replace(/[“”]/g, '"')
        .normalize('NFC');
  // Upper case, unlike lower, is the same at any place in a word.
  return plain.toUpperCase();
}

export function wordsOf(text: string): string[] {
  return fold(text).match(/\S+/g) ?? [];
}

/** A lone consonant at the very end is a syllable still being typed: 치ㄱ on the way to 치과. */
export function termsOf(typed: string): string[] {
  return [...new Set(wordsOf(typed.replace(/([가-힣])[ㄱ-ㅎ]$/, '$1')))];
}

function holdsAll(text: string, terms: readonly string[]): boolean {
  const folded = fold(text);
  return terms.every((term) => folded.includes(term));
}

export function matches({ title, memo }: Worded, terms: readonly string[]): boolean {
  return holdsAll(`${title} ${memo}`, terms);
}

/** Shows why something was found when its title does not: `text` from just before the first term that the title lacks. */
export function excerptOf(title: string, text: string, terms: readonly string[]): string | null {
  const unseen = terms.find((term) => !holdsAll(title, [term]));
  if (!unseen) return null;
  const words = text.match(/\S+/g) ?? [];
  const from = Math.max(words.findIndex((word) => holdsAll(word, [unseen])) - WORDS_BEFORE_MATCH, 0);
  return (from > 0 ? '…' : '') + words.slice(from, from + WORDS_IN_EXCERPT).join(' ');
}
