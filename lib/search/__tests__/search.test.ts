// Search over the real cache: what matches, in what order, and that the index forgets what the cache does.
import Database from 'better-sqlite3';
import fc from 'fast-check';
import { DAY_MS, HOUR_MS } from '@core/days';
import type { Schedule, ScheduleException } from '@core/schedule';
import { prepareCacheFile } from '../../cache/cache';
import { CACHE_MIGRATIONS } from '../../cache/migrations';
import { editedOccurrences } from '../../cache/occurrences';
import { enqueue } from '../../cache/outbox';
import { dropSchedules, dropSpaceSchedules, storeChanges, storeSchedules } from '../../cache/schedules';
import type { Cache } from '../../cache/types';
import { searchSchedules, SECTIONS } from '../results';
import { termsOf } from '../terms';

const TODAY = '2027-03-02';
const NOW = Date.parse(`${TODAY}T12:00:00+09:00`);
beforeAll(() => void jest.spyOn(Date, 'now').mockReturnValue(NOW));

function schedule(title: string, daysAhead = 1, fields: Partial<Schedule> = {}, lengthMs = HOUR_MS) {
  const [start, end] = [0, lengthMs].map((ms) => new Date(NOW + daysAhead * DAY_MS + ms).toISOString());
  const usual = { spaceId: null, memo: '', allDay: false, reminderMin: null, repeat: null, assigneeIds: [] };
  return { id: title, title, start, end, ...usual, ...fields } as Schedule;
}

async function device(items: Schedule[] = [], file = new Database(':memory:')) {
  const prepared = await prepareCacheFile({
    execAsync: async (source) => void file.exec(source),
    runAsync: async (source, values) => file.prepare(source).run(values),
    getAllAsync: async (source, values) => file.prepare(source).all(values) as any,
    withTransactionAsync: (task) => task(),
  });
  const cache = await prepared.openFor('me');
  await storeSchedules(cache, items);
  const search = async (typed: string, limit = 10) =>
    searchSchedules(cache, {
      terms: termsOf(typed),
      today: TODAY,
      limits: { coming: limit, past: limit },
      edited: await editedOccurrences(cache),
    });
  const hits = async (typed: string) => Object.values(await search(typed)).flatMap((section) => section.hits);
  const titles = async (typed: string) => (await hits(typed)).map(({ occurrence }) => occurrence.title);
  return { file, cache, search, hits, titles };
}

const TITLES = [
  'Dentist',
  '도윤 치과검진',
  '아침 운동',
  '50% off',
  'Mum’s "day"',
  'a_b\\c',
  'Café Straße',
  '생일 🎂❤️',
];

test.each([
  [['ENTI', ' dentist ', 'ｄｅｎｔ'], 'Dentist'],
  [['치과', '치', '과검', '치과'.normalize('NFD'), '검진 도윤', '치ㄱ'], '도윤 치과검진'],
  [['%', '0% O'], '50% off'],
  [["mum's", '’', '“day”', '"'], 'Mum’s "day"'],
  [['_', '\\'], 'a_b\\c'],
  [['CAFÉ', 'cafe', 'strasse'], 'Café Straße'],
  [['🎂', '❤'], '생일 🎂❤️'],
  [['d%t', 'dentist 치과', '윤치', "' OR 1=1 --", '.*', 'x '.repeat(5000), '\0', '\ud83c.'], undefined],
])('any part of any word matches, as text: case %#', async (typings, title) => {
  const { titles } = await device(TITLES.map((each) => schedule(each)));
  for (const typed of typings) expect([typed, await titles(typed)]).toEqual([typed, title ? [title] : []]);
});

test('a match in the memo comes with the words around it', async () => {
  const { hits } = await device([schedule('Dentist', 1, { memo: 'Second floor.\nBring the insurance card' })]);
  expect(await hits('dent INSUR')).toMatchObject([{ excerpt: '…Bring the insurance card' }]);
  expect(await hits('dent')).toMatchObject([{ excerpt: null }]);
});

test('today counts as coming, with what is still running; what ended at midnight is past', async () => {
  const { search } = await device([
    schedule('x holiday', 0, { allDay: true, start: '2026-12-20', end: TODAY }),
    schedule('x yesterday', 0, { allDay: true, start: '2027-03-01', end: '2027-03-01' }),
    schedule('x birth', 0, { allDay: true, start: '1900-01-01', end: '1900-01-01' }),
    schedule('x until midnight', -13 / 24),
    schedule('x this morning', -0.25),
  ]);
  const found = await search('x');
  expect(SECTIONS.map((section) => found[section].hits.map(({ occurrence }) => occurrence.title))).toEqual([
    ['x holiday', 'x this morning'],
    ['x until midnight', 'x yesterday', 'x birth'],
  ]);
});

