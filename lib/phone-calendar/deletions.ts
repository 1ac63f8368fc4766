// Finds out why the schedule of a person's own event is missing. Its absence from the cache does not say.
import { IMPORTS_PER_BATCH, type DeletionsAnswer } from '@core/imports';
import { parseOccurrenceKey } from '@core/schedule';
import { IN_LIST } from '../cache/schedules';
import type { Account } from '../sync/types';
import { groupedBy } from './match';
import type { Snapshot } from './snapshot';

export async function findDeletions(account: Account, { links, schedules }: Snapshot): Promise<Snapshot['deletions']> {
  const deletions: Snapshot['deletions'] = new Map();
  const orphans = links.filter(
    ({ maker, dismissed, scheduleId }) => !maker && !dismissed && !schedules.has(scheduleId),
  );
  for (const matched of [false, true]) {
    const asked = orphans.filter(({ match }) => matched === (match?.of === 'schedule'));
    const byId = groupedBy(asked, ({ scheduleId }) => parseOccurrenceKey(scheduleId).id);
    const record = (ids: string[], deletion: 'deleted' | 'dismissed'): void =>
      ids.flatMap((id) => byId.get(id)!).forEach(({ scheduleId }) => deletions.set(scheduleId, deletion));

    for (const ids = [...byId.keys()]; ids.length > 0;) {
      const items = ids.splice(0, IMPORTS_PER_BATCH);
      const answer = await account.request<DeletionsAnswer>('POST', '/imports/deleted', { items, matched });
      // The schedule is there but this occurrence is not: it was cancelled, or the rule was changed.
      const standing = await account.cache.all<{ id: string }>(
        `SELECT id FROM schedules WHERE id ${IN_LIST}`,
        JSON.stringify(items),
      );
      record([...(answer.dismissed ?? []), ...standing.map(({ id }) => id)], 'dismissed');
      record(answer.items, 'deleted');
    }
  }
  return deletions;
}
