// The ledger over HTTP: totals, recurring items, conflicts and privacy.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { refused, statusesOf, type Client } from '../../__tests__/client';
import { serverForTests } from '../../__tests__/harness';
import { LIMITS } from '@core/limits';

const server = serverForTests();

/** Moves the server's clock to a moment, by default noon, of that day in UTC. */
const moveTo = (day: string, time = '12:00') => server.pass(Date.parse(`${day}T${time}Z`) - server.now());
beforeEach(() => moveTo('2027-03-01'));

async function ledgerOf(person?: Client) {
  const owner = person ?? (await server.visitor.signIn());
  const list = async (path: string): Promise<any[]> => (await owner.ok('GET', `/ledger/${path}`)).items;
  const categories = await list('categories');
  const [food, salary] = ['Food', 'Salary'].map((name) => categories.find((found) => found.name === name).id);
  const draft = (fields = {}) => ({ type: 'expense', amount: 1000, categoryId: food, date: '2027-03-05', ...fields });
  const terms = { type: 'expense', amount: 700_000, categoryId: food, dayOfMonth: 30, startMonth: '2027-03' };
  return {
    owner,
    food,
    salary,
    list,
    draft,
    terms,
    add: (fields = {}) => owner.ok('PUT', `/ledger/entries/${randomUUID()}`, draft(fields)),
    edit: (seen: any, fields = {}) => owner.ok('PUT', `/ledger/entries/${seen.id}`, owner.editOf(seen, fields)),
    repeat: (fields: any = {}) =>
      owner.ok('PUT', `/ledger/recurring/${fields.id ?? randomUUID()}`, { ...terms, ...fields }),
    month: (month: string) => list(`entries?month=${month}`),
    summary: (month: string) => owner.ok('GET', `/ledger/summary?month=${month}`),
    stamp: async () => (await owner.sync()).stamps.ledger,
    async told(months: string[]) {
      const entries = [];
      for (const month of months) entries.push(...(await this.month(month)));
      return entries.map(({ date, amount, status }) => `${date} ${amount} ${status}`);
    },
  };
}

describe('entries', () => {
  test('check 8: totals count actual entries of the month, and planned ones apart', async () => {
    const { add, summary, food, salary } = await ledgerOf();
    await add({ type: 'income', categoryId: salary, amount: 3_000_000, date: '2027-03-01' });
    await add({ amount: 500_000, date: '2027-03-31' });
    await add({ amount: 200_000, status: 'planned' });
    await add({ type: 'income', categoryId: salary, amount: 50_000, status: 'planned' });
    for (const date of ['2027-02-28', '2027-04-01']) await add({ date });
    expect(await summary('2027-03')).toEqual({
      ...{ income: 3_000_000, spend: 500_000, net: 2_500_000, upcoming: 200_000, plannedIncome: 50_000 },
      byCategory: [{ categoryId: food, amount: 500_000 }],
    });
  });

  test('sums pass 32 bits', async () => {
    const { add, summary } = await ledgerOf();
    for (let count = 0; count < 5; count += 1) await add({ amount: 1_000_000_000 });
    expect(await summary('2027-03')).toMatchObject({ spend: 5_000_000_000, net: -5_000_000_000 });
  });

  test.each([
    [{ amount: 0 }, 'too_small'],
    [{ amount: -5 }, 'too_small'],
    [{ amount: 1.5 }, 'not_whole'],
    [{ amount: 1_000_000_001 }, 'too_large'],
    [{ amount: '12' }, 'invalid'],
    [{ date: '2027-02-29' }, 'bad_date'],
    [{ categoryId: '00000000-0000-4000-8000-000000000000' }, 'invalid'],
  ])('%j is refused by its field', async (fields, problem) => {
    const { owner, draft } = await ledgerOf();
    const answer = await owner.send('PUT', `/ledger/entries/${randomUUID()}`, draft(fields));
    expect(answer).toEqual(refused(400, 'invalid_input', { field: Object.keys(fields)[0], problem }));
  });

  test('the later edit wins in either order of arrival, and the loser goes to the Inbox once', async () => {
    for (const order of [
      [0, 1],
      [1, 0],
    ]) {
      const { owner, add, month } = await ledgerOf();
      const seen = await add();
      server.pass(10_000);
      const edits = [
        owner.editOf(seen, { amount: 2000, memo: 'Earlier', updatedAt: server.instant(-5000) }),
        owner.editOf(seen, { amount: 3000, memo: 'Later' }),
      ];
      for (const index of [...order, ...order]) await owner.ok('PUT', `/ledger/entries/${seen.id}`, edits[index]);
      expect(await month('2027-03')).toMatchObject([{ amount: 3000 }]);
      expect(await owner.newsOf(seen.id)).toMatchObject([
        { event: 'entry_edit_lost', kind: 'change', title: 'Earlier', detail: { entry: { amount: 2000 } } },
      ]);
    }
  });

  test('an edit on the stored version wins from a slow clock, and one with no time can change back', async () => {
    const { owner, add, edit, draft } = await ledgerOf();
    const seen = await edit(await add(), { amount: 5, updatedAt: '2020-01-01T00:00:00Z' });
    expect(seen.amount).toBe(5);
    for (const amount of [7, 8, 7]) {
      expect(await owner.ok('PUT', `/ledger/entries/${seen.id}`, draft({ amount }))).toMatchObject({ amount });
    }
    expect(await owner.newsOf(seen.id)).toEqual([]);
  });

  test('a deleted entry is not brought back by a repeated or an older write', async () => {
    const { owner, draft, month } = await ledgerOf();
    const [id, first] = [randomUUID(), draft({ updatedAt: server.instant(-9000) })];
    const path = `/ledger/entries/${id}`;
    await owner.ok('PUT', path, first);
    await owner.ok('DELETE', path);
    await owner.ok('DELETE', path);
    expect(await owner.ok('PUT', path, first)).toEqual({ id, deleted: true });
    expect(await owner.ok('PUT', path, draft({ updatedAt: server.instant(-1000) }))).toEqual({ id, deleted: true });
    expect(await owner.newsOf(id)).toMatchObject([{ event: 'entry_edit_lost', title: 'Food' }]);
    expect(await month('2027-03')).toEqual([]);
    expect(await owner.send('GET', path)).toEqual(refused(404, 'not_found'));
  });
});