test('a series shows once, at its next occurrence, and a changed occurrence is found by its own words', async () => {
  const { cache, hits } = await device([
    schedule('Piano', -69, { repeat: { rule: 'FREQ=WEEKLY', timeZone: 'Asia/Seoul' } }),
  ]);
  const changed = (date: string, changes: object, cancelled = false) =>
    ({ scheduleId: 'Piano', spaceId: null, date, changes, cancelled, done: false }) as ScheduleException;
  const exceptions = [changed('2027-01-06', { title: 'Piano recital' }), changed('2027-02-03', { memo: 'Recital' })];
  await storeChanges(cache, { exceptions: [...exceptions, changed('2027-02-10', { memo: 'Recital' }, true)] });
  expect(await hits('piano')).toMatchObject([{ occurrence: { date: '2027-03-03' } }]);
  expect(await hits('recital')).toMatchObject([{ occurrence: { date: '2027-02-03' }, excerpt: 'Recital' }]);
  await storeChanges(cache, { exceptions: [changed('2027-03-03', { title: 'Exam' })] });
  expect(await hits('piano')).toMatchObject([{ occurrence: { title: 'Exam' }, excerpt: 'Piano' }]);
});

test('an unsent schedule is found as it was last queued', async () => {
  const { cache, titles } = await device([schedule('Old tea', 1, { id: 'a' }), schedule('Gone tea', 1, { id: 'b' })]);
  await enqueue(cache, 'schedule', schedule('New tea', 1, { id: 'a' }));
  await enqueue(cache, 'schedule', schedule('Gone tea', 1, { id: 'b' }), true);
  await enqueue(cache, 'schedule', schedule('Lunch'));
  expect([await titles('tea'), await titles('old')]).toEqual([['New tea'], []]);
});

test('what a cache held before it had an index is found', async () => {
  const file = new Database(':memory:');
  const old = schedule('Dentist', -400);
  file.exec(`${CACHE_MIGRATIONS[0]} PRAGMA user_version = 1; INSERT INTO documents VALUES ('owner', NULL, '"me"')`);
  file
    .prepare('INSERT INTO schedules VALUES (?, NULL, 0, 0, ?, ?, NULL, ?)')
    .run(old.id, Date.parse(old.start), Date.parse(old.end), JSON.stringify(old));
  expect(await (await device([], file)).titles('dent')).toEqual(['Dentist']);
});

const secrets = [HOUR_MS, 9 * DAY_MS].map((length, id) =>
  schedule('Surprise', 1, { id: `${id}`, spaceId: 'ours' }, length),
);

test.each<[string, (cache: Cache) => Promise<void>]>([
  [
    'it is deleted',
    (cache) =>
      storeSchedules(
        cache,
        secrets.map(({ id }) => ({ id, deleted: true })),
      ),
  ],
  [
    'it is reworded and moved',
    (cache) =>
      storeSchedules(
        cache,
        secrets.map(({ id }) => schedule('Tea', 90, { id })),
      ),
  ],
  ['its space is lost', (cache) => dropSpaceSchedules(cache, 'ours')],
  ['the cache starts again', dropSchedules],
  ['the person signs out', (cache) => cache.wipe({ keepUnsent: false })],
])("a schedule's words leave the file as soon as %s", async (_when, remove) => {
  const { file, cache, titles } = await device([...secrets, schedule('Lunch')]);
  const bytes = () => file.serialize().toString('latin1');
  expect(await titles('surprise')).toHaveLength(2);
  expect(bytes().includes('SURPRISE')).toBe(true);
  await remove(cache);
  expect(/surprise/i.test(bytes())).toBe(false);
});

test('through any saves and deletions, the results are those of reading every schedule', async () => {
  const words = fc.string({ unit: fc.constantFrom('a', 'B', '치', '과', ' '), minLength: 1, maxLength: 6 });
  const change = fc.record({
    id: fc.nat(30),
    title: fc.option(words),
    days: fc.oneof(fc.integer({ min: -20, max: 20 }), fc.integer({ min: -30_000, max: 3000 })),
    hours: fc.constantFrom(1, 20),
  });
  const step = fc.tuple(
    fc.array(change, { maxLength: 30, size: 'max' }),
    fc.constantFrom('a', 'b', '치과', 'a 과', 'ab'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 5 }), async (steps) => {
      const { cache, search } = await device();
      const held = new Map<string, Schedule>();
      for (const [changes, typed] of steps) {
        for (const { id: number, title, days, hours } of changes) {
          const id = String(number).padStart(2, '0');
          if (title === null) held.delete(id);
          else held.set(id, schedule(title, days, { id }, hours * HOUR_MS));
          await storeSchedules(cache, [held.get(id) ?? { id, deleted: true }]);
        }
        const matching = [...held.values()]
          .filter(({ title }) => typed.split(' ').every((term) => title.toLowerCase().includes(term)))
          .sort((a, b) => (a.start + a.id < b.start + b.id ? -1 : 1));
        const isOver = ({ end }: Schedule) => Date.parse(end) <= NOW - 12 * HOUR_MS;
        const wanted = { coming: matching.filter((each) => !isOver(each)), past: matching.filter(isOver).reverse() };
        const found = await search(typed, 3);
        for (const section of SECTIONS) {
          expect(found[section].hits.map(({ occurrence }) => occurrence.id)).toEqual(
            wanted[section].slice(0, 3).map(({ id }) => id),
          );
          expect(found[section].more).toBe(wanted[section].length > 3);
        }
      }
    }),
    { seed: 20270302, numRuns: 60 },
  );
});
