// Fills a space with marked text and times, so that a test can look for them wherever they must not be.
import { randomUUID } from 'node:crypto';
import type { Call } from './http';

const TIMES = { allDay: false, start: '2031-05-17T01:23:00.000Z', end: '2031-05-17T02:23:00.000Z' };

/** The marked fields that occur anywhere in `value`, in order of name. `time` is any date of a marked schedule. */
export function markersIn(value: unknown): string[] {
  const found = [...JSON.stringify(value).matchAll(/Marked ([a-z]+)|2031-05-\d\d/g)];
  return [...new Set(found.map(([, field]) => field ?? 'time'))].sort();
}

/** As the owner of a family space, writes a marker into every text field that the space holds. Gives the records' ids. */
export async function plantMarkers(owner: Call, spaceId: string, now: number): Promise<string[]> {
  const [kept, deleted, series] = [randomUUID(), randomUUID(), randomUUID()];
  const put = (path: string, fields: object) =>
    owner('PUT', `/schedules/${path}`, {
      spaceId,
      ...TIMES,
      reminderMin: 10,
      updatedAt: new Date(now).toISOString(),
      ...fields,
    });
  await owner('PATCH', '/me', { displayName: 'Marked owner' });
  const link = await owner('POST', '/child-links', {
    spaceId,
    childName: 'Marked child',
    birthYear: 2019,
    consentVersion: '1',
  });

  await put(deleted, { title: 'Marked deleted' });
  await owner('DELETE', `/schedules/${deleted}`);
  const first = await put(kept, { title: 'Marked title', memo: 'Marked memo' });
  await put(kept, { ...first, start: '2031-05-17T00:23:00.000Z', baseUpdatedAt: first.updatedAt });
  await put(kept, { title: 'Marked lost', memo: 'Marked lostmemo', updatedAt: '2020-01-01T00:00:00.000Z' });

  const { updatedAt } = await put(series, {
    title: 'Marked series',
    repeat: { rule: 'FREQ=DAILY;COUNT=3', timeZone: 'Asia/Seoul' },
  });
  await put(`${series}/occurrences/2031-05-17`, {
    title: 'Marked occurrence',
    memo: 'Marked occurrencememo',
    baseUpdatedAt: updatedAt,
  });

  const post = await owner('POST', '/posts', { spaceId, body: 'Marked post' });
  await owner('POST', '/comments', { postId: post.id, body: 'Marked comment' });
  return [spaceId, link.id, kept, deleted, series, post.id];
}