describe('recurring items', () => {
  test('check 9 and C23: a day past the end of a month falls on its last day', async () => {
    const ledger = await ledgerOf();
    await ledger.repeat({ startMonth: '2027-01' });
    const dates = async (months: string[]) => (await ledger.told(months)).map((line) => line.slice(0, 10)).sort();
    expect(await dates(['2027-01', '2027-02', '2027-03', '2028-02'])).toEqual([
      ...['2027-01-30', '2027-02-28', '2027-03-30', '2028-02-29'],
    ]);
    await ledger.repeat({ dayOfMonth: 31 });
    expect(await dates(['2029-02'])).toEqual(['2029-02-28', '2029-02-28']);
  });

  test('C24: deleting, confirming or re-dating an entry never brings another', async () => {
    const ledger = await ledgerOf();
    const item = await ledger.repeat();
    await ledger.edit((await ledger.month('2027-03'))[0], { status: 'actual' });
    await ledger.owner.ok('DELETE', `/ledger/entries/${(await ledger.month('2027-04'))[0].id}`);
    await ledger.edit((await ledger.month('2027-06'))[0], { date: '2027-07-02' });
    await ledger.repeat(item);
    expect(await ledger.told(['2027-03', '2027-04', '2027-05', '2027-06', '2027-07'])).toEqual([
      '2027-03-30 700000 actual',
      '2027-05-30 700000 planned',
      '2027-07-30 700000 planned',
      '2027-07-02 700000 planned',
    ]);
    expect(await ledger.list('recurring')).toMatchObject([{ nextDue: '2027-05-30' }]);
  });

  test('devices that read together make one entry, and only making one moves the stamp', async () => {
    const { repeat, month, stamp, list, summary } = await ledgerOf();
    await repeat();
    const before = await stamp();
    await Promise.all([month('2027-03'), month('2027-04'), month('2026-01'), list('recurring'), list('categories')]);
    expect(await stamp()).toBe(before);
    const readings = await Promise.all([month('2037-03'), month('2037-03'), month('2037-03')]);
    expect(readings.map((entries) => entries.length)).toEqual([1, 1, 1]);
    expect(await summary('2037-03')).toMatchObject({ upcoming: 700_000 });
    expect(await stamp()).toBe(before + 1);
  });

  test('an edit changes only planned entries from this month on, and only in what it changed', async () => {
    const ledger = await ledgerOf();
    const item = await ledger.repeat({ startMonth: '2027-02' });
    await ledger.edit((await ledger.month('2027-04'))[0], { status: 'actual' });
    await ledger.edit((await ledger.month('2027-06'))[0], { date: '2027-06-03' });
    moveTo('2027-03-31');
    await ledger.repeat({ ...item, amount: 800_000 });
    const months = ['2027-02', '2027-03', '2027-04', '2027-05', '2027-06'];
    expect(await ledger.told(months)).toEqual([
      '2027-02-28 700000 planned',
      '2027-03-30 800000 planned',
      '2027-04-30 700000 actual',
      '2027-05-30 800000 planned',
      '2027-06-03 800000 planned',
    ]);
    await ledger.edit((await ledger.month('2027-05'))[0], { amount: 1 });
    await ledger.repeat({ ...item, amount: 800_000, dayOfMonth: 10 });
    expect(await ledger.told(['2027-02', '2027-05'])).toEqual(['2027-02-28 700000 planned', '2027-05-10 1 planned']);
  });

  test('ending withdraws later entries, and extending brings back only months still to come', async () => {
    const ledger = await ledgerOf();
    const item = await ledger.repeat();
    await ledger.month('2027-07');
    expect(await ledger.repeat({ ...item, endMonth: '2027-03' })).toMatchObject({ nextDue: '2027-03-30' });
    expect(await ledger.told(['2027-03', '2027-04', '2027-07'])).toEqual(['2027-03-30 700000 planned']);
    moveTo('2027-03-31');
    expect(await ledger.list('recurring')).toMatchObject([{ nextDue: null }]);
    moveTo('2027-06-01');
    await ledger.repeat(item);
    expect(await ledger.told(['2027-04', '2027-05', '2027-06', '2027-07'])).toEqual([
      '2027-06-30 700000 planned',
      '2027-07-30 700000 planned',
    ]);
    const early = await ledger.owner.send('PUT', `/ledger/recurring/${item.id}`, { ...item, endMonth: '2027-02' });
    expect(early).toEqual(refused(400, 'invalid_input', { field: 'endMonth', problem: 'before_start' }));
  });

  test('C53: an end month in the past takes the planned entries after it, read or not, and no confirmed one', async () => {
    moveTo('2027-01-06');
    const ledger = await ledgerOf();
    const item = await ledger.repeat({ startMonth: '2027-01', dayOfMonth: 5 });
    moveTo('2027-05-10');
    await ledger.month('2027-03');
    await ledger.edit((await ledger.month('2027-06'))[0], { status: 'actual' });
    for (let tries = 0; tries < 2; tries++) await ledger.repeat({ ...item, endMonth: '2027-02' });
    expect(await ledger.told(['2027-01', '2027-02', '2027-03', '2027-04', '2027-05', '2027-06'])).toEqual([
      '2027-01-05 700000 planned',
      '2027-02-05 700000 planned',
      '2027-06-05 700000 actual',
    ]);
  });

  test('C54: a re-dated entry belongs to the month of its date when its item is changed or deleted', async () => {
    moveTo('2027-01-06');
    const ledger = await ledgerOf();
    const item = await ledger.repeat({ startMonth: '2027-01', dayOfMonth: 1 });
    const [[january], [february]] = [await ledger.month('2027-01'), await ledger.month('2027-02')];
    await ledger.edit(february, { date: '2027-01-29' });
    await ledger.edit(january, { date: '2027-02-20' });
    moveTo('2027-02-10');
    await ledger.repeat({ ...item, amount: 5, dayOfMonth: 2 });
    expect(await ledger.told(['2027-01', '2027-02'])).toEqual(['2027-01-29 700000 planned', '2027-02-20 5 planned']);
    await ledger.owner.ok('DELETE', `/ledger/recurring/${item.id}`);
    expect(await ledger.told(['2027-01', '2027-02', '2027-03'])).toEqual(['2027-01-29 700000 planned']);
  });

  test('C55: an unpaid day is overdue, and listed first, until it is confirmed, also in a month never read', async () => {
    moveTo('2027-01-05');
    const { repeat, list, edit, month } = await ledgerOf();
    await repeat({ startMonth: '2027-01', endMonth: '2027-01', dayOfMonth: 20 });
    const item = await repeat({ startMonth: '2027-01', dayOfMonth: 5 });
    expect(item).toMatchObject({ overdueOn: null, nextDue: '2027-01-05' });
    moveTo('2027-01-07');
    expect(await list('recurring')).toMatchObject([
      { overdueOn: '2027-01-05', nextDue: '2027-02-05' },
      { overdueOn: null },
    ]);
    for (const entry of await month('2027-01')) await edit(entry, { status: 'actual' });
    expect(await list('recurring')).toMatchObject([{ overdueOn: null }, { overdueOn: null }]);
    moveTo('2027-04-02');
    expect((await list('recurring'))[0]).toMatchObject({ overdueOn: '2027-03-05', nextDue: '2027-04-05' });
  });

  test('entries inherit the memo and follow a new one unless they have their own, and a save without one keeps it', async () => {
    const { repeat, month, edit } = await ledgerOf();
    const memos = () => Promise.all(['02', '03', '04'].map(async (each) => (await month(`2027-${each}`))[0].memo));
    const { id, startMonth } = await repeat({ startMonth: '2027-02', memo: ' 피아노 ' });
    await edit((await month('2027-04'))[0], { memo: 'With the recital' });
    expect(await repeat({ id, startMonth, amount: 5 })).toMatchObject({ memo: '피아노' });
    expect(await memos()).toEqual(['피아노', '피아노', 'With the recital']);
    await repeat({ id, startMonth, memo: 'Violin' });
    expect(await memos()).toEqual(['피아노', 'Violin', 'With the recital']);
  });
});

