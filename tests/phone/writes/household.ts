// A household with one of everything, the app's runtime signed in to it, and all that its people can read of it.
import { randomUUID } from 'node:crypto';
import { localDayOf, monthOfDay } from '@core/days';
import { isErased } from '@core/occurrences';
import { createRuntime } from '@/lib/runtime/runtime';
import { callerWith, makeFamily, makePerson, makeSchedule, makeSpace, type Person } from '../harness';

export async function proofOf(provider: string, subject: string = randomUUID()): Promise<any> {
  return { provider, ...(await callerWith()('POST', '/local/token', { provider, subject })) };
}

export async function household() {
  const { mina, jun, space } = await makeFamily();
  const spaceId = space.id;
  const today = localDayOf(Date.now());
  const category = await mina.call('PUT', `/ledger/categories/${randomUUID()}`, { name: 'Pets', kind: 'expense' });
  const money = { type: 'expense', amount: 1000, categoryId: category.id, memo: '' } as const;
  const entryContent = { ...money, date: today, status: 'actual' } as const;
  const terms = { ...money, dayOfMonth: 28, startMonth: monthOfDay(today), endMonth: null, active: true };
  const post = await mina.call('POST', '/posts', { spaceId, body: 'Picnic' });
  const child = { spaceId, childName: 'Hana', birthYear: 2019, consentVersion: '1' } as const;
  const runtime = createRuntime();
  await runtime.session.begin(await makePerson('Mina', mina.subject));
  const account = (await runtime.accounts.current())!;
  const made = {
    schedule: await makeSchedule(jun, { spaceId }),
    comment: await mina.call('POST', '/comments', { postId: post.id, body: 'Sunday?' }),
    invite: await mina.call('POST', '/invites', { spaceId, role: 'editor' }),
    junsInvite: await jun.call('POST', '/invites', {
      spaceId: (await makeSpace(jun, [], 'Club', 'friends')).id,
      role: 'editor',
    }),
    childLink: await mina.call('POST', '/child-links', child),
    entry: await mina.call('PUT', `/ledger/entries/${randomUUID()}`, entryContent),
    recurring: await mina.call('PUT', `/ledger/recurring/${randomUUID()}`, terms),
  };
  /** The id that an open form would hold. */
  const id = randomUUID();
  return { ...made, id, mina, jun, spaceId, today, category, entryContent, terms, post, child, runtime, account };
}

export type Household = Awaited<ReturnType<typeof household>>;

const VARYING = /^(id|\w+Id|\w+At|\w+By|code|cursor|stamps|seq|next)$/;
const UUID = /[\da-f]{8}-[\da-f-]{27}/g;

/** Leaves out ids, times and order, which differ between two households that meant the same. */
function comparable(value: unknown): unknown {
  if (Array.isArray(value))
    return value.map(comparable).sort((a, b) => JSON.stringify(a).localeCompare(JSON.stringify(b)));
  if (typeof value === 'string') return value.replace(UUID, 'id');
  if (!value || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries({ ...value, editedAt: null }).map(([key, inner]) => [
      key,
      VARYING.test(key) ? inner !== null : comparable(inner),
    ]),
  );
}

/** A tick that was taken back leaves a row only so that devices hear of it. */
function withoutErased({ exceptions = [], ...answer }: any) {
  return { ...answer, exceptions: exceptions.filter((exception: any) => !isErased(exception)) };
}

export async function readAll({ mina, jun, spaceId, post, today }: Household) {
  const read = (person: Person, path: string) =>
    person.call('GET', path).then(
      (answer) => comparable(withoutErased(answer)),
      () => 'refused',
    );
  const both = (paths: string[]) =>
    Promise.all([mina, jun].flatMap((person) => paths.map((path) => read(person, path))));
  const inSpace = ['posts', 'invites', 'child-links'].map((list) => `/${list}?spaceId=${spaceId}`);
  // Listing a month makes its planned entries, which the other lists then show.
  const entries = await read(mina, `/ledger/entries?month=${monthOfDay(today)}`);
  return {
    records: [
      entries,
      await both([
        '/me',
        '/auth/sessions',
        '/schedules',
        `/comments?postId=${post.id}`,
        '/ledger/categories',
        '/ledger/recurring',
        ...inSpace,
      ]),
    ],
    inboxes: await both(['/inbox']),
  };
}
