// Search: before anything is typed, with results, and with none.
import { field } from '../harness';
import type { Tour } from '../harness/tour';

export async function show({ page, say: { search, common }, inspect }: Tour) {
  await page.goto('/search');
  const typed = { idle: '', found: /[가-힣]/.test(common.today) ? '가' : 'en', nothing: 'zzz' };
  for (const [state, words] of Object.entries(typed)) {
    await field(page, search.field).fill(words);
    await (state === 'found' ? page.getByRole('region').first() : page.getByText(search[state as 'idle'])).waitFor();
    await inspect(`search-${state}`);
  }
}