describe('limits', () => {
  const send = (owner: Client, records: string, body: object, id: string = randomUUID()) =>
    owner.send('PUT', `/ledger/${records}/${id}`, body);
  const storedBy = ({ id }: Client) =>
    server.db.selectFrom('ledger_entries').select('id').where('userId', '=', id).execute();

  async function copy(table: 'categories' | 'recurring_items' | 'ledger_entries', id: string, times: number) {
    const row = await server.db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    await server.db
      .insertInto(table)
      .values(Array.from({ length: times }, () => ({ ...row, id: randomUUID() })))
      .execute();
  }

  test('an item cannot start in 1900, and one stored so makes entries only within ten years of now', async () => {
    const ledger = await ledgerOf();
    const { owner, terms } = ledger;
    for (const startMonth of ['1900-01', '2017-02']) {
      expect(await send(owner, 'recurring', { ...terms, startMonth })).toEqual(
        refused(400, 'invalid_input', { field: 'startMonth' }),
      );
    }
    const { id } = await ledger.repeat({ startMonth: '2017-03' });
    await server.db.updateTable('recurring_items').set({ startMonth: '1900-01' }).where('id', '=', id).execute();
    expect(await ledger.told(['1900-02', '2017-03', '2037-04'])).toEqual(['2017-03-30 700000 planned']);
    expect(await storedBy(owner)).toHaveLength(3);
    await ledger.repeat({ id, startMonth: '1900-01', amount: 5 });
    await owner.ok('DELETE', `/ledger/recurring/${id}`);
    expect(await ledger.told(['2027-02', '2027-03', '2027-04'])).toEqual(['2027-02-28 700000 planned']);
    expect(await storedBy(owner)).toHaveLength(120);
    expect(await ledger.list('recurring')).toEqual([]);
  });

  test.each([
    ['2027-03-01', '10:00', '2027-03-02', '2027-04-01'],
    ['2027-03-01', '09:59', '2200-01-01', '2027-03-01'],
    ['2027-03-02', '11:59', '2027-03-01', '2027-03-01'],
    ['2027-03-02', '12:00', '1900-01-01', '2027-04-01'],
  ])('on %s at %s UTC, a `today` of %s is believed only as far as zones differ', async (day, time, today, nextDue) => {
    moveTo(day, time);
    const { repeat, list } = await ledgerOf();
    await repeat({ dayOfMonth: 1 });
    expect(await list(`recurring?today=${today}`)).toMatchObject([{ nextDue }]);
  });

  test('categories and recurring items stop at their limits, where they can still be edited', async () => {
    const { owner, food, terms, repeat } = await ledgerOf();
    const item = await repeat();
    await copy('categories', food, LIMITS.categoriesPerPerson - 11);
    await copy('recurring_items', item.id, LIMITS.recurringPerPerson - 2);
    const category = (name: string, id?: string) => send(owner, 'categories', { name, kind: 'expense' }, id);
    expect(statusesOf([await category('Last'), await send(owner, 'recurring', terms)])).toEqual([200, 200]);
    expect(await category('One more')).toEqual(refused(409, 'too_many_categories'));
    expect(await send(owner, 'recurring', terms)).toEqual(refused(409, 'too_many_recurring'));
    expect(statusesOf([await category('Meals', food), await send(owner, 'recurring', terms, item.id)])).toEqual([
      200, 200,
    ]);
  });

  test('a full month takes no new or moved entry until one is deleted', async () => {
    const { owner, add, edit, draft, terms } = await ledgerOf();
    const [first, april] = [await add(), await add({ date: '2027-04-01' })];
    for (let half = 0; half < 2; half++) await copy('ledger_entries', first.id, LIMITS.entriesPerMonth / 2 - 1);
    await edit(await add(), { date: '2027-03-31' });
    const full = refused(409, 'too_many_entries');
    expect(await send(owner, 'entries', draft())).toEqual(full);
    expect(await send(owner, 'entries', draft(), april.id)).toEqual(full);
    expect(await send(owner, 'recurring', terms)).toEqual(full);
    await owner.ok('DELETE', `/ledger/entries/${first.id}`);
    expect(await edit(april, { date: '2027-03-01' })).toMatchObject({ date: '2027-03-01' });
  });
});

