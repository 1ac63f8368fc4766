// Searches the cached schedules: those from today on first, then the latest past, and each series once.
import { daysTouched, startsAt } from '@core/days';
import { currentOccurrences, type LocalOccurrence } from '../cache/occurrences';
import type { Cache } from '../cache/types';
import { excerptOf, matches } from './terms';
import { indexedMatches, updateIndex } from './word-index';

export const SECTIONS = ['coming', 'past'] as const;
export type Section = (typeof SECTIONS)[number];

export interface Hit {
  occurrence: LocalOccurrence;
  /** The words that matched, when they are not in the title. */
  excerpt: string | null;
}

export type Hits = Record<Section, { hits: Hit[]; more: boolean }>;

export interface SearchRequest {
  terms: readonly string[];
  today: string;
  /** How many to give in each section. */
  limits: Record<Section, number>;
  /** The occurrences with words of their own, which the index does not hold. */
  edited: readonly LocalOccurrence[];
}

export async function searchSchedules(cache: Cache, { terms, today, limits, edited }: SearchRequest): Promise<Hits> {
  await updateIndex(cache);
  const found = await indexedMatches(cache, terms, today, { coming: limits.coming + 1, past: limits.past + 1 });
  const schedules = new Map(found.filter((each) => matches(each, terms)).map((each) => [each.id, each]));
  const occurrences = [
    ...(await currentOccurrences(cache, [...schedules.values()])),
    ...edited.filter((each) => matches(each, terms)),
  ].sort((a, b) => startsAt(a) - startsAt(b) || (a.id < b.id ? -1 : 1));

  const isPast = (occurrence: LocalOccurrence): boolean => daysTouched(occurrence).last < today;
  const listed = new Set<string>();
  function section(candidates: LocalOccurrence[], limit: number): Hits[Section] {
    const firsts = candidates.filter(({ id }) => !listed.has(id) && listed.add(id));
    const hits = firsts.slice(0, limit).map((occurrence) => {
      // A series can match while its next occurrence has been given other words.
      const { title, memo } = matches(occurrence, terms)
        ? { title: '', memo: occurrence.memo }
        : schedules.get(occurrence.id)!;
      return { occurrence, excerpt: excerptOf(occurrence.title, `${title} ${memo}`, terms) };
    });
    return { hits, more: firsts.length > limit };
  }
  return {
    coming: section(
      occurrences.filter((each) => !isPast(each)),
      limits.coming,
    ),
    past: section(occurrences.filter(isPast).reverse(), limits.past),
  };
}
