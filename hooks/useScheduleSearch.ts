// The results for what has been typed, from the cache alone. The last results stay until the next are ready.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { editedOccurrences } from '@/lib/cache/occurrences';
import { searchSchedules, type Hits, type Section } from '@/lib/search/results';
import { termsOf } from '@/lib/search/terms';
import { updateIndex } from '@/lib/search/word-index';
import { useLocalDay } from './useNow';
import type { Remote } from './useRemote';

// Few enough coming ones that the past is never far down the page.
const FIRST_LIMITS: Record<Section, number> = { coming: 5, past: 10 };
const MORE = 25;

export interface ScheduleSearch extends Remote<Hits> {
  /** Nothing has been typed. */
  idle: boolean;
  showMore(section: Section): void;
}

export function useScheduleSearch(typed: string): ScheduleSearch {
  const { cache } = useAccount();
  const today = useLocalDay();
  const terms = termsOf(typed);
  const idle = terms.length === 0;
  const [extended, setExtended] = useState({ typed, limits: FIRST_LIMITS });
  const limits = extended.typed === typed ? extended.limits : FIRST_LIMITS;

  // This starts as the screen opens, ahead of the first key, and runs again only when a schedule changes.
  const groundwork = {
    queryKey: ['schedules', 'search'],
    queryFn: () => updateIndex(cache).then(() => editedOccurrences(cache)),
  };
  useQuery({ ...groundwork, notifyOnChangeProps: [] });
  const { data, error, refetch } = useQuery({
    queryKey: ['schedules', 'search', terms, limits, today],
    queryFn: async ({ client }) =>
      idle ? null : searchSchedules(cache, { terms, today, limits, edited: await client.fetchQuery(groundwork) }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    idle,
    data: data ?? undefined,
    error,
    retry: () => void refetch(),
    showMore: (section) => setExtended({ typed, limits: { ...limits, [section]: limits[section] + MORE } }),
  };
}