describe('categories', () => {
  const save = (owner: Client, name: string, kind = 'expense', id: string = randomUUID()) =>
    owner.send('PUT', `/ledger/categories/${id}`, { name, kind });

  test('a name is used once for each kind, however it is typed and even when requests race', async () => {
    const owner = await server.visitor.signIn();
    await save(owner, 'HEALTH');
    const { food, list } = await ledgerOf(owner);
    expect((await list('categories')).filter(({ name }) => /health/i.test(name))).toHaveLength(1);
    expect(await save(owner, ' fOOd ')).toEqual(refused(409, 'name_taken'));
    expect(await save(owner, 'Bills', 'expense', food)).toEqual(refused(409, 'name_taken'));
    expect(statusesOf([await save(owner, 'FOOD', 'expense', food), await save(owner, 'Food', 'income')])).toEqual([
      200, 200,
    ]);
    const racing = ['간식', '간식'.normalize('NFD'), '간식 '].map((name) => save(owner, name));
    expect(statusesOf(await Promise.all(racing))).toEqual([200, 409, 409]);
  });

  test('an entry or item is filed under its own kind, which a used category keeps', async () => {
    const { owner, food, salary, draft, terms, add } = await ledgerOf();
    const misfiled = refused(400, 'invalid_input', { field: 'categoryId' });
    const entry = await add();
    for (const change of [{ type: 'income' }, { categoryId: salary }]) {
      expect(await owner.send('PUT', `/ledger/entries/${randomUUID()}`, draft(change))).toEqual(misfiled);
      expect(await owner.send('PUT', `/ledger/entries/${entry.id}`, draft(change))).toEqual(misfiled);
      expect(await owner.send('PUT', `/ledger/recurring/${randomUUID()}`, { ...terms, ...change })).toEqual(misfiled);
    }
    expect(await save(owner, 'Food', 'income', food)).toEqual(refused(400, 'invalid_input', { field: 'kind' }));
    expect((await save(owner, 'Salary', 'expense', salary)).body.kind).toBe('expense');
  });

  test('namesakes and misfiled records that were stored before can still be edited', async () => {
    const { owner, food, salary, repeat, month, edit } = await ledgerOf();
    const item = await repeat();
    await server.db.updateTable('categories').set({ name: 'Salary', kind: 'income' }).where('id', '=', food).execute();
    for (const id of [food, salary]) expect((await save(owner, 'Salary', 'income', id)).status).toBe(200);
    expect(await repeat({ id: item.id, amount: 5 })).toMatchObject({ amount: 5 });
    expect(await edit((await month('2027-03'))[0], { status: 'actual' })).toMatchObject({ status: 'actual' });
  });

  test('the starters come once, in the language of the first device to ask', async () => {
    const person = await server.visitor.signIn();
    const answers = await Promise.all([1, 2, 3].map(() => person.ok('GET', '/ledger/categories?language=ko')));
    const { items } = await person.ok('GET', '/ledger/categories?language=en');
    expect(answers).toEqual([{ items }, { items }, { items }]);
    expect(items).toHaveLength(10);
    expect(items[0]).toEqual({ id: items[0].id, userId: person.id, name: '식비', kind: 'expense', archived: false });
    for (const { id } of items) await person.ok('DELETE', `/ledger/categories/${id}`);
    expect(await person.ok('GET', '/ledger/categories')).toEqual({ items: [] });
  });

  test('a new one comes last, and one that was used is archived with its entries', async () => {
    const { owner, add, list, month } = await ledgerOf();
    const path = `/ledger/categories/${randomUUID()}`;
    const { id } = await owner.ok('PUT', path, { name: '  Pets ', kind: 'expense' });
    await add({ categoryId: id });
    await owner.ok('DELETE', path);
    expect((await list('categories')).at(-1)).toMatchObject({ name: 'Pets', archived: true });
    await add({ categoryId: id });
    expect(await month('2027-03')).toHaveLength(2);
    const long = await owner.send('PUT', path, { name: '가'.repeat(21), kind: 'expense' });
    expect(long).toEqual(refused(400, 'invalid_input', { field: 'name', limit: 20 }));
  });
});

describe('privacy', () => {
  test("check 10: a member of the same space is refused by another's user id or record id, and a child always", async () => {
    const { mum, dad, spaceId } = await server.family();
    const child = await server.childOf(mum, spaceId);
    const [hers, his] = [await ledgerOf(mum), await ledgerOf(dad)];
    const [entry, item] = [await hers.add(), await hers.repeat()];
    const held = () => Promise.all(['categories', 'recurring', 'entries?month=2027-03'].map(hers.list));
    const before = await held();
    const records = [
      ['entries', entry.id, his.draft()],
      ['recurring', item.id, his.terms],
      ['categories', hers.food, { name: 'Mine', kind: 'expense' }],
    ];
    const calls: [Client, string, string, unknown?][] = [
      [dad, 'GET', `entries/${entry.id}`],
      [dad, 'PUT', `entries/${randomUUID()}`, hers.draft()],
      [dad, 'PUT', `entries/${randomUUID()}`, his.draft({ recurringId: item.id })],
      [dad, 'PUT', `recurring/${randomUUID()}`, hers.terms],
    ];
    for (const path of ['summary', 'entries', 'recurring', 'categories']) {
      calls.push([child, 'GET', `${path}?month=2027-03`], [dad, 'GET', `${path}?month=2027-03&userId=${mum.id}`]);
      calls.push([dad, 'GET', `${path}?userId=nobody`], [dad, 'GET', `${path}?userId=${dad.id}&userId=${mum.id}`]);
    }
    for (const [kind, id, body] of records) {
      const fresh = `${kind}/${randomUUID()}`;
      calls.push([dad, 'PUT', `${kind}/${id}`, body], [dad, 'DELETE', `${kind}/${id}`], [child, 'PUT', fresh, body]);
      calls.push([dad, 'PUT', fresh, { ...body, userId: mum.id }], [dad, 'PUT', `${fresh}?userId=${mum.id}`, body]);
      calls.push([dad, 'DELETE', `${fresh}?userId=${mum.id}`], [child, 'DELETE', `${kind}/${id}`]);
    }
    for (const [caller, method, path, body] of calls) {
      const answer = await caller.send(method, `/ledger/${path}`, body);
      expect([method, path, answer]).toEqual([method, path, refused(403, 'not_allowed')]);
    }
    expect(await held()).toEqual(before);
    expect(await his.list(`entries?month=2027-03&userId=${dad.id}`)).toEqual([]);
  });

  test('nothing reaches a space, another Inbox or the log, even when the database fails on it', async () => {
    const { mum, dad } = await server.family();
    const view = () => Promise.all([dad.sync(), dad.ok('GET', '/inbox'), dad.ok('GET', '/me')]);
    const before = await view();
    const { add, edit, repeat, draft } = await ledgerOf(mum);
    const secret = { amount: 987_654_321, memo: 'Surprise present' };
    const seen = await add(secret);
    for (const amount of [1, 2]) await edit(seen, { amount });
    await repeat({ amount: secret.amount });
    expect(await mum.eventsOf(seen.id)).toEqual(['entry_edit_lost']);
    expect(await view()).toEqual(before);

    // PostgreSQL quotes the values that break a unique index.
    await sql`create unique index one_memo on ledger_entries (memo, amount) where amount = 987654321 and memo <> ''`.execute(
      server.db,
    );
    await add(secret);
    const answer = await mum.send('PUT', `/ledger/entries/${randomUUID()}?userId=${mum.id}`, draft(secret));
    await sql`drop index one_memo`.execute(server.db);
    expect(answer).toEqual(refused(500, 'server_error'));
    expect(server.logs.join()).toContain('PUT /ledger/entries/:id');
    expect(server.logs.join()).not.toMatch(new RegExp(`987654321|Surprise|2027-03-05|${mum.id}`));
  });
});
